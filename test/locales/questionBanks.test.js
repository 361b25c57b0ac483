import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../src/core/i18n/languages';
import questionCatalog from '../../src/features/assessments/questionCatalog.json';

const AREAS = [
  'psychological',
  'thinking_patterns',
  'reasoning',
  'relationship_patterns',
  'equality_respect',
  'manipulation_honesty',
];
const TOOL_KINDS = ['breathing', 'thought_record', 'reality_test', 'two_column', 'timed'];
const MAX_ENGLISH_QUESTION_LENGTH = 100;
const MAX_TRANSLATED_QUESTION_LENGTH = 125;
const LOCALES_DIRECTORY = path.join(__dirname, '../../src/locales');

function readBank(language, area) {
  const bankPath = path.join(LOCALES_DIRECTORY, language, 'questionBanks', `${area}.json`);
  return JSON.parse(readFileSync(bankPath, 'utf8'));
}

function listQuestionIds(area) {
  return questionCatalog[area].flatMap((subscale) => subscale.questionIds);
}

function listTexts(node) {
  return typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);
}

function listLanguageTexts(language) {
  return AREAS.flatMap((area) => listTexts(readBank(language, area)));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function buildExpectedBank(area) {
  const trimmedText = expect.stringMatching(/^\S.*\S$/);
  const readings = { low: trimmedText, middle: trimmedText, high: trimmedText };
  return {
    readings,
    subscales: Object.fromEntries(
      questionCatalog[area].map(({ id }) => [id, { name: trimmedText, readings }]),
    ),
    questions: Object.fromEntries(listQuestionIds(area).map((id) => [id, trimmedText])),
  };
}

describe('question catalog', () => {
  const subscales = Object.values(questionCatalog).flat();

  test('lists the six areas', () => {
    expect(Object.keys(questionCatalog)).toEqual(AREAS);
  });

  test.each(AREAS)('%s has four subscales of 12 questions', (area) => {
    const questionCounts = questionCatalog[area].map(({ questionIds }) => questionIds.length);

    expect(questionCounts).toEqual([12, 12, 12, 12]);
  });

  test('subscale ids are unique across areas', () => {
    expect(findDuplicates(subscales.map(({ id }) => id))).toEqual([]);
  });

  test('question ids are unique across areas', () => {
    expect(findDuplicates(AREAS.flatMap(listQuestionIds))).toEqual([]);
  });

  test.each(subscales)('$id reverses six of its own questions', ({ questionIds, reversedIds }) => {
    expect(reversedIds).toHaveLength(6);
    expect(questionIds.filter((id) => reversedIds.includes(id))).toHaveLength(6);
  });

  test.each(subscales)('$id maps to three distinct tool kinds', ({ toolKinds }) => {
    expect(toolKinds).toHaveLength(3);
    expect(TOOL_KINDS.filter((kind) => toolKinds.includes(kind))).toHaveLength(3);
  });
});

describe.each(LANGUAGES)('question banks in %s', (language) => {
  test.each(AREAS)('%s has exactly the questions, names and readings of the catalog', (area) => {
    expect(readBank(language, area)).toEqual(buildExpectedBank(area));
  });

  test('contain no duplicate text', () => {
    const lowercaseTexts = listLanguageTexts(language).map((text) => text.toLowerCase());

    expect(findDuplicates(lowercaseTexts)).toEqual([]);
  });

  test('keep every question within the length limit', () => {
    const maxLength = language === 'en' ? MAX_ENGLISH_QUESTION_LENGTH : MAX_TRANSLATED_QUESTION_LENGTH;
    const questions = AREAS.flatMap((area) => Object.values(readBank(language, area).questions));

    expect(questions.filter((question) => question.length > maxLength)).toEqual([]);
  });

  test('use typographic apostrophes and quotation marks', () => {
    expect(listLanguageTexts(language).filter((text) => /['"]/.test(text))).toEqual([]);
  });

  test('contain no gender-pair notation (slash, middle dot, asterisk or bracketed suffix)', () => {
    expect(listLanguageTexts(language).filter((text) => /[/·*]|\S\(/.test(text))).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every text in %s differs from English',
  (language) => {
    const englishTexts = new Set(listLanguageTexts('en'));

    expect(listLanguageTexts(language).filter((text) => englishTexts.has(text))).toEqual([]);
  },
);
