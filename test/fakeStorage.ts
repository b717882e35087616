import {listChildPaths} from '../dev/services/childPaths';
import type {FileDownload, FileStore} from '../src/services/FileStore';
import type {KeyValueStore} from '../src/services/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  rows = new Map<string, string>();

  async getItem(key: string) {
    return this.rows.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.rows.set(key, value);
  }

  async removeItem(key: string) {
    this.rows.delete(key);
  }

  async getAllKeys() {
    return [...this.rows.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.rows.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, value]) => this.rows.set(key, value));
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.rows.delete(key));
  }
}

/** The size of every fake download, and the default `byteCount` of `createMediaLink`. */
export const MEDIA_BYTE_COUNT = 1_200_000;

export class FakeFileStore implements FileStore {
  files = new Map<string, string>();
  freeBytes = 8_000_000_000;

  async getUri(path: string) {
    return `file:///${path}`;
  }

  async hasFile(path: string) {
    return this.files.has(path);
  }

  async listPaths(directory: string) {
    return listChildPaths([...this.files.keys()], directory);
  }

  async readText(path: string) {
    const text = this.files.get(path);
    if (text === undefined) {
      throw new Error(`No file at path=${path}`);
    }
    return text;
  }

  async writeText(path: string, text: string) {
    this.files.set(path, text);
  }

  async deleteFile(path: string) {
    [...this.files.keys()]
      .filter(storedPath => `${storedPath}/`.startsWith(`${path}/`))
      .forEach(storedPath => this.files.delete(storedPath));
  }

  async downloadFile({url, path, onProgress}: FileDownload) {
    this.files.set(path, url);
    onProgress(1);
    return MEDIA_BYTE_COUNT;
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  async createUploadPart(path: string) {
    return {uri: await this.getUri(path), name: 'recording.m4a', type: 'audio/mp4'};
  }
}
