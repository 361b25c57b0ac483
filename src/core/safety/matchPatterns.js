import { expandAlternative } from './compilePatterns';
import { appendToMap, MIN_STEM_LENGTH, SENTENCE_END } from './indexText';

const NO_ITEMS = [];

function matchesWord(patternWord, word = '') {
  return patternWord === word || (patternWord.endsWith('*') && word.startsWith(patternWord.slice(0, -1)));
}

/**
 * Returns `findMatches(pattern)` for a result of indexText. A match is `{start, end, pattern}` in word
 * indexes, `end` exclusive. Gaps are bounded, so the work is linear in the number of words.
 */
export function createPatternMatcher({ words, clauseBreaks, lineBreaks, indexesByWord, indexesByPrefix }) {
  const occurrencesByTerm = new Map();

  function findCandidateIndexes(patternWord) {
    return patternWord.endsWith('*')
      ? indexesByPrefix.get(patternWord.slice(0, MIN_STEM_LENGTH))
      : indexesByWord.get(patternWord);
  }

  function addPhraseOccurrences(occurrences, phrase) {
    if (!phrase.every(findCandidateIndexes)) return;
    for (const start of findCandidateIndexes(phrase[0])) {
      let length = 0;
      while (length < phrase.length && matchesWord(phrase[length], words[start + length])) length += 1;
      if (length === phrase.length) appendToMap(occurrences, start, start + length);
    }
  }

  // Most alternatives start with letters that no word of the text starts with, and are never expanded.
  function canOccur({ leadingText, isLeadingWord }) {
    if (isLeadingWord) return indexesByWord.has(leadingText);
    return leadingText.length < MIN_STEM_LENGTH || indexesByPrefix.has(leadingText.slice(0, MIN_STEM_LENGTH));
  }

  function addAlternativeOccurrences(occurrences, alternatives) {
    for (const alternative of alternatives.filter(canOccur)) {
      const { variants, phrase } = expandAlternative(alternative);
      if (variants) addAlternativeOccurrences(occurrences, variants);
      else addPhraseOccurrences(occurrences, phrase);
    }
  }

  /** Returns a map from each start index of the words and phrases of `term` to their end indexes. */
  function findOccurrences(term) {
    const cachedOccurrences = occurrencesByTerm.get(term);
    if (cachedOccurrences) return cachedOccurrences;
    const { plainWords, alternatives, classTerms } = term.parse();
    const occurrences = new Map();
    for (const word of plainWords) {
      indexesByWord.get(word)?.forEach((start) => appendToMap(occurrences, start, start + 1));
    }
    addAlternativeOccurrences(occurrences, alternatives);
    for (const classTerm of classTerms) {
      findOccurrences(classTerm).forEach((ends, start) => {
        for (const end of ends) appendToMap(occurrences, start, end);
      });
    }
    occurrencesByTerm.set(term, occurrences);
    return occurrences;
  }

  function isAbsent({ type, term }) {
    return type === 'required' && !term.matchesClauseEnd && findOccurrences(term).size === 0;
  }

  function listGapEnds(start, maxLength, negations) {
    const ends = [start];
    for (let index = start; index < start + maxLength; index += 1) {
      const isLineEdge = lineBreaks.has(index) || lineBreaks.has(index + 1);
      if (words[index] === SENTENCE_END || isLineEdge || negations.has(index)) break;
      ends.push(index + 1);
    }
    return ends;
  }

  function listStepEnds(step, index) {
    const occurrences = findOccurrences(step.term);
    if (step.type === 'gap') return listGapEnds(index, step.maxLength, occurrences);
    if (step.type === 'exclusion')
      return occurrences.has(index) && !clauseBreaks.has(index) ? NO_ITEMS : [index];
    const ends = occurrences.get(index) ?? NO_ITEMS;
    const canBeEmpty = step.type === 'optional' || (step.term.matchesClauseEnd && clauseBreaks.has(index));
    return canBeEmpty ? [...ends, index] : ends;
  }

  /** Returns the end of the first match of `steps` from `stepIndex` on at word `index`, or null. */
  function matchSteps(steps, stepIndex, index) {
    if (stepIndex === steps.length) return index;
    for (const stepEnd of listStepEnds(steps[stepIndex], index)) {
      const end = matchSteps(steps, stepIndex + 1, stepEnd);
      if (end !== null) return end;
    }
    return null;
  }

  function isPrecededBy(term, index) {
    return (
      !clauseBreaks.has(index) &&
      findOccurrences(term)
        .get(index - 1)
        ?.includes(index)
    );
  }

  return function findMatches(pattern) {
    const { excludedPrefix, firstTerm, getSteps } = pattern;
    const firstOccurrences = findOccurrences(firstTerm);
    if (firstOccurrences.size === 0) return NO_ITEMS;
    const steps = getSteps();
    if (steps.some(isAbsent)) return NO_ITEMS;

    const matches = [];
    firstOccurrences.forEach((firstEnds, start) => {
      if (excludedPrefix && isPrecededBy(excludedPrefix, start)) return;
      for (const firstEnd of firstEnds) {
        const end = matchSteps(steps, 0, firstEnd);
        if (end !== null) matches.push({ start, end, pattern });
      }
    });
    return matches;
  };
}
