import {
  DocumentDirectoryPath,
  downloadFile,
  type DownloadResultT,
  exists,
  getFSInfo,
  mkdir,
  readdir,
  readFile,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import {
  DownloadStatusError,
  type FileDownload,
  type FileStore,
  type UploadPart,
} from '../FileStore';

const PROGRESS_INTERVAL_MS = 200;

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

/** Creates the parent directory of `path` and returns the file's absolute path. */
export async function prepareFilePath(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  // App Review rejects apps that put downloadable files in the iCloud backup.
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  return absolutePath;
}

function runDownload({url, signal, onProgress}: FileDownload, toFile: string) {
  return new Promise<DownloadResultT>((resolve, reject) => {
    const rejectAsInterrupted = () => reject(new Error('Download was interrupted'));
    if (signal.aborted) {
      rejectAsInterrupted();
      return;
    }
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) =>
        onProgress(contentLength > 0 ? bytesWritten / contentLength : 0),
      // When iOS can resume a failed or stopped download, it calls this and never settles `promise`.
      resumable: rejectAsInterrupted,
    });
    const stopJob = () => stopDownload(jobId);
    signal.addEventListener('abort', stopJob);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', stopJob));
  });
}

export class NativeFileStore implements FileStore {
  async getUri(path: string): Promise<string> {
    return `file://${getAbsolutePath(path)}`;
  }

  hasFile(path: string): Promise<boolean> {
    return exists(getAbsolutePath(path));
  }

  async listPaths(directory: string): Promise<string[]> {
    const names = (await this.hasFile(directory)) ? await readdir(getAbsolutePath(directory)) : [];
    return names.map(name => `${directory}/${name}`);
  }

  readText(path: string): Promise<string> {
    return readFile(getAbsolutePath(path), 'utf8');
  }

  async writeText(path: string, text: string): Promise<void> {
    await writeFile(await prepareFilePath(path), text, 'utf8');
  }

  async deleteFile(path: string): Promise<void> {
    if (await this.hasFile(path)) {
      await unlink(getAbsolutePath(path));
    }
  }

  async downloadFile(download: FileDownload): Promise<number> {
    const toFile = await prepareFilePath(download.path);
    const {statusCode, bytesWritten} = await runDownload(download, toFile);
    if (statusCode !== 200) {
      throw new DownloadStatusError(statusCode);
    }
    return bytesWritten;
  }

  async getFreeBytes(): Promise<number> {
    return (await getFSInfo()).freeSpace;
  }

  async createUploadPart(path: string): Promise<UploadPart> {
    // Android rejects a part without `type`.
    return {uri: await this.getUri(path), name: 'recording.m4a', type: 'audio/mp4'};
  }
}
