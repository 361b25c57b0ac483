import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { loadSubscription } from '../../../src/core/billing/loadSubscription';
import { getRemainingDayCount, getSubscriptionStatus } from '../../../src/core/billing/subscriptionStatus';
import { createDeferred } from '../../support/createDeferred';

const DAY_MS = 24 * 60 * 60 * 1000;
let services;
let closeController;
let subscription;

const getStatus = () => getSubscriptionStatus(subscription.store.getState());

function reopenApp() {
  services.appState.setState('background');
  services.appState.setState('active');
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  closeController = new AbortController();
  subscription = await loadSubscription(services, closeController.signal);
});
afterEach(() => jest.useRealTimers());

test('a purchase starts the trial, which expires without a restart', async () => {
  expect(getStatus()).toBe('free');
  await subscription.purchase();
  await jest.advanceTimersByTimeAsync(3 * DAY_MS - 1);
  expect(getStatus()).toBe('trial');
  await jest.advanceTimersByTimeAsync(1);
  expect(getStatus()).toBe('ended');
});

test('a period longer than the maximum timer delay expires on time', async () => {
  await services.billing.grantSubscription(30 * DAY_MS);
  await jest.advanceTimersByTimeAsync(30 * DAY_MS - 1);
  expect(getStatus()).toBe('active');
  await jest.advanceTimersByTimeAsync(1);
  expect(getStatus()).toBe('ended');
});

test('an expiry while timers were suspended applies on foreground', async () => {
  await subscription.purchase();
  jest.setSystemTime(Date.now() + 4 * DAY_MS);
  await reopenApp();
  expect(getStatus()).toBe('ended');
});

test('the last entitlement holds until its expiry while Billing fails', async () => {
  await subscription.purchase();
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Store unreachable'));
  await reopenApp();
  expect(getStatus()).toBe('trial');
  await jest.advanceTimersByTimeAsync(3 * DAY_MS);
  expect(getStatus()).toBe('ended');
});

test('a stale refresh does not undo a purchase', async () => {
  const staleEntitlement = await services.billing.getEntitlement();
  const response = createDeferred();
  jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(response.promise);
  await reopenApp();
  await subscription.purchase();
  response.resolve(staleEntitlement);
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatus()).toBe('trial');
});

test('closing cancels the expiry timer', async () => {
  await subscription.purchase();
  closeController.abort();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [3 * DAY_MS, 3],
  [DAY_MS + 1, 2],
  [60_000, 1],
])('%i ms before expiry is %i days', (remainingMs, expectedCount) => {
  const expiresAt = new Date(Date.now() + remainingMs).toISOString();
  expect(getRemainingDayCount(expiresAt, new Date())).toBe(expectedCount);
});
