import { createSampleSessions } from '../../dev/samples/sessions';
import { describeSession, formatDuration } from '../../src/components/describeSession';
import { createFormatters } from '../../src/core/i18n/createFormatters';
import { createI18n } from '../../src/core/i18n/createI18n';

const t = createI18n('en').getFixedT('en');
const getTexts = (session) =>
  describeSession(session, t, createFormatters('en-GB', t)).map((part) => part.text);
const [thoughtRecord, breathing, timed, realityTest, twoColumn] = createSampleSessions(
  5,
  new Date(2027, 0, 11, 12),
);

test('a thought record alternates its steps and their ratings', () => {
  const { situation, thought, evidenceFor, evidenceAgainst, balancedThought } = thoughtRecord.payload;
  expect(getTexts(thoughtRecord)).toEqual([
    '55 of 100',
    situation,
    '60 of 100',
    thought,
    '70 of 100',
    evidenceFor,
    evidenceAgainst,
    '40 of 100',
    balancedThought,
    '25 of 100',
  ]);
});

test('a reviewed reality test includes its date, result and outcome', () => {
  const { belief, prediction } = realityTest.payload;
  expect(getTexts(realityTest)).toEqual([
    belief,
    prediction,
    '75 of 100',
    '10 January 2027',
    'No',
    realityTest.outcome,
    '30 of 100',
  ]);
});

test('a timed practice names its practice and length', () => {
  expect(getTexts(timed)).toEqual(['Cooling off', '5 min', '70 of 100', '40 of 100']);
});

test('a rating of zero is kept and a missing one is omitted', () => {
  expect(getTexts({ ...breathing, intensityAfter: 0 })).toEqual(['4 of 4', '0 of 100']);
});

test('a blank column is omitted', () => {
  const payload = { template: 'decision', pairs: [{ id: 1, left: ' \n', right: 'The cost' }] };
  const session = { ...twoColumn, payload, intensityBefore: null, intensityAfter: null };
  expect(describeSession(session, t)).toEqual([{ label: 'Against', text: 'The cost' }]);
});

test.each([
  [0, '0 s'],
  [38, '38 s'],
  [60, '1 min'],
  [76, '1 min 16 s'],
])('%i seconds read as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec, t)).toBe(expectedText);
});
