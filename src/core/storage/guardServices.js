import { SECURE_KEYS } from './secureKeys';

function assertSecureKey(key) {
  if (!Object.values(SECURE_KEYS).includes(key)) {
    throw new Error(`SecureStore key "${key}" is not declared in SECURE_KEYS`);
  }
}

/**
 * Wraps every service method that leaves data on the device. After `close`, which waits for the writes
 * in progress, further writes are discarded, so that a late response cannot undo "Delete all data".
 */
export function guardServices(services) {
  const activeWrites = new Set();
  let isClosed = false;

  const guardWrite =
    (service, methodName) =>
    async (...parameters) => {
      if (isClosed) return;
      const write = service[methodName](...parameters);
      activeWrites.add(write);
      try {
        await write;
      } finally {
        activeWrites.delete(write);
      }
    };

  const { storage, secureStorage, notifications } = services;
  const setSecureItem = guardWrite(secureStorage, 'setItem');

  return {
    services: {
      ...services,
      storage: {
        getItem: (key) => storage.getItem(key),
        multiGet: (keys) => storage.multiGet(keys),
        getAllKeys: () => storage.getAllKeys(),
        setItem: guardWrite(storage, 'setItem'),
        multiSet: guardWrite(storage, 'multiSet'),
        multiRemove: guardWrite(storage, 'multiRemove'),
      },
      secureStorage: {
        getItem: (key) => secureStorage.getItem(key),
        removeItem: guardWrite(secureStorage, 'removeItem'),
        async setItem(key, value) {
          assertSecureKey(key);
          await setSecureItem(key, value);
        },
      },
      notifications: { ...notifications, schedule: guardWrite(notifications, 'schedule') },
    },

    async close() {
      isClosed = true;
      await Promise.allSettled([...activeWrites]);
    },
  };
}
