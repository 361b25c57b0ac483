import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { createDeferred } from '../../support/createDeferred';
import { createTestServices } from '../../support/createTestServices';
import { openTab, pressControl, renderApp, t } from '../../support/renderApp';

// Navigation timers would otherwise update state outside `act`.
jest.useFakeTimers();

let services;

const setAppState = (state) => act(async () => services.appState.setState(state));
const queryExposedTabs = () => screen.queryAllByRole('tab');

async function reopenAndCancelPrompt() {
  services.authentication.setNextResult('cancelled');
  await setAppState('background');
  await setAppState('active');
}

beforeEach(async () => {
  services = await createTestServices();
  await services.secureStorage.setItem('lock', 'immediately');
});
afterEach(() => jest.restoreAllMocks());

test('prompts once on launch and shows the app after a success', async () => {
  await renderApp({ services });
  expect(queryExposedTabs()).toHaveLength(6);
  expect(services.authentication.prompts).toHaveLength(1);
});

test('a cancelled prompt exposes only the unlock button and does not prompt again', async () => {
  services.authentication.setNextResult('cancelled');
  await renderApp({ services });
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: t('lock.unlock') })]);
  expect(queryExposedTabs()).toEqual([]);
  expect(services.authentication.prompts).toHaveLength(1);
});

test('a failed prompt says so and can be retried', async () => {
  services.authentication.setNextResult('failed');
  await renderApp({ services });
  expect(screen.getByText(t('lock.failed'))).toBeVisible();
  await pressControl(t('lock.unlock'));
  expect(queryExposedTabs()).toHaveLength(6);
});

test('a failed read shows a retry instead of the prompt', async () => {
  services.secureStorage.failReads(new Error('Keychain unavailable'));
  await renderApp({ services });
  expect(screen.getByText(t('lock.readFailed'))).toBeVisible();
  expect(services.authentication.prompts).toEqual([]);
  services.secureStorage.failReads(null);
  await pressControl(t('common.retry'));
  expect(services.authentication.prompts).toHaveLength(1);
  expect(queryExposedTabs()).toHaveLength(6);
});

test('the current screen is invisible and untouchable while locked, and is there after unlocking', async () => {
  await renderApp({ services });
  await openTab('settings');
  const consentSwitch = screen.getByRole('switch', { name: new RegExp(t('settings.ai.title')) });
  await reopenAndCancelPrompt();
  expect(consentSwitch).not.toBeVisible();
  fireEvent.press(consentSwitch);
  await pressControl(t('lock.unlock'));
  expect(consentSwitch).toBeVisible();
  expect(consentSwitch).toBeChecked();
});

test.each([
  ['on', 0],
  ['off', 6],
])('with the lock %s, the inactive state exposes %i tabs', async (lockState, expectedCount) => {
  if (lockState === 'off') await services.secureStorage.removeItem('lock');
  await renderApp({ services });
  await setAppState('inactive');
  expect(queryExposedTabs()).toHaveLength(expectedCount);
});

test('a deep link or a notification exposes nothing while locked', async () => {
  await renderApp({ services });
  await reopenAndCancelPrompt();
  await services.notifications.schedule({ id: 'timed', url: 'evensay://timed' });
  await act(async () => {
    services.notifications.tap('timed');
    services.linking.emitUrl('evensay://rewrite');
  });
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('closes the keyboard on locking and whenever it opens under the lock', async () => {
  await renderApp({ services });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await reopenAndCancelPrompt();
  expect(dismiss).toHaveBeenCalled();
  dismiss.mockClear();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('does not announce a toast that appears under the lock', async () => {
  await renderApp({ services });
  await openTab('settings');
  const promptResult = createDeferred();
  services.authentication.setNextResult(promptResult.promise);
  await pressControl(new RegExp(t('settings.lock.title')), 'switch');
  await setAppState('background');
  jest.setSystemTime(Date.now() + 60_000);
  await setAppState('active');
  await act(async () => promptResult.resolve('failed'));
  expect(screen.getByText(t('settings.lock.failed'), { includeHiddenElements: true })).not.toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(t('settings.lock.failed'));
});

test('on Android the lock screen is a Modal, whose Back leaves the app', async () => {
  await renderApp({ services });
  jest.replaceProperty(Platform, 'OS', 'android');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await reopenAndCancelPrompt();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(queryExposedTabs()).toEqual([]);
});

test('on iOS the lock screen is a window overlay, which covers a share sheet', async () => {
  await renderApp({ services });
  await reopenAndCancelPrompt();
  const overlay = within(screen.UNSAFE_getByType(FullWindowOverlay));
  expect(overlay.getByRole('button', { name: t('lock.unlock') })).toBeVisible();
});

test('the lock screen shows no text about the purpose of the app', async () => {
  services.authentication.setNextResult('cancelled');
  await renderApp({ services });
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual([
    t('lock.title'),
    t('lock.message'),
    t('lock.unlock'),
  ]);
});
