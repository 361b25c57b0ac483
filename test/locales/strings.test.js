import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/core/i18n/languages';
import { loadStrings } from '../../src/locales';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenStrings(value, `${prefix}${name}.`),
  );
}

const getStrings = (language) => new Map(flattenStrings(loadStrings(language)));
const getBaseKey = (key) => key.replace(PLURAL_SUFFIX, '');
// A singular form may spell out its count.
const listPlaceholders = (text) =>
  [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();

const englishStrings = getStrings('en');

describe.each(LANGUAGES)('%s', (language) => {
  const strings = getStrings(language);

  test('has every key, with each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => `${getBaseKey(key)}_${category}`) : key,
    );
    expect([...strings.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has no blank string', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('keeps every placeholder', () => {
    const mismatches = [...strings].filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? text;
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });
    expect(mismatches).toEqual([]);
  });
});

test('every literal key in the source exists', () => {
  const baseKeys = new Set([...englishStrings.keys()].map(getBaseKey));
  const usedKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map((match) => match[1]);
  expect(usedKeys.length).toBeGreaterThan(100);
  expect(usedKeys.filter((key) => !baseKeys.has(key))).toEqual([]);
});
