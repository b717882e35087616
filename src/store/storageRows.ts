import type {KeyValueStore} from '../services/KeyValueStore';

export const DEVICE_PARTITION = 'device/state/';

/** Every stored key and file of an account is under this path. */
export function getAccountPath(userId: string): string {
  return `accounts/${userId}`;
}

export function getAccountPartition(userId: string): string {
  return `${getAccountPath(userId)}/state/`;
}

export function getRecordingsDirectory(userId: string): string {
  return `${getAccountPath(userId)}/recordings`;
}

export function getDownloadsDirectory(userId: string): string {
  return `${getAccountPath(userId)}/downloads`;
}

export async function listKeys(keyValueStore: KeyValueStore, prefix: string): Promise<string[]> {
  return (await keyValueStore.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function readRows(
  keyValueStore: KeyValueStore,
  prefix: string,
): Promise<[key: string, value: string][]> {
  const values = await keyValueStore.getMany(await listKeys(keyValueStore, prefix));
  return Object.entries(values).filter((row): row is [string, string] => row[1] !== null);
}
