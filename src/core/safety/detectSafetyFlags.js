import { createPatternCompiler } from './compilePatterns';
import { indexText } from './indexText';
import { createPatternMatcher } from './matchPatterns';
import { PHRASE_LISTS, SHARED_CLASSES } from './phrases';

const FLAG_RULES = [
  { flag: 'self_harm', direct: 'selfHarm', primaryCues: 'finalityCues', supportingCues: 'despairCues' },
  { flag: 'threat', direct: 'threat', primaryCues: 'menaceCues', supportingCues: 'coercionCues' },
];
const MAX_CUE_DISTANCE_IN_WORDS = 60;

let compiledLists;

function compilePhraseList({ classes, ...sourcesByRule }) {
  const compilePattern = createPatternCompiler({ ...SHARED_CLASSES, ...classes });
  return Object.fromEntries(
    Object.entries(sourcesByRule).map(([ruleName, sources]) => [ruleName, sources.map(compilePattern)]),
  );
}

function listWordIndexes(start, end) {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** A primary cue is ambiguous alone ("this is my last message"), so it needs a different cue nearby. */
function hasCuePair(primaryCues, supportingCues) {
  const cuesByStart = new Map([...primaryCues, ...supportingCues].map((cue) => [cue.start, cue]));
  return primaryCues.some(({ start, end, pattern }) =>
    listWordIndexes(start - MAX_CUE_DISTANCE_IN_WORDS, end + MAX_CUE_DISTANCE_IN_WORDS).some((index) => {
      const cue = cuesByStart.get(index);
      return cue && cue.pattern !== pattern && (cue.end <= start || cue.start >= end);
    }),
  );
}

/** Returns the flags that `text` raises in any of the app's languages: 'self_harm', 'threat', both or none. */
export function detectSafetyFlags(text) {
  compiledLists ??= Object.values(PHRASE_LISTS).map(compilePhraseList);
  const findMatches = createPatternMatcher(indexText(text));
  let exemptIndexes;

  // Exceptions of all languages apply to every match: Spanish and Portuguese spell "me mato" alike.
  function isExempt({ start, end }) {
    exemptIndexes ??= new Set(
      compiledLists
        .flatMap(({ exceptions }) => exceptions.flatMap(findMatches))
        .flatMap((match) => listWordIndexes(match.start, match.end)),
    );
    return listWordIndexes(start, end).some((index) => exemptIndexes.has(index));
  }

  function findValidMatches(patterns) {
    return patterns.flatMap(findMatches).filter((match) => !isExempt(match));
  }

  function matchesRule(list, { direct, primaryCues, supportingCues }) {
    if (findValidMatches(list[direct]).length > 0) return true;
    const primaryMatches = findValidMatches(list[primaryCues]);
    return primaryMatches.length > 0 && hasCuePair(primaryMatches, findValidMatches(list[supportingCues]));
  }

  return FLAG_RULES.filter((rule) => compiledLists.some((list) => matchesRule(list, rule))).map(
    ({ flag }) => flag,
  );
}
