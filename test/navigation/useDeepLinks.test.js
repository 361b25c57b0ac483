import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSampleRealityTest } from '../../dev/samples/sessions';
import { createUrlSource } from '../../src/services/createUrlSource';
import { createTestServices } from '../support/createTestServices';
import { pressOnboardingButtons } from '../support/onboarding';
import { enterText, openTab, pressControl, renderApp, t } from '../support/renderApp';
import { stubServer } from '../support/stubServer';

// Navigation timers would otherwise update state outside `act`.
jest.useFakeTimers();

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const BREATHING_TITLE = t('tools.breathing.title');
const TIMED_TITLE = t('tools.timed.title');
const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(0));
const getHeading = (name) => screen.getByRole('heading', { name });
const getSelectedTab = () => screen.getByRole('tab', { selected: true });
const countScreens = (text) => screen.queryAllByText(text, INCLUDE_HIDDEN).length;

/** Returns the `records` option with one reality test for each of `ids`, whose belief is `Belief <id>`. */
function createPendingReviews(...ids) {
  const session = createSampleRealityTest(0);
  return {
    sessions: ids.map((id) => ({ ...session, id, payload: { ...session.payload, belief: `Belief ${id}` } })),
  };
}

async function openLink(services, path) {
  await act(async () => services.linking.emitUrl(`evensay://${path}`));
  await flushTimers();
}

async function completeOnboarding() {
  await pressOnboardingButtons('common.continue', 'onboarding.acknowledge', 'ai.consent.decline');
  await flushTimers();
}

/** Replaces the fake's URL source with the production one, whose native module retains `initialUrl`. */
function retainUrl(services, initialUrl) {
  let retainedUrl = initialUrl;
  const source = createUrlSource({
    getRetainedUrl: () => retainedUrl,
    clearRetainedUrl() {
      retainedUrl = null;
    },
    addListener: () => ({ remove() {} }),
  });
  Object.assign(services.linking, source);
}

test.each(['analyse', 'rewrite'])('the %s link closes open screens and selects its tab', async (path) => {
  const { services } = await renderApp();
  await openTab('family');
  await openLink(services, 'timed');
  await openLink(services, path);
  expect(getSelectedTab()).toHaveAccessibleName(t(`tabs.${path}`));
  expect(countScreens(TIMED_TITLE)).toBe(0);
});

test.each(['breathing', 'timed'])('the %s link opens its tool', async (path) => {
  const { services } = await renderApp();
  await openLink(services, path);
  expect(getHeading(t(`tools.${path}.title`))).toBeOnTheScreen();
});

test('the review link opens the review of its session', async () => {
  const { services } = await renderApp({ records: createPendingReviews('first', 'second') });
  await openLink(services, 'review/first');
  expect(screen.getByText('Belief first')).toBeOnTheScreen();
});

test('the review link of a deleted session says that it is gone', async () => {
  const { services } = await renderApp();
  await openLink(services, 'review/deleted');
  expect(screen.getByText(t('common.missingMessage'))).toBeOnTheScreen();
});

test('the voice link opens voice chat without a request or the microphone', async () => {
  const { requests } = stubServer();
  const { services } = await renderApp();
  await openLink(services, 'voice?transcript=Hello&listen=true');
  expect(screen.getByRole('heading', { name: t('voice.title') })).toBeOnTheScreen();
  expect(services.speechRecognition.startedLanguages).toEqual([]);
  expect(requests).toEqual([]);
});

test('a link keeps the draft and ignores its query parameters', async () => {
  const { services } = await renderApp();
  await openTab('rewrite');
  await enterText(t('rewrite.textLabel'), 'My draft');
  await openLink(services, 'timed');
  await openLink(services, 'rewrite?text=Injected&replyTo=Injected');
  expect(screen.getByLabelText(t('rewrite.textLabel'))).toHaveDisplayValue('My draft');
  expect(countScreens(/Injected/)).toBe(0);
});

test('an unknown link leaves the current screen open', async () => {
  const { services } = await renderApp();
  await openLink(services, 'timed');
  await openLink(services, 'unknown');
  expect(getHeading(TIMED_TITLE)).toBeOnTheScreen();
});

test('a link returns to its open screen instead of stacking a copy', async () => {
  const { services } = await renderApp();
  for (const path of ['timed', 'timed', 'breathing', 'timed']) await openLink(services, path);
  expect([countScreens(TIMED_TITLE), countScreens(BREATHING_TITLE)]).toEqual([1, 0]);
});

test('the review of another session does not replace the open review', async () => {
  const { services } = await renderApp({ records: createPendingReviews('first', 'second') });
  await openLink(services, 'review/first');
  await openLink(services, 'review/second');
  expect(screen.getByText('Belief second')).toBeOnTheScreen();
  expect(countScreens('Belief first')).toBe(1);
});

test.each(['linking', 'notifications'])('opens the initial URL of %s', async (serviceName) => {
  const services = await createTestServices();
  services[serviceName].setInitialUrl('evensay://timed');
  await renderApp({ services });
  await flushTimers();
  expect(getHeading(TIMED_TITLE)).toBeOnTheScreen();
});

test('opens a URL that is delivered synchronously inside subscribe', async () => {
  const services = await createTestServices();
  services.linking.subscribe = (listener) => {
    listener('evensay://timed');
    return () => {};
  };
  await renderApp({ services });
  await flushTimers();
  expect(getHeading(TIMED_TITLE)).toBeOnTheScreen();
});

test('a link waits for onboarding', async () => {
  const services = createFakeServices();
  services.linking.setInitialUrl('evensay://rewrite');
  await renderApp({ services });
  await completeOnboarding();
  expect(getSelectedTab()).toHaveAccessibleName(t('tabs.rewrite'));
});

test('a link waits for the lock', async () => {
  const services = await createTestServices();
  await services.secureStorage.setItem('lock', 'immediately');
  services.authentication.setNextResult('cancelled');
  await renderApp({ services });
  await openLink(services, 'timed');
  expect(countScreens(TIMED_TITLE)).toBe(0);
  await pressControl(t('lock.unlock'));
  await flushTimers();
  expect(getHeading(TIMED_TITLE)).toBeOnTheScreen();
});

test('without premium, the breathing link opens its screen after a purchase', async () => {
  const { services } = await renderApp({ isPremium: false });
  await openLink(services, 'breathing');
  expect(countScreens(BREATHING_TITLE)).toBe(0);
  await pressControl(t('paywall.startTrial'));
  expect(await screen.findByRole('heading', { name: BREATHING_TITLE })).toBeOnTheScreen();
});

test('closing the paywall discards the breathing link', async () => {
  const { services } = await renderApp({ isPremium: false });
  await openLink(services, 'breathing');
  await pressControl(t('common.close'));
  await act(() => services.billing.grantSubscription());
  await openTab('rewrite');
  expect(countScreens(BREATHING_TITLE)).toBe(0);
});

test('the initial link is not replayed after "Delete all data"', async () => {
  const services = await createTestServices();
  retainUrl(services, 'evensay://rewrite');
  await renderApp({ services });
  expect(getSelectedTab()).toHaveAccessibleName(t('tabs.rewrite'));
  await openTab('settings');
  await pressControl(new RegExp(t('deletion.title')));
  await pressControl(t('deletion.confirm'));
  await completeOnboarding();
  expect(getSelectedTab()).toHaveAccessibleName(t('tabs.analyse'));
});
