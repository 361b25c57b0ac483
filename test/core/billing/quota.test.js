import { getRemainingCount, incrementUsage } from '../../../src/core/billing/quota';
import { loadTestCore } from '../../support/loadTestCore';
import { createErrorResponse, stubServer } from '../../support/stubServer';

const EXHAUSTED_USAGE = { analyses: 3, rewrites: 5, voice: 3, monthKey: '2026-12' };
const END_OF_DECEMBER = new Date(2026, 11, 31, 23, 59, 59);
const START_OF_JANUARY = new Date(2027, 0, 1);

test.each([
  ['analyses', 3],
  ['rewrites', 5],
  ['voice', 3],
])('%s resets to %i at local midnight on the first of the month', (quotaName, expectedCount) => {
  expect(getRemainingCount(EXHAUSTED_USAGE, quotaName, END_OF_DECEMBER)).toBe(0);
  expect(getRemainingCount(EXHAUSTED_USAGE, quotaName, START_OF_JANUARY)).toBe(expectedCount);
});

test('the first call of a month resets the other counters', () => {
  expect(incrementUsage(EXHAUSTED_USAGE, 'voice', START_OF_JANUARY)).toEqual({
    analyses: 0,
    rewrites: 0,
    voice: 1,
    monthKey: '2027-01',
  });
});

test.each([
  ['a free success', false, () => ({ score: 10 }), 1],
  ['a server error', false, () => createErrorResponse('internal', 500), 0],
  ['a rate limit', false, () => createErrorResponse('rate_limited', 429), 0],
  ['a premium success', true, () => ({ score: 10 }), 0],
])('counts usage for %s', async (_description, isPremium, handler, expectedCount) => {
  const { requests } = stubServer({ '/ai/analyse': handler });
  const { core } = await loadTestCore({ isPremium });
  await Promise.allSettled([core.ai.request('analyse', { text: 'Them: Hello' })]);
  expect(requests.at(-1).path).toBe('/ai/analyse');
  expect(core.settings.get().freeUsage.analyses).toBe(expectedCount);
});
