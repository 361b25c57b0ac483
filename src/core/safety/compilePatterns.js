// Parses the pattern notation that docs/safety.md describes.
import { MIN_STEM_LENGTH } from './indexText';

const ALTERNATIVES = /(?:[^|(]+|\([^)]*\))+/g;
const PLAIN_WORDS = /^[a-z0-9|]+$/;
const VALID_WORD = `(?:[a-z0-9]+|[a-z0-9]{${MIN_STEM_LENGTH},}\\*)`;
const VALID_PHRASE = new RegExp(`^${VALID_WORD}(?:_${VALID_WORD})*$`);
const LEADING_TEXT = /^[a-z0-9]*/;
const UMLAUT = /[äöü]/;
const UMLAUT_SPELLINGS = { ä: '(a|ae)', ö: '(o|oe)', ü: '(u|ue)' };

/** Returns one source for each option of the first group or umlaut in `source`, or null if it has none. */
function expandFirstGroup(source) {
  const groupStart = source.indexOf('(');
  if (groupStart === -1) {
    if (!UMLAUT.test(source)) return null;
    return expandFirstGroup(source.replace(UMLAUT, (umlaut) => UMLAUT_SPELLINGS[umlaut]));
  }
  const groupEnd = source.indexOf(')');
  const prefix = source.slice(0, groupStart);
  const suffix = source.slice(groupEnd + 1);
  return source
    .slice(groupStart + 1, groupEnd)
    .split('|')
    .map((option) => prefix + option + suffix);
}

function createAlternative(source) {
  const leadingText = LEADING_TEXT.exec(source)[0];
  const nextCharacter = source[leadingText.length] ?? '_';
  return { source, leadingText, isLeadingWord: nextCharacter === '_', variants: null, phrase: null };
}

/**
 * Expands `alternative` by one group and returns it with either `variants` (alternatives) or `phrase`
 * (words; a stem ends in "*"). One group at a time lets the matcher skip variants that the text rules out.
 */
export function expandAlternative(alternative) {
  if (alternative.variants || alternative.phrase) return alternative;
  const { source } = alternative;
  const variantSources = expandFirstGroup(source);
  if (variantSources) alternative.variants = variantSources.map(createAlternative);
  else if (VALID_PHRASE.test(source)) alternative.phrase = source.split('_');
  else
    throw new Error(
      `Invalid word "${source}": expected a-z or 0-9, and ${MIN_STEM_LENGTH} or more before "*"`,
    );
  return alternative;
}

/**
 * Returns `compilePattern(source)` for one language's word `classes`. Terms with equal source are one
 * object, so the matcher searches for each once. A term is parsed when the matcher first reads it: most terms
 * follow a word that the text lacks, and are never needed.
 */
export function createPatternCompiler(classes) {
  const termsBySource = new Map();

  function compileClass(reference) {
    const source = classes[reference.slice(1)];
    if (!source) throw new Error(`Unknown word class "${reference}"`);
    return compileTerm(source);
  }

  function parseTerm(source) {
    if (PLAIN_WORDS.test(source)) return { plainWords: source.split('|'), alternatives: [], classTerms: [] };
    const parsedTerm = { plainWords: [], alternatives: [], classTerms: [] };
    for (const alternative of source.match(ALTERNATIVES)) {
      if (alternative[0] === '@') parsedTerm.classTerms.push(compileClass(alternative));
      else if (alternative !== '$') parsedTerm.alternatives.push(createAlternative(alternative));
    }
    return parsedTerm;
  }

  function compileTerm(source) {
    let term = termsBySource.get(source);
    if (!term) {
      let parsedTerm;
      term = { matchesClauseEnd: source.includes('$'), parse: () => (parsedTerm ??= parseTerm(source)) };
      termsBySource.set(source, term);
    }
    return term;
  }

  function compileStep(source) {
    if (source[0] === '~') {
      return { type: 'gap', maxLength: Number(source.slice(1)), term: compileClass('@negation') };
    }
    if (source[0] === '!') return { type: 'exclusion', term: compileTerm(source.slice(1)) };
    if (source.endsWith('?')) return { type: 'optional', term: compileTerm(source.slice(0, -1)) };
    return { type: 'required', term: compileTerm(source) };
  }

  function compilePattern(source) {
    const stepSources = source.split(' ');
    const excludedPrefix = source[0] === '!' ? compileStep(stepSources.shift()).term : null;
    const firstStep = compileStep(stepSources.shift());
    if (firstStep.type !== 'required') throw new Error(`Pattern "${source}" must start with a required term`);
    let steps;
    return {
      excludedPrefix,
      firstTerm: firstStep.term,
      getSteps: () => (steps ??= stepSources.map(compileStep)),
    };
  }

  return compilePattern;
}
