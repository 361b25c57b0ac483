import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSyncCode } from '../../../src/core/sync/syncCode';
import { createRewrite, loadFirstDevice } from '../../core/sync/support/loadDevice';
import { stubSyncServer } from '../../core/sync/support/stubSyncServer';
import { createDeferred } from '../../support/createDeferred';
import { enterText, openTab, pressControl, renderApp, t } from '../../support/renderApp';

let server;
beforeEach(() => {
  server = stubSyncServer();
});

const pressRow = (titleKey) => pressControl(new RegExp(`^${t(titleKey)}`));
const findText = (key) => screen.findByText(t(key));
const readGroup = (services) =>
  JSON.parse(services.secureStorage.entries.get('syncCredentials') ?? '{}').group;

async function openSyncScreen(options) {
  const { services } = await renderApp(options);
  await openTab('settings');
  await pressRow('sync.title');
  await findText('sync.retention');
  return services;
}

async function createSyncedDevice() {
  const device = await loadFirstDevice({ records: { rewrites: [createRewrite('Text', { id: 'a' })] } });
  await device.core.close();
  return device;
}

async function openSyncedScreen() {
  const device = await createSyncedDevice();
  await openSyncScreen({ services: device.services });
  await findText('sync.devices.current');
  await findText('sync.status.upToDate');
  return device;
}

async function submitCode(text) {
  await pressControl(t('sync.join.title'));
  await enterText(t('sync.join.label'), text);
  await pressControl(t('sync.join.submit'));
}

test('starting authenticates once for a double tap, and shows a code that can be copied', async () => {
  const services = await openSyncScreen();
  const startButton = screen.getByRole('button', { name: t('sync.setup.start') });
  await act(async () => [startButton, startButton].forEach((button) => fireEvent.press(button)));
  await findText('sync.code.recovery');
  await pressControl(t('common.copy'));
  expect(services.authentication.prompts).toHaveLength(1);
  expect(services.clipboard.text.replaceAll('-', '')).toBe(readGroup(services).code);
});

test.each(['cancelled', 'failed'])('%s authentication starts nothing', async (result) => {
  const services = await openSyncScreen();
  services.authentication.setNextResult(result);
  await pressControl(t('sync.setup.start'));
  await waitFor(() => expect(screen.getByRole('button', { name: t('sync.setup.start') })).not.toBeBusy());
  expect([readGroup(services), server.requests]).toEqual([undefined, []]);
});

test('a phone without a passcode is warned before it gets a code', async () => {
  const services = await openSyncScreen();
  services.authentication.setHasPasscode(false);
  await pressControl(t('sync.setup.start'));
  await findText('sync.authentication.noPasscodeMessage');
  expect(readGroup(services)).toBeUndefined();
  await pressControl(t('common.continue'));
  expect(await findText('sync.code.recovery')).toBeOnTheScreen();
});

test('starting without premium leaves the screen for the paywall', async () => {
  const services = await openSyncScreen({ isPremium: false });
  await pressControl(t('sync.setup.start'));
  await waitFor(() => expect(screen.queryByText(t('sync.retention'))).toBeNull());
  expect([readGroup(services), services.authentication.prompts]).toEqual([undefined, []]);
});

test('a typo is caught without a request', async () => {
  await openSyncScreen();
  await submitCode('A'.repeat(32));
  expect(await findText('sync.errors.invalid_checksum')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('an unknown code is explained and stays in the field', async () => {
  const code = createSyncCode();
  await openSyncScreen();
  await submitCode(code);
  await findText('sync.errors.sync_group_not_found');
  expect(screen.getByDisplayValue(code)).toBeOnTheScreen();
});

test('entering a code requires authentication', async () => {
  const { code } = await createSyncedDevice();
  const services = await openSyncScreen();
  services.authentication.setNextResult('failed');
  await submitCode(code);
  await findText('sync.authentication.failed');
  expect(readGroup(services)).toBeUndefined();
});

test('showing the code requires authentication, and leaving the app hides it', async () => {
  const { services } = await openSyncedScreen();
  await pressRow('sync.code.show');
  await findText('sync.code.recovery');
  expect(services.authentication.prompts).toHaveLength(1);
  await act(async () => services.appState.setState('background'));
  expect(screen.queryByTestId('syncCode', { includeHiddenElements: true })).toBeNull();
});

test('a reset authenticates, shows a new code and deletes the old group', async () => {
  const { services, code, secret } = await openSyncedScreen();
  await pressRow('sync.reset.title');
  await pressControl(t('sync.reset.confirm'));
  await findText('sync.code.recovery');
  await waitFor(() => expect(server.listRecords(readGroup(services).secret)).toHaveLength(1));
  expect(services.authentication.prompts).toHaveLength(1);
  expect(readGroup(services).code).not.toBe(code);
  expect(server.deletedSecrets).toEqual(new Set([secret]));
});

test('a reset does not show the new code when the user has left the app meanwhile', async () => {
  const { services, code } = await openSyncedScreen();
  const pullResponse = createDeferred();
  server.requests.length = 0;
  server.interceptRequest = () => pullResponse.promise;
  await pressRow('sync.reset.title');
  await pressControl(t('sync.reset.confirm'));
  await waitFor(() => expect(server.requests).not.toEqual([]));
  await act(async () => services.appState.setState('background'));
  await act(async () => pullResponse.resolve());
  await waitFor(() => expect(server.deletedSecrets.size).toBe(1));
  expect(readGroup(services).code).not.toBe(code);
  expect(screen.queryByTestId('syncCode', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['keep', 'sync.setup.offTitle', 1],
  ['delete', 'sync.setup.title', 0],
])('turning off with "%s" shows %s and leaves %i groups', async (choice, titleKey, groupCount) => {
  await openSyncedScreen();
  await pressControl(t('sync.turnOff.switch'), 'switch');
  await pressControl(t(`sync.turnOff.${choice}`));
  await findText(titleKey);
  await waitFor(() => expect(server.groups.size).toBe(groupCount));
});

test('the Settings row shows the devices and the last sync', async () => {
  await renderApp({ services: (await createSyncedDevice()).services });
  await openTab('settings');
  expect(await screen.findByText('Encrypted · 1 device · just now')).toBeOnTheScreen();
});

test('the stop notice returns after a restart, and deletes local data after a confirmation', async () => {
  const { services, secret } = await createSyncedDevice();
  server.handleRequest({ method: 'delete', secret });
  await renderApp({ services });
  await findText('sync.stopped.sync_group_deleted');
  await pressControl(t('common.close'));
  screen.unmount();

  await renderApp({ services });
  await pressControl(t('sync.stopped.delete'));
  expect(services.storage.entries.has('record:rewrites:a')).toBe(true);
  await pressControl(t('common.delete'));
  await findText('onboarding.welcomeTitle');
  expect(services.storage.entries.has('record:rewrites:a')).toBe(false);
});
