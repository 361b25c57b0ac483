import { createEmitter } from '../../src/core/utilities/createEmitter';

export function createFakeNotifications() {
  const { subscribe, emit } = createEmitter();
  const notifications = {
    scheduled: [],
    permission: 'undetermined',
    /** The user's answer to the permission dialog, which shows only while undetermined. */
    permissionResponse: 'granted',
    initialUrl: null,
    subscribe,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.permissionResponse;
      }
      return notifications.permission;
    },
    async schedule(notification) {
      removeScheduled(notification.id);
      notifications.scheduled.push(notification);
    },
    cancel: async (id) => removeScheduled(id),
    async cancelAll() {
      notifications.scheduled = [];
    },
    async getInitialUrl() {
      const url = notifications.initialUrl;
      notifications.initialUrl = null;
      return url;
    },
    setPermission(permission) {
      notifications.permission = permission;
    },
    setPermissionResponse(response) {
      notifications.permissionResponse = response;
    },
    setInitialUrl(url) {
      notifications.initialUrl = url;
    },
    /** Delivers the scheduled notification `id` and simulates a tap on it. */
    tap(id) {
      const notification = notifications.scheduled.find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`No notification with id "${id}" is scheduled.`);
      removeScheduled(id);
      emit(notification.url);
    },
  };

  function removeScheduled(id) {
    notifications.scheduled = notifications.scheduled.filter((notification) => notification.id !== id);
  }

  return notifications;
}
