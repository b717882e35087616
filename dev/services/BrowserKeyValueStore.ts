import {createStore, del, delMany, get, getMany, keys, set, setMany} from 'idb-keyval';

import type {KeyValueStore} from '../../src/services/KeyValueStore';

export class BrowserKeyValueStore implements KeyValueStore {
  private readonly store = createStore('speakbound', 'values');

  async getItem(key: string): Promise<string | null> {
    return (await get<string>(key, this.store)) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return set(key, value, this.store);
  }

  removeItem(key: string): Promise<void> {
    return del(key, this.store);
  }

  getAllKeys(): Promise<string[]> {
    return keys<string>(this.store);
  }

  async getMany(requestedKeys: string[]): Promise<Record<string, string | null>> {
    const values = await getMany<string>(requestedKeys, this.store);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return setMany(Object.entries(entries), this.store);
  }

  removeMany(removedKeys: string[]): Promise<void> {
    return delMany(removedKeys, this.store);
  }
}
