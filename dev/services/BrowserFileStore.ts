import axios from 'axios';
import {createStore, delMany, get, keys, set} from 'idb-keyval';

import {
  DownloadStatusError,
  type FileDownload,
  type FileStore,
  type UploadPart,
} from '../../src/services/FileStore';
import {listChildPaths} from './childPaths';

/** Stores each file as a Blob in IndexedDB, so that files survive a page reload. */
export class BrowserFileStore implements FileStore {
  private readonly store = createStore('speakbound-files', 'files');

  async getUri(path: string): Promise<string> {
    return URL.createObjectURL(await this.readBlob(path));
  }

  async hasFile(path: string): Promise<boolean> {
    return (await get<Blob>(path, this.store)) !== undefined;
  }

  async listPaths(directory: string): Promise<string[]> {
    return listChildPaths(await keys<string>(this.store), directory);
  }

  async readText(path: string): Promise<string> {
    return (await this.readBlob(path)).text();
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBlob(path, new Blob([text]));
  }

  writeBlob(path: string, blob: Blob): Promise<void> {
    return set(path, blob, this.store);
  }

  async deleteFile(path: string): Promise<void> {
    const storedPaths = await keys<string>(this.store);
    const isDeleted = (storedPath: string) => `${storedPath}/`.startsWith(`${path}/`);
    await delMany(storedPaths.filter(isDeleted), this.store);
  }

  async downloadFile({url, path, signal, onProgress}: FileDownload): Promise<number> {
    const {status, data} = await axios.get<Blob>(url, {
      responseType: 'blob',
      validateStatus: null,
      signal,
      onDownloadProgress: event => onProgress(event.progress ?? 0),
    });
    if (status !== 200) {
      throw new DownloadStatusError(status);
    }
    await this.writeBlob(path, data);
    return data.size;
  }

  async getFreeBytes(): Promise<number> {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  }

  createUploadPart(path: string): Promise<UploadPart> {
    return this.readBlob(path);
  }

  private async readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, this.store);
    if (blob === undefined) {
      throw new Error(`No file at path=${path}`);
    }
    return blob;
  }
}
