import { act, screen } from '@testing-library/react-native';
import { createSampleRealityTest, createSampleSessions } from '../../../dev/samples/sessions';
import { TOOL_KINDS } from '../../../src/components/toolKinds';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, t } from '../../support/renderApp';
import { advanceClock, installFakeClock, NOW, renderTools, startTool } from './support/toolActions';

installFakeClock();

const sessions = createSampleSessions(600, NOW);

/** Blocks reads of the summary partitions before `month`, and returns the function that unblocks them. */
function blockPartitionsBefore(storage, month) {
  const { multiGet } = storage;
  let unblock;
  const barrier = new Promise((resolve) => {
    unblock = resolve;
  });
  const isBlocked = (key) => key.startsWith('index:sessions:') && key < `index:sessions:${month}`;
  storage.multiGet = (keys) => (keys.some(isBlocked) ? barrier.then(() => multiGet(keys)) : multiGet(keys));
  return unblock;
}

test.each(Object.keys(TOOL_KINDS))('%s starts only after a purchase', async (kind) => {
  await startTool(kind, { isPremium: false });
  expect(screen.queryByRole('button', { name: t('tools.start') })).toBeNull();
  await pressControl(t('paywall.startTrial'));
  await advanceClock(1);
  const runningControls = ['tools.run.pause', 'common.next', 'common.save', 'tools.finish'].map((key) =>
    t(key),
  );
  expect(
    await screen.findByRole('button', { name: new RegExp(`^(${runningControls.join('|')})$`) }),
  ).toBeOnTheScreen();
});

test('recent sessions show before older months, and an old review follows', async () => {
  const services = await createTestServices({
    records: { sessions: [...sessions, createSampleRealityTest(-700, NOW)] },
  });
  const unblock = blockPartitionsBefore(services.storage, '2026-11');
  await renderTools({ services });
  await screen.findByText(t('tools.home.recent'));
  expect(screen.queryByText(t('tools.home.pending'))).toBeNull();
  await act(async () => unblock());
  expect(await screen.findByText(t('tools.home.pending'))).toBeOnTheScreen();
});

test('Progress shows a month from its partitions alone, and a year only when complete', async () => {
  const services = await createTestServices({ records: { sessions } });
  const unblock = blockPartitionsBefore(services.storage, '2026-11');
  await renderTools({ services });
  await pressControl(t('tools.progress.title'));
  expect(await screen.findByLabelText('22 sessions')).toBeOnTheScreen();
  await pressControl(t('tools.progress.periods.year'), 'radio');
  expect(screen.queryByLabelText(/^\d+ sessions$/)).toBeNull();
  await act(async () => unblock());
  expect(await screen.findByLabelText('247 sessions')).toBeOnTheScreen();
});

test('the intensity chart’s text names a missing rating', async () => {
  const [session] = sessions;
  await renderTools({ records: { sessions: [{ ...session, intensityAfter: null }] } });
  await pressControl(t('tools.progress.title'));
  expect(await screen.findByRole('img', { name: /before 55, after Not rated/ })).toBeOnTheScreen();
});

test('a failed read leaves the tools usable and can be repeated', async () => {
  const services = await createTestServices({ records: { sessions: sessions.slice(0, 3) } });
  jest.spyOn(services.storage, 'multiGet').mockImplementation(async (keys) => {
    if (keys.some((key) => key.includes('sessions'))) throw new Error('Read failed');
    return keys.map((key) => [key, services.storage.entries.get(key) ?? null]);
  });
  await renderTools({ services });
  await screen.findByText(t('common.loadFailedTitle'));
  expect(screen.getByText(t('tools.kinds.breathing'))).toBeOnTheScreen();
  services.storage.multiGet.mockRestore();
  await pressControl(t('common.retry'));
  expect(await screen.findByText(t('tools.home.recent'))).toBeOnTheScreen();
});
