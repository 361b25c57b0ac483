import {
  getFullRange,
  getRecentDays,
  listEntries,
  selectIdsInRange,
} from '../../../src/features/export/period';

const createEntry = (id, ...dateParts) => ({ id, date: new Date(...dateParts).toISOString() });
const NOW = new Date(2026, 2, 31, 9);
const ENTRIES = [
  createEntry('after', 2026, 3, 1),
  createEntry('last', 2026, 2, 31, 23, 59, 59),
  createEntry('first', 2026, 2, 25),
  createEntry('before', 2026, 2, 24, 23, 59, 59),
];

test('the last 7 days are whole local days that include today, oldest first', () => {
  expect(selectIdsInRange(ENTRIES, getRecentDays(7, NOW))).toEqual(['first', 'last']);
});

test('the full range includes an entry from a clock that was ahead', () => {
  const range = getFullRange({ attempts: [], sessions: ENTRIES }, NOW);
  expect(selectIdsInRange(ENTRIES, range)).toHaveLength(ENTRIES.length);
});

test('only completed attempts are entries, dated by their completion', () => {
  const summaries = [
    { id: 'open', state: 'in_progress', date: '2026-03-02' },
    { id: 'result', state: 'completed', date: '2026-01-01', completedAt: '2026-03-01' },
  ];
  expect(listEntries(summaries, []).attempts).toEqual([{ id: 'result', date: '2026-03-01' }]);
});
