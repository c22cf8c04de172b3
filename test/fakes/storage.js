// Android's CursorWindow cannot read a larger row, although the write succeeds.
const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

/** The subset of AsyncStorage that the app uses. */
export default function createFakeStorage({ platform, entries = {} } = {}) {
  const values = new Map(Object.entries(entries));
  const failures = { read: false, write: false };
  let remainingWriteCount = Infinity;

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (failures.read) {
      throw new Error("Failed to read storage file");
    }
    if (platform === "android" && value?.length > ANDROID_ROW_LIMIT) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  function assertWritable() {
    remainingWriteCount -= 1;
    if (failures.write || remainingWriteCount < 0) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
  }

  return {
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      assertWritable();
      values.set(key, value);
    },
    async multiRemove(keys) {
      assertWritable();
      keys.forEach((key) => values.delete(key));
    },

    controls: {
      getEntries: () => Object.fromEntries(values),
      /** Lets writeCount more writes succeed. Infinity removes the limit. */
      failAfterWrites(writeCount) {
        remainingWriteCount = writeCount;
      },
      getFailures: () => ({ ...failures }),
      setFailures: (changes) => Object.assign(failures, changes),
    },
  };
}
