import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored data. Pass it to `createMemoryStorage` to restart from this exact moment. */
  readonly values: Map<string, string>;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  /** Called after each key is set or removed, which is where a process can be killed. */
  onKeyWritten?: (key: string) => void;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(entries);

  function assertReadable(): void {
    if (storage.shouldFailReads) throw new Error('Storage read failed');
  }

  /** Like AsyncStorage on iOS, it is not atomic across keys. */
  async function writeKeys(changes: readonly (readonly [string, string | null])[]): Promise<void> {
    for (const [key, value] of changes) {
      if (storage.shouldFailWrites) throw new Error('Storage write failed');
      if (value === null) values.delete(key);
      else values.set(key, value);
      storage.onKeyWritten?.(key);
    }
  }

  const storage: MemoryStorage = {
    values,
    shouldFailReads: false,
    shouldFailWrites: false,

    async getItem(key) {
      assertReadable();
      return values.get(key) ?? null;
    },
    async getAllKeys() {
      assertReadable();
      return [...values.keys()];
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    setItem: (key, value) => writeKeys([[key, value]]),
    multiSet(pairs) {
      if (pairs.length === 0) throw new Error('multiSet requires at least one pair');
      return writeKeys(pairs);
    },
    multiRemove: (keys) => writeKeys(keys.map((key) => [key, null])),
  };
  return storage;
}
