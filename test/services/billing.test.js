import { BILLING_STORAGE_KEY, MONTHLY_PLAN_ID, TRIAL_DURATION_MS } from '../../src/core/billing/plans';
import { createTrialBilling } from '../../src/services/billing';
import { spyOnWarnings } from './support/utilities';

const START_TIME = Date.parse('2027-03-01T10:00:00.000Z');
const ACTIVE_TRIAL = {
  active: true,
  inTrial: true,
  productId: MONTHLY_PLAN_ID,
  expiresAt: '2027-03-04T10:00:00.000Z',
};
const EXPIRED_TRIAL = { ...ACTIVE_TRIAL, active: false, inTrial: false };

let values, storage, billing, listener;

async function expireTrial() {
  await billing.purchase(MONTHLY_PLAN_ID);
  jest.setSystemTime(START_TIME + TRIAL_DURATION_MS);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  values = new Map();
  storage = {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => values.set(key, value)),
  };
  billing = createTrialBilling({ storage });
  listener = jest.fn();
});

test('a new installation has no entitlement and nothing to restore', async () => {
  expect(await billing.getEntitlement()).toEqual({ ...EXPIRED_TRIAL, expiresAt: null });
  expect(await billing.restore()).toEqual({ ...EXPIRED_TRIAL, expiresAt: null });
});

test('the first purchase starts a trial that survives a restart', async () => {
  expect(await billing.purchase(MONTHLY_PLAN_ID)).toEqual(ACTIVE_TRIAL);
  expect(await createTrialBilling({ storage }).getEntitlement()).toEqual(ACTIVE_TRIAL);
  expect([...values.keys()]).toEqual([BILLING_STORAGE_KEY]);
});

test('concurrent purchases notify once', async () => {
  billing.onChange(listener);
  await Promise.all([billing.purchase(MONTHLY_PLAN_ID), billing.purchase(MONTHLY_PLAN_ID)]);
  expect(listener.mock.calls).toEqual([[ACTIVE_TRIAL]]);
});

test('an unsubscribed listener is not notified', async () => {
  billing.onChange(listener)();
  await billing.purchase(MONTHLY_PLAN_ID);
  expect(listener).not.toHaveBeenCalled();
});

test('a purchase during the trial does not extend it', async () => {
  await billing.purchase(MONTHLY_PLAN_ID);
  jest.setSystemTime(START_TIME + TRIAL_DURATION_MS - 1);
  expect(await billing.purchase(MONTHLY_PLAN_ID)).toEqual(ACTIVE_TRIAL);
});

test('a clock set back does not revive an expired trial after a restart', async () => {
  await expireTrial();
  expect(await billing.getEntitlement()).toEqual(EXPIRED_TRIAL);

  jest.setSystemTime(START_TIME);
  expect(await createTrialBilling({ storage }).restore()).toEqual(EXPIRED_TRIAL);
});

test('the trial expires although storage is full', async () => {
  spyOnWarnings();
  await expireTrial();
  storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  expect(await billing.getEntitlement()).toEqual(EXPIRED_TRIAL);
});

test('a paid purchase is unavailable', async () => {
  await expireTrial();
  await expect(billing.purchase(MONTHLY_PLAN_ID)).rejects.toMatchObject({ code: 'unavailable' });
});

test('an unknown plan is unavailable', async () => {
  await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'unavailable' });
});

test.each(['getItem', 'setItem'])('a failed %s fails the purchase and allows a retry', async (method) => {
  storage[method].mockRejectedValueOnce(new Error('I/O error'));

  await expect(billing.purchase(MONTHLY_PLAN_ID)).rejects.toMatchObject({ code: 'failed' });
  expect(values.size).toBe(0);
  expect(await billing.purchase(MONTHLY_PLAN_ID)).toEqual(ACTIVE_TRIAL);
});
