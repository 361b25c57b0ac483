import { act, screen } from '@testing-library/react-native';
import { createSampleRealityTest } from '../../../dev/samples/sessions';
import { createDeferred } from '../../support/createDeferred';
import { createTestServices } from '../../support/createTestServices';
import { receiveRemoteRecords } from '../../support/receiveRemoteRecords';
import { enterText, pressControl, renderApp, t } from '../../support/renderApp';
import {
  advanceClock,
  installFakeClock,
  NOW,
  pressRow,
  readSessions,
  renderTools,
  startTool,
} from './support/toolActions';

installFakeClock();

const createOptions = (dayOffset, options) => ({
  records: { sessions: [{ ...createSampleRealityTest(dayOffset, NOW), id: 'test1' }] },
  ...options,
});

async function fillForm() {
  await enterText(t('tools.realityTest.belief'), 'Nobody cares');
  await enterText(t('tools.realityTest.prediction'), 'Nobody will call');
}

test('a chosen date is saved and gets a reminder', async () => {
  const services = await startTool('reality_test');
  await fillForm();
  await pressRow(`^${t('tools.realityTest.reviewDate')},`);
  await act(async () => services.datePicker.selectDate(new Date(2027, 1, 2, 23, 30)));
  await pressControl(t('common.save'));
  expect(readSessions(services)).toMatchObject([{ state: 'active', reviewDate: '2027-02-02' }]);
  expect(services.notifications).toMatchObject({
    permission: 'granted',
    scheduled: [{ date: new Date(2027, 1, 2, 9) }],
  });
});

test('both texts are required', async () => {
  const services = await startTool('reality_test');
  await pressControl(t('common.save'));
  expect(screen.getAllByText(t('tools.required'))).toHaveLength(2);
  expect(readSessions(services)).toEqual([]);
});

test('a denied permission is explained, and the test is saved', async () => {
  const services = await createTestServices();
  services.notifications.setPermissionResponse('denied');
  await startTool('reality_test', { services });
  await fillForm();
  await pressControl(t('common.save'));
  expect(await screen.findByText(t('tools.realityTest.remindersDenied'))).toBeOnTheScreen();
  expect(readSessions(services)).toHaveLength(1);
});

test('a review becomes pending when midnight passes on the Tools tab', async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 23, 59));
  await renderTools(createOptions(1));
  await screen.findByText(t('tools.home.open'));
  expect(screen.queryByText(t('tools.home.pending'))).toBeNull();
  await advanceClock(60);
  expect(screen.getByText(t('tools.home.pending'))).toBeOnTheScreen();
});

test('a reminder opens the review from a cold start, which is free and final', async () => {
  const services = await createTestServices(createOptions(0, { isPremium: false }));
  services.notifications.setInitialUrl('evensay://review/test1');
  await renderApp({ services });
  await pressControl(t('tools.realityTest.results.no'), 'radio');
  await enterText(t('tools.realityTest.outcome'), 'Two friends called');
  await pressControl(t('common.save'));
  expect(readSessions(services)).toMatchObject([
    { state: 'reviewed', outcome: 'Two friends called', payload: { result: 'no' } },
  ]);
  await screen.findByText('Two friends called');
  expect(screen.queryByRole('button', { name: t('tools.edit') })).toBeNull();
});

test('a review needs a result', async () => {
  await renderTools(createOptions(0));
  await pressRow(t('tools.states.pending'));
  await pressControl(t('common.save'));
  expect(screen.getByText(t('tools.realityTest.resultRequired'))).toBeOnTheScreen();
});

test('a pending review can be postponed', async () => {
  const services = await renderTools(createOptions(-2));
  await pressRow(t('tools.states.pending'));
  await pressControl(t('tools.edit'));
  await pressControl(t('tools.realityTest.tomorrow'), 'radio');
  await pressControl(t('common.save'));
  expect(readSessions(services)).toMatchObject([{ id: 'test1', state: 'active', reviewDate: '2027-01-12' }]);
});

test('an edit of a stored test is saved on closing', async () => {
  const services = await renderTools(createOptions(3));
  await pressRow('Review on');
  await pressControl(t('tools.edit'));
  await enterText(t('tools.realityTest.belief'), 'Nobody cares');
  await pressControl(t('common.close'));
  await advanceClock(1);
  expect(readSessions(services)).toMatchObject([{ payload: { belief: 'Nobody cares' } }]);
});

test('deleting a test removes its reminder and its drafts', async () => {
  const services = await renderTools(createOptions(3));
  await pressRow('Review on');
  await pressControl(t('tools.realityTest.review'));
  await enterText(t('tools.realityTest.outcome'), 'Private words');
  await pressControl(t('common.close'));
  await advanceClock(1);
  expect(services.storage.entries.get('drafts')).toContain('Private words');
  expect(services.notifications.scheduled).toHaveLength(1);

  await pressControl(t('common.delete'));
  await screen.findByText(t('tools.session.deleteTitle'));
  await pressControl(t('common.delete'));
  await advanceClock(1);
  expect(services.notifications.scheduled).toEqual([]);
  expect(services.storage.entries.get('drafts')).not.toContain('Private words');
});

test('the reminder of a missing test says that it is gone', async () => {
  const services = await createTestServices();
  services.notifications.setInitialUrl('evensay://review/unknown');
  await renderApp({ services });
  expect(await screen.findByText(t('common.missingTitle'))).toBeOnTheScreen();
});

test('an open edit does not replace a review from another device', async () => {
  const services = await renderTools(createOptions(3));
  await pressRow('Review on');
  await pressControl(t('tools.edit'));
  await enterText(t('tools.realityTest.belief'), 'Nobody cares');
  const [session] = readSessions(services);
  // A slow read delays the removal of the obsolete draft until the form has closed.
  const { multiGet } = services.storage;
  const barrier = createDeferred();
  services.storage.multiGet = jest
    .fn((keys) => barrier.promise.then(() => multiGet(keys)))
    .mockImplementationOnce(multiGet);
  await receiveRemoteRecords('sessions', [{ ...session, state: 'reviewed', outcome: 'Two friends called' }]);
  await act(async () => barrier.resolve());
  expect(readSessions(services)).toMatchObject([{ state: 'reviewed', outcome: 'Two friends called' }]);
});

test('closing the form during its save stays on the Tools tab', async () => {
  const services = await startTool('reality_test');
  await fillForm();
  const { multiSet } = services.storage;
  const barrier = createDeferred();
  services.storage.multiSet = (entries) => barrier.promise.then(() => multiSet(entries));
  await pressControl(t('common.save'));
  await pressControl(t('common.close'));
  await act(async () => barrier.resolve());
  await advanceClock(1);
  expect(screen.getByRole('tab', { name: t('tabs.tools') })).toBeOnTheScreen();
});
