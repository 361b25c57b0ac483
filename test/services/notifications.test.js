import * as Notifications from 'expo-notifications';

import { createNotifications } from '../../src/services/notifications';
import { setPlatform } from './support/utilities';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = Date.parse('2027-03-01T10:00:00Z');
const url = 'evensay://review/1';
const REMINDER = {
  id: '1',
  date: new Date(NOW + 60_000),
  title: 'Evensay',
  body: 'Reminder',
  channelName: 'Reminders',
  url,
};
const RESPONSE = { notification: { request: { content: { data: { url } } } } };
let notifications;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.resetAllMocks();
  setPlatform('android');
  notifications = createNotifications();
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('a dismissed permission prompt is denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
  expect(await notifications.requestPermission()).toBe('denied');
});

test('notifications show in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('schedules under the given id on a private channel', async () => {
  await notifications.schedule(REMINDER);

  const [channelId, channel] = Notifications.setNotificationChannelAsync.mock.calls[0];
  expect(channel).toMatchObject({ name: 'Reminders', lockscreenVisibility: 2 });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '1',
    content: { title: 'Evensay', body: 'Reminder', sound: true, data: { url } },
    trigger: { type: 'date', date: REMINDER.date, channelId },
  });
});

test.each([-60_000, 500])(
  'a date %d ms from now only removes the scheduled notification',
  async (offsetMs) => {
    await notifications.schedule({ ...REMINDER, date: new Date(NOW + offsetMs) });

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('1');
  },
);

test('cancel removes the scheduled and the delivered notification', async () => {
  await notifications.cancel('1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('1');
});

test('cancelAll removes scheduled and delivered notifications', async () => {
  await notifications.cancelAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('getInitialUrl consumes the response that launched the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  expect(await notifications.getInitialUrl()).toBe(url);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap delivers the URL', () => {
  const listener = jest.fn();
  notifications.subscribe(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);
  expect(listener.mock.calls).toEqual([[url]]);
});
