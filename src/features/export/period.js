import { listResults } from '../../core/assessments/results';
import { addLocalDays } from '../../core/utilities/localDate';

/** The phone lays out the whole document in memory. */
export const MAX_ENTRY_COUNT = 500;

/** Returns the first and last day of the `dayCount` local days that end today. */
export function getRecentDays(dayCount, now) {
  return { start: addLocalDays(now, 1 - dayCount), end: addLocalDays(now, 0) };
}

/** Returns `{id, date}` of every completed attempt and every session, newest first. A result's date is its completion. */
export function listEntries(attemptSummaries, sessionSummaries) {
  return {
    attempts: listResults(attemptSummaries).map(({ id, completedAt }) => ({ id, date: completedAt })),
    sessions: sessionSummaries,
  };
}

/** Returns the days from the oldest of `entries` to today, or to the newest if a clock was ahead. */
export function getFullRange({ attempts, sessions }, now) {
  const boundaryEntries = [attempts, sessions].flatMap((list) => [...list.slice(0, 1), ...list.slice(-1)]);
  const times = [now.getTime(), ...boundaryEntries.map(({ date }) => Date.parse(date))];
  return { start: new Date(Math.min(...times)), end: new Date(Math.max(...times)) };
}

/** Returns the ids of `entries` (newest first) on the local days from `start` to `end` inclusive, oldest first. */
export function selectIdsInRange(entries, { start, end }) {
  const minimumDate = addLocalDays(start, 0).toISOString();
  const limitDate = addLocalDays(end, 1).toISOString();
  return entries
    .filter(({ date }) => date >= minimumDate && date < limitDate)
    .map(({ id }) => id)
    .reverse();
}
