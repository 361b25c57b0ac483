const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const nodeIntl = globalThis.Intl;

/** Loads the formatting code as a phone does: with only the `Intl` members that Hermes has. */
function loadFormatting(language, locale) {
  const { createI18n } = require('../../../src/core/i18n/createI18n');
  const { createFormatters } = require('../../../src/core/i18n/createFormatters');
  const t = createI18n(language).getFixedT(language);
  return { t, ...createFormatters(locale, t) };
}

beforeAll(() => {
  globalThis.Intl = Object.fromEntries(HERMES_INTL_NAMES.map((name) => [name, nodeIntl[name]]));
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9, 41) });
});

afterAll(() => {
  jest.useRealTimers();
  globalThis.Intl = nodeIntl;
});

test.each([
  [1, 'one'],
  [2, 'few'],
  [5, 'many'],
  [12, 'many'],
  [22, 'few'],
])('Polish uses for %i the plural form "%s"', (count, category) => {
  const { t } = loadFormatting('pl', 'pl-PL');
  expect(t('common.tooLong', { count, returnDetails: true }).exactUsedKey).toBe(`common.tooLong_${category}`);
});

test.each([
  [new Date(2027, 0, 11, 0, 1), 'Today'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), '4 January'],
  [new Date(2026, 11, 20), '20 December 2026'],
])('%s is shown as %s', (date, expectedText) => {
  expect(loadFormatting('en', 'en-GB').formatDay(date)).toBe(expectedText);
});

test('numbers follow the locale', () => {
  expect(loadFormatting('de', 'de-DE').formatNumber(8000)).toBe('8.000');
});

test('a change carries its sign', () => {
  expect([6, 0, -27].map(loadFormatting('en', 'en-GB').formatChange)).toEqual(['+6', '0', '−27']);
});
