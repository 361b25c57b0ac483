import { act, screen } from '@testing-library/react-native';
import { TRIAL_DURATION_MS } from '../../../src/core/billing/plans';
import { createFormatters } from '../../../src/core/i18n/createFormatters';
import { createDeferred } from '../../support/createDeferred';
import { openTab, pressControl, renderApp, t } from '../../support/renderApp';

// Navigation timers would otherwise update state outside `act`.
jest.useFakeTimers();

let billing;

const openPaywall = (status) => pressControl(new RegExp(`^${t(`settings.plan.${status}`)},`));
const queryOffer = () => screen.queryByText(t('paywall.plan.title'));

beforeEach(async () => {
  ({ billing } = (await renderApp({ isPremium: false })).services);
  await openTab('settings');
});

test('offers the trial with its end date', async () => {
  await openPaywall('free');
  const date = createFormatters('en-US', t).formatDate(Date.now() + TRIAL_DURATION_MS, 'day');
  expect(screen.getByText(t('paywall.plan.trialTerms', { date }))).toBeVisible();
});

test('closes without a purchase', async () => {
  await openPaywall('free');
  await pressControl(t('common.close'));
  expect(queryOffer()).toBeNull();
  expect(billing.purchasedPlanIds).toEqual([]);
});

test('a double tap purchases once, shows the busy state, and then goes back', async () => {
  const outcome = createDeferred();
  billing.setNextOutcome(outcome.promise);
  await openPaywall('free');
  await pressControl(t('paywall.startTrial'));
  await pressControl(t('paywall.startTrial'));
  expect(screen.getByRole('button', { name: t('paywall.startTrial') })).toBeBusy();
  expect(screen.getByRole('button', { name: t('paywall.restore') })).toBeDisabled();
  await act(async () => outcome.resolve('success'));
  expect(billing.purchasedPlanIds).toHaveLength(1);
  expect(queryOffer()).toBeNull();
  expect(screen.getByText(t('settings.plan.daysLeft', { count: 3 }))).toBeVisible();
});

test('a purchase that completes after the paywall was closed leaves the current screen open', async () => {
  const outcome = createDeferred();
  billing.setNextOutcome(outcome.promise);
  await openPaywall('free');
  await pressControl(t('paywall.startTrial'));
  await pressControl(t('common.close'));
  await pressControl(t('settings.disclaimer'));
  await act(async () => outcome.resolve('success'));
  expect(screen.getByText(t('common.disclaimer.mistakes.title'))).toBeVisible();
  expect(screen.getByText(t('paywall.unlocked'))).toBeVisible();
});

test.each([
  ['startTrial', 'cancelled', 'cancelled'],
  ['startTrial', 'failed', 'failed'],
  ['startTrial', 'unavailable', 'unavailable'],
  ['restore', 'failed', 'failed'],
  ['restore', 'success', 'nothingToRestore'],
])('%s with outcome %s shows the notice %s and allows a retry', async (buttonName, outcome, notice) => {
  billing.setNextOutcome(outcome);
  await openPaywall('free');
  await pressControl(t(`paywall.${buttonName}`));
  expect(screen.getByText(t(`paywall.notices.${notice}.title`))).toBeVisible();
  await pressControl(t('paywall.startTrial'));
  expect(queryOffer()).toBeNull();
});

test('restores a subscription', async () => {
  billing.setHasRestorablePurchase(true);
  await openPaywall('free');
  await pressControl(t('paywall.restore'));
  expect(screen.getByText(/^Active until/)).toBeVisible();
  expect(queryOffer()).toBeNull();
});

test('offers a subscriber nothing to buy', async () => {
  await act(() => billing.grantSubscription());
  await openPaywall('active');
  expect(screen.getByText(t('paywall.subscribed.title'))).toBeVisible();
  expect(queryOffer()).toBeNull();
});

test('offers no second trial after an expiry', async () => {
  await act(() => billing.expire());
  await openPaywall('ended');
  expect(screen.getByRole('button', { name: t('paywall.subscribe') })).toBeVisible();
  expect(screen.queryByText(t('paywall.plan.trialTag', { count: 3 }))).toBeNull();
});
