const SECURE_KEY_PATTERN = /^[\w.-]+$/;
const SECURE_VALUE_MAX_LENGTH = 2048;

/**
 * @param {object} [options]
 * @param {[string, string][]} [options.initialEntries]
 * @param {{save(entries: [string, string][]): Promise<void>, remove(keys: string[]): Promise<void>}} [options.persistence]
 *   Receives every write, for storage that must survive a page reload.
 */
export function createFakeStorage({ initialEntries = [], persistence } = {}) {
  const entries = new Map(initialEntries);
  let readError = null;
  let writeError = null;

  async function multiGet(keys) {
    if (readError) throw readError;
    return keys.map((key) => [key, entries.get(key) ?? null]);
  }

  async function multiSet(newEntries) {
    if (writeError) throw writeError;
    const invalidEntry = newEntries.find(([, value]) => typeof value !== 'string');
    if (invalidEntry) throw new TypeError(`The value of key "${invalidEntry[0]}" must be a string.`);
    newEntries.forEach(([key, value]) => entries.set(key, value));
    await persistence?.save(newEntries);
  }

  return {
    entries,
    multiGet,
    multiSet,
    async getItem(key) {
      const [[, value]] = await multiGet([key]);
      return value;
    },
    setItem: (key, value) => multiSet([[key, value]]),
    async multiRemove(keys) {
      if (writeError) throw writeError;
      keys.forEach((key) => entries.delete(key));
      await persistence?.remove(keys);
    },
    async getAllKeys() {
      if (readError) throw readError;
      return [...entries.keys()];
    },
    /** @param {Error | null} error */
    failReads(error) {
      readError = error;
    },
    /** @param {Error | null} error */
    failWrites(error) {
      writeError = error;
    },
  };
}

/** Takes the options of `createFakeStorage`, and enforces SecureStore's key and size limits. */
export function createFakeSecureStorage(options) {
  const { entries, getItem, setItem, multiRemove, failReads, failWrites } = createFakeStorage(options);
  return {
    entries,
    getItem,
    failReads,
    failWrites,
    async setItem(key, value) {
      if (!SECURE_KEY_PATTERN.test(key)) throw new Error(`Key "${key}" must match ${SECURE_KEY_PATTERN}.`);
      if (value.length > SECURE_VALUE_MAX_LENGTH) {
        throw new Error(`The value of key "${key}" exceeds ${SECURE_VALUE_MAX_LENGTH} characters.`);
      }
      await setItem(key, value);
    },
    removeItem: (key) => multiRemove([key]),
  };
}

export function createFakeFileCache() {
  const fileCache = {
    clearCount: 0,
    async clear() {
      fileCache.clearCount += 1;
    },
  };
  return fileCache;
}
