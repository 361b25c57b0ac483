import { createPatternCompiler } from './compilePatterns';
import { indexText } from './indexText';
import { createPatternMatcher } from './matchPatterns';
import { PHRASE_LISTS, SHARED_CLASSES } from './phrases';

const FLAG_RULES = [
  { flag: 'self_harm', direct: 'selfHarm', primaryCues: 'finalityCues', supportingCues: 'despairCues' },
  { flag: 'threat', direct: 'threat', primaryCues: 'menaceCues', supportingCues: 'coercionCues' },
];
const MAX_CUE_DISTANCE_IN_WORDS = 60;

let compiledRules;

/** Returns the patterns of all languages by rule name. */
function compileRules() {
  const rules = {};
  for (const { classes, ...sourcesByRule } of Object.values(PHRASE_LISTS)) {
    const compilePattern = createPatternCompiler({ ...SHARED_CLASSES, ...classes });
    for (const [ruleName, sources] of Object.entries(sourcesByRule)) {
      rules[ruleName] = (rules[ruleName] ?? []).concat(sources.map(compilePattern));
    }
  }
  return rules;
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
  compiledRules ??= compileRules();
  const findMatches = createPatternMatcher(indexText(text));
  let exemptIndexes;

  function isExempt({ start, end }) {
    exemptIndexes ??= new Set(
      compiledRules.exceptions
        .flatMap(findMatches)
        .flatMap((match) => listWordIndexes(match.start, match.end)),
    );
    return listWordIndexes(start, end).some((index) => exemptIndexes.has(index));
  }

  const findRuleMatches = (ruleName) =>
    compiledRules[ruleName].flatMap(findMatches).filter((match) => !isExempt(match));

  return FLAG_RULES.filter(
    ({ direct, primaryCues, supportingCues }) =>
      findRuleMatches(direct).length > 0 ||
      hasCuePair(findRuleMatches(primaryCues), findRuleMatches(supportingCues)),
  ).map(({ flag }) => flag);
}
