import { createSampleRealityTest, createSampleSessions } from '../../../dev/samples/sessions';
import { getReminderDate } from '../../../src/core/reminders/reviewDates';
import { loadStrings } from '../../../src/locales';
import { createTestServices } from '../../support/createTestServices';
import { loadTestCore } from '../../support/loadTestCore';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function createScheduledTest() {
  const { core, services } = await loadTestCore();
  const session = await core.records.save('sessions', createSampleRealityTest(3));
  await flushPromises();
  return { core, notifications: services.notifications, session };
}

test('a saved reality test gets a reminder without its content', async () => {
  const { notifications, session } = await createScheduledTest();
  const { title, review, channelName } = loadStrings('en').reminders;
  expect(notifications.scheduled).toEqual([
    {
      id: `review-${session.id}`,
      date: getReminderDate(session.reviewDate),
      url: `evensay://review/${session.id}`,
      title,
      body: review,
      channelName,
    },
  ]);
});

test('a new review date moves the reminder', async () => {
  const { core, notifications, session } = await createScheduledTest();
  const { reviewDate } = createSampleRealityTest(9);
  await core.records.update('sessions', session.id, { reviewDate });
  await flushPromises();
  expect(notifications.scheduled.map(({ date }) => date)).toEqual([getReminderDate(reviewDate)]);
});

test.each([
  ['a deletion', (records, id) => records.remove('sessions', id)],
  ['a review', (records, id) => records.update('sessions', id, { state: 'reviewed' })],
  ['a past date', (records, id) => records.update('sessions', id, { reviewDate: '2020-01-01' })],
])('%s cancels the reminder', async (_name, changeSession) => {
  const { core, notifications, session } = await createScheduledTest();
  await changeSession(core.records, session.id);
  await flushPromises();
  expect(notifications.scheduled).toEqual([]);
});

test('a synced reality test gets a reminder, and other sessions get none', async () => {
  const { core, services } = await loadTestCore();
  const sessions = [createSampleRealityTest(2), ...createSampleSessions(7)];
  const updatedAt = new Date().toISOString();
  const remoteRecords = sessions.map((session, index) => ({ ...session, id: `remote${index}`, updatedAt }));
  await core.records.replication.applyRemote('sessions', remoteRecords);
  await flushPromises();
  expect(services.notifications.scheduled.map(({ id }) => id)).toEqual(['review-remote0']);
});

test('a change of language rewrites every scheduled text', async () => {
  const { core, notifications } = await createScheduledTest();
  await core.reminders.setTimedEnd(new Date(Date.now() + 60_000));
  core.settings.update({ language: 'de' });
  core.i18n.addResourceBundle('de', 'translation', { reminders: { title: 'Titel' } }, true, true);
  await flushPromises();
  expect(notifications.scheduled.map(({ title }) => title)).toEqual(['Titel', 'Titel']);
});

test('a failed notification does not block the next one', async () => {
  const services = await createTestServices();
  jest.spyOn(services.notifications, 'schedule').mockRejectedValueOnce(new Error('Not allowed'));
  const { core } = await loadTestCore({ services });
  const [, session] = await core.records.saveMany('sessions', [
    createSampleRealityTest(1),
    createSampleRealityTest(2),
  ]);
  await flushPromises();
  expect(services.notifications.scheduled.map(({ id }) => id)).toEqual([`review-${session.id}`]);
});

test('the launch reads no session', async () => {
  const services = await createTestServices({ records: { sessions: [createSampleRealityTest(3)] } });
  const readSpies = [jest.spyOn(services.storage, 'getItem'), jest.spyOn(services.storage, 'multiGet')];
  await loadTestCore({ services });
  await flushPromises();
  const readKeys = readSpies.flatMap((spy) => spy.mock.calls.flat(2));
  expect(readKeys).toContain('settings');
  expect(readKeys.filter((key) => key.includes('sessions'))).toEqual([]);
});
