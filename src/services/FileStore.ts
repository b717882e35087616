/** A file value for `FormData`. React Native streams the file that `uri` names. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

export interface FileDownload {
  url: string;
  path: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The app's private files. Paths are relative, because the iOS container moves on each update. */
export interface FileStore {
  /** Returns a URI that `VideoView` and `Image` can load. */
  getUri(path: string): Promise<string>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the paths of the files and directories directly in `directory`, which can be missing. */
  listPaths(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deleteFile(path: string): Promise<void>;
  /** Resolves to the file's size in bytes. Rejects with `DownloadStatusError` unless HTTP 200. */
  downloadFile(download: FileDownload): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Returns the multipart value for the recording at `path`. */
  createUploadPart(path: string): Promise<UploadPart>;
}

export class DownloadStatusError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`Download failed with status=${status}`);
    this.name = 'DownloadStatusError';
    this.status = status;
  }
}
