// Parses the pattern notation that docs/safety.md describes.
import { MIN_STEM_LENGTH } from './indexText';

const TOP_LEVEL_SEPARATOR = /\|(?![^(]*\))/;
const GROUP = /\(([^)]*)\)/;
const PLAIN_WORD = /^[a-z0-9]+$/;
const LEADING_TEXT = /^[a-z0-9]*/;
const UMLAUTS = /[äöü]/g;
const UMLAUT_SPELLINGS = { ä: '(a|ae)', ö: '(o|oe)', ü: '(u|ue)' };

function expandGroups(source) {
  const group = GROUP.exec(source);
  if (!group) return [source];
  const prefix = source.slice(0, group.index);
  const suffixes = expandGroups(source.slice(group.index + group[0].length));
  return group[1].split('|').flatMap((option) => suffixes.map((suffix) => prefix + option + suffix));
}

function parseWord(source) {
  const isStem = source.endsWith('*');
  const text = isStem ? source.slice(0, -1) : source;
  if (!PLAIN_WORD.test(text) || (isStem && text.length < MIN_STEM_LENGTH)) {
    throw new Error(
      `Invalid word "${source}": expected a-z or 0-9, and ${MIN_STEM_LENGTH} or more before "*"`,
    );
  }
  return { text, isStem };
}

function expandUmlauts(source) {
  return expandGroups(source.replace(UMLAUTS, (umlaut) => UMLAUT_SPELLINGS[umlaut]));
}

/** `leadingText` is the text that every phrase of the alternative starts with, up to the first "_". */
function parseAlternative(source) {
  const [leadingText] = LEADING_TEXT.exec(source);
  let phrases;
  return {
    leadingText,
    isLeadingWord: source[leadingText.length] === '_',
    parsePhrases: () =>
      (phrases ??= expandGroups(source)
        .flatMap(expandUmlauts)
        .map((phrase) => phrase.split('_').map(parseWord))),
  };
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
    const parsedTerm = { plainWords: [], alternatives: [], classTerms: [] };
    for (const alternative of source.split(TOP_LEVEL_SEPARATOR)) {
      if (PLAIN_WORD.test(alternative)) parsedTerm.plainWords.push(alternative);
      else if (alternative.startsWith('@')) parsedTerm.classTerms.push(compileClass(alternative));
      else if (alternative !== '$') parsedTerm.alternatives.push(parseAlternative(alternative));
    }
    return parsedTerm;
  }

  function compileTerm(source) {
    if (!termsBySource.has(source)) {
      let parsedTerm;
      termsBySource.set(source, {
        matchesClauseEnd: source.includes('$'),
        parse: () => (parsedTerm ??= parseTerm(source)),
      });
    }
    return termsBySource.get(source);
  }

  function compileStep(source) {
    if (source.startsWith('~')) {
      return { type: 'gap', maxLength: Number(source.slice(1)), term: compileClass('@negation') };
    }
    if (source.startsWith('!')) return { type: 'exclusion', term: compileTerm(source.slice(1)) };
    if (source.endsWith('?')) return { type: 'optional', term: compileTerm(source.slice(0, -1)) };
    return { type: 'required', term: compileTerm(source) };
  }

  function compilePattern(source) {
    const steps = source.split(' ').map(compileStep);
    const excludedPrefix = steps[0].type === 'exclusion' ? steps.shift().term : null;
    const firstStep = steps.shift();
    if (firstStep?.type !== 'required')
      throw new Error(`Pattern "${source}" must start with a required term`);
    return { excludedPrefix, firstTerm: firstStep.term, steps };
  }

  return compilePattern;
}
