import {DeviceError} from '../api/errors';
import {renewMediaLink} from '../api/media';
import type {Schemas} from '../api/types';
import {DownloadStatusError, type FileDownload, type FileStore} from '../services/FileStore';
import {type AppThunk, flushState} from '../store/createStore';
import {addDownload, removeDownload, selectDownload} from '../store/downloadsSlice';
import {selectUserId} from '../store/sessionSlice';
import {
  clearDownloadProgress,
  setDownloadProgress,
  startDownloadProgress,
} from '../store/storageStatusSlice';
import {getItemPath, getMediaPath, getRevisionDirectory} from './downloadFiles';

type Item = Schemas['ItemDetail'];

/** Space that a download leaves free, so that the recordings of a mock still fit. */
const RESERVED_BYTES = 50_000_000;

/** Running downloads by item id. They outlive the screen that started them. */
const abortControllers = new Map<string, AbortController>();

export function estimateDownloadBytes(item: Item): number {
  return item.media.reduce((sum, link) => sum + link.byteCount, JSON.stringify(item).length);
}

async function requireFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes < byteCount + RESERVED_BYTES) {
    throw new DeviceError('storage_full', `byteCount=${byteCount} with freeBytes=${freeBytes}`);
  }
}

function saveMediaFile(
  itemId: string,
  link: Schemas['MediaLink'],
  options: Omit<FileDownload, 'url'>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {api, services: {apiBaseUrl, fileStore}}) => {
    const downloadUrl = (url: string) =>
      fileStore.downloadFile({...options, url: apiBaseUrl + url});
    const byteCount = await downloadUrl(link.url).catch(async error => {
      if (!(error instanceof DownloadStatusError)) {
        throw error;
      }
      // The link can have expired while earlier files were downloading.
      return downloadUrl((await renewMediaLink(api, link.key, {itemId})).url);
    });
    if (byteCount !== link.byteCount) {
      throw new Error(`Received byteCount=${byteCount}, expected ${link.byteCount}`);
    }
  };
}

function saveItemFiles(
  item: Item,
  directory: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services: {fileStore}}) => {
    const totalBytes = estimateDownloadBytes(item);
    await requireFreeSpace(fileStore, totalBytes);
    try {
      let savedBytes = 0;
      for (const link of item.media) {
        const onProgress = (fileFraction: number) => {
          const fraction = (savedBytes + fileFraction * link.byteCount) / totalBytes;
          dispatch(setDownloadProgress({itemId: item.id, fraction}));
        };
        const path = getMediaPath(directory, link.key);
        await dispatch(saveMediaFile(item.id, link, {path, signal, onProgress}));
        savedBytes += link.byteCount;
      }
      await fileStore.writeText(getItemPath(directory), JSON.stringify(item));
    } catch (error) {
      // The platforms share no error code for a full disk, so the free space identifies it.
      await requireFreeSpace(fileStore, 0).finally(() => fileStore.deleteFile(directory));
      throw new DeviceError('download_failed', `itemId=${item.id}: ${String(error)}`);
    }
  };
}

/** Saves an item with its media, replacing an older revision. A cancelled download resolves. */
export function downloadItem(itemId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api, services}) => {
    const userId = selectUserId(getState());
    if (userId === null || abortControllers.has(itemId)) {
      return;
    }
    const abortController = new AbortController();
    const {signal} = abortController;
    abortControllers.set(itemId, abortController);
    dispatch(startDownloadProgress(itemId));
    try {
      const item = await api.get('/items/{item_id}', {path: {item_id: itemId}, signal});
      const directory = getRevisionDirectory(userId, item.revisionId);
      if (selectDownload(getState(), itemId)?.directory === directory) {
        return;
      }
      await dispatch(saveItemFiles(item, directory, signal));
      if (signal.aborted || selectUserId(getState()) !== userId) {
        await services.fileStore.deleteFile(directory);
      } else {
        await dispatch(registerDownload(item, directory));
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      abortControllers.delete(itemId);
      dispatch(clearDownloadProgress(itemId));
    }
  };
}

function registerDownload(item: Item, directory: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const {id: itemId, revisionId, title, kind, section} = item;
    const mediaKeys = item.media.map(link => link.key);
    const byteCount = estimateDownloadBytes(item);
    const oldRevisionDeletion = dispatch(deleteDownload(itemId));
    dispatch(
      addDownload({itemId, revisionId, title, kind, section, directory, mediaKeys, byteCount}),
    );
    await oldRevisionDeletion;
  };
}

export function cancelDownload(itemId: string): void {
  abortControllers.get(itemId)?.abort();
}

export function cancelAllDownloads(): void {
  abortControllers.forEach(abortController => abortController.abort());
}

export function deleteDownload(itemId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const download = selectDownload(getState(), itemId);
    if (download !== undefined) {
      // The entry goes first, so that an interruption cannot leave a ready entry without files.
      dispatch(removeDownload(itemId));
      await dispatch(flushState());
      await services.fileStore.deleteFile(download.directory);
    }
  };
}
