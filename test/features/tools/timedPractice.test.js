import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { openTab, pressControl, renderApp, t } from '../../support/renderApp';
import {
  advanceClock,
  installFakeClock,
  killApp,
  openTool,
  readSessions,
  renderTools,
  setAppState,
  startTool,
} from './support/toolActions';

installFakeClock();

const findRemainingTime = (duration) =>
  screen.findByRole('timer', { name: t('tools.timed.remaining', { duration }) });
const skipSeconds = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

test('time passes while the phone is locked and no timer fires', async () => {
  const services = await startTool('timed');
  await setAppState(services, 'background');
  skipSeconds(240);
  await setAppState(services, 'active');
  expect(await findRemainingTime('1 min')).toBeOnTheScreen();
  expect(screen.getByText(t('tools.timed.practices.grounding.prompts.4'))).toBeOnTheScreen();
});

test('a pause cancels the notification and resuming postpones it', async () => {
  const { notifications } = await startTool('timed');
  const [{ date: initialDate }] = notifications.scheduled;
  await pressControl(t('tools.run.pause'));
  expect(notifications.scheduled).toEqual([]);
  await advanceClock(30);
  await pressControl(t('tools.run.resume'));
  expect(notifications.scheduled).toMatchObject([
    { url: 'evensay://timed', date: new Date(initialDate.getTime() + 30_000) },
  ]);
});

test('a run continues after process death', async () => {
  const services = await startTool('timed');
  await killApp(services);
  skipSeconds(119);
  services.notifications.setInitialUrl('evensay://timed');
  await renderApp({ services });
  expect(await screen.findByText(t('tools.timed.practices.grounding.prompts.2'))).toBeOnTheScreen();
});

test('its notification opens the saved result from a cold start', async () => {
  const services = await startTool('timed');
  await killApp(services);
  skipSeconds(900);
  services.notifications.setInitialUrl('evensay://timed');
  await renderApp({ services });
  await screen.findByText(t('tools.run.saved', { duration: '5 min' }));
  expect(readSessions(services)).toMatchObject([{ kind: 'timed', durationSec: 300 }]);
});

test('a run that ends while another tab is open is saved', async () => {
  const services = await startTool('timed');
  await pressControl(t('common.close'));
  await openTab('settings');
  await advanceClock(299);
  expect(readSessions(services)).toEqual([]);
  await advanceClock(1);
  expect(readSessions(services)).toMatchObject([{ durationSec: 300 }]);
});

test('a run that ends in the background with its screen closed is saved on return', async () => {
  const services = await startTool('timed');
  await pressControl(t('common.close'));
  await setAppState(services, 'background');
  skipSeconds(400);
  await setAppState(services, 'active');
  expect(readSessions(services)).toMatchObject([{ durationSec: 300 }]);
});

test('a run that ended after process death is saved at the next launch', async () => {
  const services = await startTool('timed');
  await killApp(services);
  skipSeconds(400);
  await renderApp({ services });
  expect(readSessions(services)).toMatchObject([{ durationSec: 300 }]);
});

test('a run that ended hours ago no longer asks for a rating', async () => {
  const services = await startTool('timed');
  await killApp(services);
  skipSeconds(7200);
  await renderTools({ services });
  expect(screen.queryByText(t('tools.timed.ended'))).toBeNull();
  await openTool('timed');
  expect(screen.getByRole('button', { name: t('tools.start') })).toBeOnTheScreen();
});

test('a stopped run is saved with its real duration', async () => {
  const services = await startTool('timed');
  await advanceClock(42);
  await pressControl(t('tools.run.pause'));
  await pressControl(t('tools.finish'));
  expect(readSessions(services)).toMatchObject([
    { durationSec: 42, intensityBefore: null, intensityAfter: null },
  ]);
});

test('it runs without the notification permission, and says so', async () => {
  const services = await createTestServices();
  services.notifications.setPermissionResponse('denied');
  await startTool('timed', { services });
  expect(await screen.findByText(t('tools.timed.remindersDenied'))).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});
