import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStore} from '../KeyValueStore';

/** The SQLite of older Android versions allows 999 parameters in a statement. */
const MAX_BATCH_LENGTH = 900;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({length: Math.ceil(keys.length / MAX_BATCH_LENGTH)}, (_, index) =>
    keys.slice(index * MAX_BATCH_LENGTH, (index + 1) * MAX_BATCH_LENGTH),
  );
}

export class NativeKeyValueStore implements KeyValueStore {
  private readonly storage = createAsyncStorage('speakbound');

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.storage.setItem(key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  getAllKeys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const results = await Promise.all(
      splitIntoBatches(keys).map(batch => this.storage.getMany(batch)),
    );
    return Object.assign({}, ...results);
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.storage.setMany(entries);
  }

  async removeMany(keys: string[]): Promise<void> {
    await Promise.all(splitIntoBatches(keys).map(batch => this.storage.removeMany(batch)));
  }
}
