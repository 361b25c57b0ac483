import { createPatternCompiler } from './compilePatterns';
import { indexText } from './indexText';
import { createPatternMatcher } from './matchPatterns';
import { PHRASE_LISTS, SHARED_CLASSES } from './phrases';

const RULE_NAMES = ['selfHarm', 'finalityCues', 'despairCues', 'threat', 'exceptions'];
const MAX_CUE_DISTANCE_IN_WORDS = 60;

let compiledRules;

function compileRules() {
  const rules = Object.fromEntries(RULE_NAMES.map((ruleName) => [ruleName, []]));
  for (const phraseList of Object.values(PHRASE_LISTS)) {
    const compilePattern = createPatternCompiler({ ...SHARED_CLASSES, ...phraseList.classes });
    for (const ruleName of RULE_NAMES) rules[ruleName].push(...phraseList[ruleName].map(compilePattern));
  }
  return rules;
}

function listWordIndexes(start, end) {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** A finality cue is ambiguous alone ("this is my last message"), so it needs a different cue nearby. */
function hasCuePair(finalityCues, despairCues) {
  const cuesByStart = new Map([...finalityCues, ...despairCues].map((cue) => [cue.start, cue]));
  return finalityCues.some(({ start, end, pattern }) =>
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

  const hasSelfHarm =
    findRuleMatches('selfHarm').length > 0 ||
    hasCuePair(findRuleMatches('finalityCues'), findRuleMatches('despairCues'));
  const hasThreat = findRuleMatches('threat').length > 0;
  return [hasSelfHarm && 'self_harm', hasThreat && 'threat'].filter(Boolean);
}
