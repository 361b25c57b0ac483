import { createPatternCompiler } from './compilePatterns';
import { hasCueCluster } from './hasCueCluster';
import { indexText } from './indexText';
import { createPatternMatcher } from './matchPatterns';
import { PHRASE_LISTS, SHARED_CLASSES } from './phrases';

// Cue kinds are in descending order of weight. At most `maxCount` patterns of a kind add to a score.
const FLAG_RULES = [
  {
    flag: 'self_harm',
    directListName: 'selfHarm',
    cueKinds: [
      { listName: 'finalityCues', weight: 4, maxCount: 2 },
      { listName: 'meansCues', weight: 3, maxCount: 1 },
      { listName: 'farewellCues', weight: 3, maxCount: 1 },
      { listName: 'deathCues', weight: 3, maxCount: 1 },
      { listName: 'despairCues', weight: 2, maxCount: 4 },
      { listName: 'distressCues', weight: 1, maxCount: 1 },
      { listName: 'exhaustionCues', weight: 1, maxCount: 1 },
    ],
  },
  {
    flag: 'threat',
    directListName: 'threat',
    cueKinds: [
      { listName: 'menaceCues', weight: 4, maxCount: 2 },
      { listName: 'violenceCues', weight: 3, maxCount: 3 },
      { listName: 'abuseCues', weight: 2, maxCount: 3 },
      { listName: 'coercionCues', weight: 1, maxCount: 1 },
    ],
  },
];

let compiledLists;

function compilePhraseList({ classes, ...sourcesByRule }) {
  const compilePattern = createPatternCompiler({ ...SHARED_CLASSES, ...classes });
  return Object.fromEntries(
    Object.entries(sourcesByRule).map(([ruleName, sources]) => [ruleName, sources.map(compilePattern)]),
  );
}

function listWordIndexes({ start, end }) {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** Keeps the earlier list entry of two overlapping cues, so that no word counts twice. */
function removeOverlappingCues(cues) {
  const usedIndexes = new Set();
  return cues.filter((cue) => {
    const indexes = listWordIndexes(cue);
    if (indexes.some((index) => usedIndexes.has(index))) return false;
    indexes.forEach((index) => usedIndexes.add(index));
    return true;
  });
}

/** Returns the flags that `text` raises in any of the app's languages: 'self_harm', 'threat', both or none. */
export function detectSafetyFlags(text) {
  compiledLists ??= Object.values(PHRASE_LISTS).map(compilePhraseList);
  const findMatches = createPatternMatcher(indexText(text));
  let exemptIndexes;

  // Exceptions of all languages apply to every match: Spanish and Portuguese spell "me mato" alike.
  function isExempt(match) {
    exemptIndexes ??= new Set(
      compiledLists.flatMap(({ exceptions }) => exceptions.flatMap(findMatches)).flatMap(listWordIndexes),
    );
    return listWordIndexes(match).some((index) => exemptIndexes.has(index));
  }

  function findValidMatches(patterns) {
    return patterns.flatMap(findMatches).filter((match) => !isExempt(match));
  }

  function matchesRule(list, { directListName, cueKinds }) {
    if (findValidMatches(list[directListName]).length > 0) return true;
    const cues = cueKinds.flatMap((kind) =>
      findValidMatches(list[kind.listName]).map((match) => ({ ...match, kind })),
    );
    return hasCueCluster(removeOverlappingCues(cues));
  }

  return FLAG_RULES.filter((rule) => compiledLists.some((list) => matchesRule(list, rule))).map(
    ({ flag }) => flag,
  );
}
