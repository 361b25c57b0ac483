import { act, screen } from '@testing-library/react-native';
import { toLocalDateKey } from '../../../src/core/utilities/localDate';
import { createTestServices } from '../../support/createTestServices';
import { openTab, pressControl, renderApp, t } from '../../support/renderApp';

// Navigation timers would otherwise update state outside `act`.
jest.useFakeTimers();

let services;

const matchRow = (titleKey) => new RegExp(`^${t(titleKey)}`);
const getSwitch = (titleKey) => screen.getByRole('switch', { name: matchRow(titleKey) });
const pressSwitch = (titleKey) => pressControl(matchRow(titleKey), 'switch');
const readSettings = () => JSON.parse(services.storage.entries.get('settings'));

async function openSettings(options) {
  ({ services } = await renderApp(options));
  await openTab('settings');
}

test('shows the free calls that are left', async () => {
  const freeUsage = { analyses: 1, rewrites: 5, voice: 0, monthKey: toLocalDateKey(new Date()).slice(0, 7) };
  await openSettings({ isPremium: false, settings: { freeUsage } });
  const name = 'Free plan, Left this month, Analyses 2 of 3, Rewrites 0 of 5, Voice turns 3 of 3';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('revokes AI consent without a prompt', async () => {
  await openSettings();
  await pressSwitch('settings.ai.title');
  expect(readSettings()).toMatchObject({ aiConsent: false, consentAt: null });
});

test.each([
  ['allow', true],
  ['decline', false],
])('the consent sheet answer %s gives aiConsent %p', async (answer, expected) => {
  await openSettings({ settings: { aiConsent: false } });
  await pressSwitch('settings.ai.title');
  expect(readSettings().aiConsent).toBe(false);
  await pressControl(t(`ai.consent.${answer}`));
  expect(readSettings().aiConsent).toBe(expected);
});

test.each([
  ['settings.language', 'Polski', { language: 'pl' }],
  ['settings.theme.title', 'Dark', { theme: 'dark' }],
])('saves the choice of %s', async (titleKey, optionName, expectedSettings) => {
  await openSettings();
  await pressControl(matchRow(titleKey));
  await pressControl(optionName, 'radio');
  expect(readSettings()).toMatchObject(expectedSettings);
});

test('the privacy page names the AI provider and ML Kit', async () => {
  await openSettings();
  await pressControl(matchRow('privacy.title'));
  expect(screen.getByText(/to Sample AI\./)).toBeVisible();
  expect(screen.getByText(/ML Kit/)).toBeVisible();
});

describe('app lock', () => {
  beforeEach(() => openSettings());

  test('turns on and changes its delay, each after authentication', async () => {
    await pressSwitch('settings.lock.title');
    await pressControl(matchRow('settings.lock.delayTitle'));
    await pressControl(t('settings.lock.delays.immediately'), 'radio');
    expect(services.secureStorage.entries.get('lock')).toBe('immediately');
    expect(services.authentication.prompts).toHaveLength(2);
  });

  test('explains that it needs a passcode', async () => {
    services.authentication.setHasPasscode(false);
    await pressSwitch('settings.lock.title');
    expect(screen.getByText(t('settings.lock.noPasscodeTitle'))).toBeVisible();
    expect(getSwitch('settings.lock.title')).not.toBeChecked();
  });

  test('says that it is paused after the passcode was removed', async () => {
    await pressSwitch('settings.lock.title');
    await act(async () => services.appState.setState('background'));
    services.authentication.setHasPasscode(false);
    await act(async () => services.appState.setState('active'));
    expect(screen.getByText(t('settings.lock.paused'))).toBeVisible();
  });

  test('reports a failed write and stays off', async () => {
    services.secureStorage.failWrites(new Error('Keychain unavailable'));
    await pressSwitch('settings.lock.title');
    expect(screen.getByText(t('common.saveFailed'))).toBeVisible();
    expect(getSwitch('settings.lock.title')).not.toBeChecked();
  });
});

describe('delete all data', () => {
  test('says that screenshots remain, and cancelling deletes nothing', async () => {
    await openSettings();
    await pressControl(t('deletion.title'));
    expect(screen.getByText(t('deletion.photos.title'))).toBeOnTheScreen();
    expect(screen.queryByText(t('deletion.cloud.title'))).toBeNull();
    await pressControl(t('common.cancel'));
    expect(readSettings().isOnboarded).toBe(true);
  });

  test('describes the cloud copy of a code that is no longer in use', async () => {
    services = await createTestServices();
    await services.secureStorage.setItem(
      'syncCredentials',
      JSON.stringify({ previousSecrets: ['c2VjcmV0'] }),
    );
    await openSettings({ services });
    await pressControl(t('deletion.title'));
    expect(screen.getByText(t('deletion.cloud.message'))).toBeOnTheScreen();
  });

  test('shows onboarding after one confirmation', async () => {
    await openSettings();
    await pressControl(t('deletion.title'));
    await pressControl(t('deletion.confirm'));
    expect(await screen.findByText(t('onboarding.welcomeTitle'))).toBeVisible();
  });
});
