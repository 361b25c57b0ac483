import {
  BASE_RETRY_DELAY_MS,
  getRetryDelayMs,
  MAX_RETRY_DELAY_MS,
} from '../../../src/core/sync/createScheduler';
import { LAUNCH_DELAY_MS, LOCAL_CHANGE_DELAY_MS } from '../../../src/core/sync/createSync';
import { createTimeSlicer } from '../../../src/core/sync/createTimeSlicer';
import { createErrorResult } from './support/createFakeSyncServer';
import { createRewrite, loadDevice, loadFirstDevice } from './support/loadDevice';
import { stubSyncServer } from './support/stubSyncServer';

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  server = stubSyncServer();
  device = await loadFirstDevice();
  server.requests.length = 0;
});
afterEach(() => jest.useRealTimers());

const countRuns = () => server.requests.filter((request) => request.collection === 'reports').length;

async function countRunsAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return countRuns();
}

function returnToForeground() {
  device.services.appState.setState('background');
  device.services.appState.setState('active');
}

test('reads nothing during launch, and syncs shortly after it', async () => {
  await device.core.close();
  const readSpy = jest.spyOn(device.services.secureStorage, 'getItem');
  await loadDevice({ services: device.services });
  expect(readSpy).not.toHaveBeenCalledWith('syncCredentials');
  expect(await countRunsAfter(LAUNCH_DELAY_MS + 100)).toBe(1);
});

test('uploads a burst of local changes in one run', async () => {
  await device.records.save('rewrites', createRewrite('First'));
  await device.records.save('rewrites', createRewrite('Second'));
  expect(await countRunsAfter(LOCAL_CHANGE_DELAY_MS * 10)).toBe(1);
  expect(server.listRecords(device.secret)).toHaveLength(2);
});

test('syncs on foreground', async () => {
  returnToForeground();
  expect(await countRunsAfter(100)).toBe(1);
});

test('syncs on reconnect without waiting for the backoff', async () => {
  device.services.network.setOnline(false);
  await device.runSync();
  device.services.network.setOnline(true);
  expect(await countRunsAfter(100)).toBe(1);
});

test('resumes when premium returns', async () => {
  await device.services.billing.expire();
  await device.services.billing.grantSubscription();
  expect(await countRunsAfter(100)).toBe(1);
});

test('retries a server error until it succeeds', async () => {
  server.interceptRequest = () => (countRuns() <= 3 ? createErrorResult(503, 'unavailable') : undefined);
  await device.sync.syncNow();
  expect(await countRunsAfter(BASE_RETRY_DELAY_MS / 2 - 1)).toBe(1);
  expect(await countRunsAfter(MAX_RETRY_DELAY_MS)).toBe(4);
  expect(device.getStatus().errorCode).toBeNull();
});

test('honours Retry-After, whatever triggers a run meanwhile', async () => {
  server.interceptRequest = () => createErrorResult(429, 'rate_limited', { 'Retry-After': '60' });
  await device.sync.syncNow();
  returnToForeground();
  await device.records.save('rewrites', createRewrite('Text'));
  expect(await countRunsAfter(59_000)).toBe(1);
  expect(await countRunsAfter(1000 + BASE_RETRY_DELAY_MS)).toBe(2);
});

test('stops retrying when the core closes', async () => {
  server.interceptRequest = () => createErrorResult(503, 'unavailable');
  await device.sync.syncNow();
  await device.core.close();
  expect(await countRunsAfter(MAX_RETRY_DELAY_MS)).toBe(1);
});

test.each([
  [1, 0, 2000],
  [1, 0.5, 3000],
  [3, 0, 8000],
  [5000, 0, 150_000],
])('failure %i with jitter %d waits %i ms', (failureCount, randomValue, expectedDelayMs) => {
  expect(getRetryDelayMs(failureCount, null, randomValue)).toBe(expectedDelayMs);
});

test('yields to the event loop only once a time slice is used up', async () => {
  const yieldToUi = createTimeSlicer();
  await yieldToUi();
  jest.advanceTimersByTime(50);
  const onResumed = jest.fn();
  yieldToUi().then(onResumed);
  await new Promise(setImmediate);
  expect(onResumed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(0);
  expect(onResumed).toHaveBeenCalled();
});
