import { register } from 'node:module';

register('./resolveSourceModule.mjs', import.meta.url);
const { getReminderDate, getSessionState } = await import('../../../../src/core/reminders/reviewDates');
const { addLocalDays, toLocalDateKey } = await import('../../../../src/core/utilities/localDate');

const [reviewDate, ...timestamps] = process.argv.slice(2);
const session = { kind: 'reality_test', state: 'active', reviewDate };
const dates = timestamps.map((timestamp) => new Date(timestamp));

process.stdout.write(
  JSON.stringify({
    reminderDate: getReminderDate(reviewDate),
    states: dates.map((date) => getSessionState(session, toLocalDateKey(date))),
    nextDayKeys: dates.map((date) => toLocalDateKey(addLocalDays(date, 1))),
  }),
);
