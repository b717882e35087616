import type {Schemas} from '../api/types';
import type {FileStore} from '../services/FileStore';
import {getDownloadsDirectory} from '../store/storageRows';

export function getRevisionDirectory(userId: string, revisionId: string): string {
  return `${getDownloadsDirectory(userId)}/${revisionId}`;
}

export function getItemPath(directory: string): string {
  return `${directory}/item.json`;
}

/** The path keeps the key's file extension, which iOS needs to play a local file. */
export function getMediaPath(directory: string, mediaKey: string): string {
  return `${directory}/media/${mediaKey}`;
}

export async function readDownloadedItem(
  fileStore: FileStore,
  directory: string,
): Promise<Schemas['ItemDetail']> {
  return JSON.parse(await fileStore.readText(getItemPath(directory)));
}
