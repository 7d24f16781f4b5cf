import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import { largeValueStorage } from './largeValueStorage';
import { decodeRecord, encodeRecord, KEY_PREFIX } from './recordFormat';

/** Stores versioned JSON records. Writes are validated too, so that every write can be read back. */
class RecordStore {
  #storage;
  #updateMutex = new Mutex();

  constructor(storage) {
    this.#storage = storage;
  }

  /** Returns null for a missing record, and throws UnreadableRecordError for an invalid one. */
  async read(key, schema) {
    const text = await this.#storage.getItem(KEY_PREFIX + key);
    return text == null ? null : decodeRecord(key, text, schema);
  }

  write(key, schema, data) {
    return this.writeMany(schema, [[key, data]]);
  }

  async writeMany(schema, entries) {
    // AsyncStorage.multiSet throws on an empty array.
    if (entries.length === 0) return;
    await this.#storage.multiSet(
      entries.map(([key, data]) => [KEY_PREFIX + key, encodeRecord(schema.parse(data))]),
    );
  }

  /** Stores and returns `getNextData(currentData)`. An unreadable record throws and is not written. */
  update(key, schema, getNextData) {
    return this.#updateMutex.runExclusive(async () => {
      const data = schema.parse(getNextData(await this.read(key, schema)));
      await this.write(key, schema, data);
      return data;
    });
  }

  remove(key) {
    return this.#storage.removeItem(KEY_PREFIX + key);
  }

  async listKeys(prefix) {
    const storageKeys = await this.#storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(KEY_PREFIX + prefix))
      .map((storageKey) => storageKey.slice(KEY_PREFIX.length));
  }

  /** Copies an unreadable record's text to a `quarantine:` key, after which `key` may be replaced. */
  async copyToQuarantine(key) {
    const text = await this.#storage.getItem(KEY_PREFIX + key);
    if (text == null) return;
    await this.#storage.multiSet([[`${KEY_PREFIX}quarantine:${Date.now()}:${key}`, text]]);
  }
}

export const recordStore = new RecordStore(AsyncStorage);
export const largeRecordStore = new RecordStore(largeValueStorage);

export async function moveToQuarantine(key) {
  for (const store of [recordStore, largeRecordStore]) {
    await store.copyToQuarantine(key);
    await store.remove(key);
  }
}
