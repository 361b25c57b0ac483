import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { getSessionState } from '../../../src/core/reminders/reviewDates';

const SCRIPT_PATH = path.join(__dirname, 'support/printReviewDates.mjs');

/** Jest cannot change its own time zone, so the rules run in a child process. */
function evaluateInTimeZone(timeZone, reviewDate, timestamps) {
  const options = { env: { ...process.env, TZ: timeZone } };
  return JSON.parse(execFileSync(process.execPath, [SCRIPT_PATH, reviewDate, ...timestamps], options));
}

test.each([
  ['Pacific/Kiritimati', '2027-06-10', '2027-06-09T10:00:00.000Z', '2027-06-09T19:00:00.000Z'],
  ['Asia/Kolkata', '2027-06-10', '2027-06-09T18:30:00.000Z', '2027-06-10T03:30:00.000Z'],
  ['Pacific/Pago_Pago', '2027-06-10', '2027-06-10T11:00:00.000Z', '2027-06-10T20:00:00.000Z'],
  // A day of 23 hours, a day of 25 hours, and a day whose midnight is skipped.
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00:00.000Z', '2027-03-28T07:00:00.000Z'],
  ['America/New_York', '2027-11-07', '2027-11-07T04:00:00.000Z', '2027-11-07T14:00:00.000Z'],
  ['America/Sao_Paulo', '2018-11-04', '2018-11-04T03:00:00.000Z', '2018-11-04T11:00:00.000Z'],
])(
  'in %s, a review on %s is pending from %s with a reminder at %s',
  (timeZone, reviewDate, dayStart, reminderDate) => {
    const previousInstant = new Date(Date.parse(dayStart) - 1).toISOString();
    expect(evaluateInTimeZone(timeZone, reviewDate, [previousInstant, dayStart])).toMatchObject({
      states: ['active', 'pending_review'],
      reminderDate,
    });
  },
);

test('tomorrow is the next calendar day late on the eve of a daylight-saving change', () => {
  const { nextDayKeys } = evaluateInTimeZone('Europe/Berlin', '2027-03-28', ['2027-03-27T22:30:00Z']);
  expect(nextDayKeys).toEqual(['2027-03-28']);
});

test.each([
  [{ kind: 'reality_test', state: 'reviewed', reviewDate: '2027-01-01' }, 'reviewed'],
  [{ kind: 'reality_test', state: 'pending_review', reviewDate: '2027-01-12' }, 'active'],
  [{ kind: 'thought_record', state: 'active', reviewDate: null }, 'active'],
])('the state of %j on 2027-01-11 is %s', (session, expectedState) => {
  expect(getSessionState(session, '2027-01-11')).toBe(expectedState);
});
