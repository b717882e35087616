import type {AsyncStorage} from '@tanstack/react-query-persist-client';
import {v5} from 'uuid';

import type {Services} from '../services/ServicesContext';
import {readRows} from '../store/storageRows';

/** At up to three bytes a character, a row of this length stays under Android's 2 MB limit. */
const MAX_ROW_LENGTH = 500_000;
const FILE_MARKER = 'file';

/** Stores each query as a row, or as a file if it is too long, as a large catalogue is. */
export function createQueryStorage(
  {keyValueStore, fileStore}: Pick<Services, 'keyValueStore' | 'fileStore'>,
  prefix: string,
): AsyncStorage {
  const getFilePath = (key: string) => `${prefix}${v5(key, v5.URL)}.json`;
  return {
    async getItem(key) {
      const value = await keyValueStore.getItem(key);
      return value === FILE_MARKER ? fileStore.readText(getFilePath(key)) : value;
    },
    async setItem(key, value) {
      const isTooLong = value.length > MAX_ROW_LENGTH;
      if (isTooLong) {
        await fileStore.writeText(getFilePath(key), value);
      }
      await keyValueStore.setItem(key, isTooLong ? FILE_MARKER : value);
    },
    async removeItem(key) {
      await keyValueStore.removeItem(key);
      await fileStore.deleteFile(getFilePath(key));
    },
    async entries() {
      return (await readRows(keyValueStore, prefix)).filter(([, value]) => value !== FILE_MARKER);
    },
  };
}
