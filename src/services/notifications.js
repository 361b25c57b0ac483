import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createUrlSource } from './createUrlSource';

const CHANNEL_ID = 'reminders';
// iOS truncates the date to seconds and throws unless the result is in the future.
const MINIMUM_DELAY_MS = 1000;

async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // From Android 13, `status` is 'denied' before the first request too.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission() {
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
  return granted ? 'granted' : 'denied';
}

/** A `date` in the past only removes the scheduled notification with this `id`. */
async function schedule({ id, date, title, body, channelName, url }) {
  if (date.getTime() - Date.now() <= MINIMUM_DELAY_MS) {
    await Notifications.cancelScheduledNotificationAsync(id);
    return;
  }
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      showBadge: false,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

async function cancel(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function cancelAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function getResponseUrl(response) {
  return response?.notification.request.content.data?.url;
}

export function createNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    schedule,
    cancel,
    cancelAll,
    ...createUrlSource({
      getRetainedUrl: () => getResponseUrl(Notifications.getLastNotificationResponse()),
      clearRetainedUrl: Notifications.clearLastNotificationResponse,
      addListener: (listener) =>
        Notifications.addNotificationResponseReceivedListener((response) =>
          listener(getResponseUrl(response)),
        ),
    }),
  };
}
