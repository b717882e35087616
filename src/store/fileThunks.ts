import type {AppThunk} from './createStore';
import type {RootState} from './rootReducer';
import {getDownloadsDirectory, getRecordingsDirectory} from './storageRows';

function listReferencedPaths({attempts, downloads}: RootState): string[] {
  const responses = Object.values(attempts).flatMap(attempt => attempt.recordings);
  return [
    ...responses.flatMap(({recording}) => recording?.path ?? []),
    ...Object.values(downloads).map(download => download.directory),
  ];
}

/**
 * Deletes the recordings of removed attempts, and the partial files that a killed process left.
 * Call when the account has just been loaded: a running recording or download is unreferenced too.
 */
export function deleteOrphanedFiles(userId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {services: {fileStore}}) => {
    const referencedPaths = new Set(listReferencedPaths(getState()));
    const directories = [getRecordingsDirectory(userId), getDownloadsDirectory(userId)];
    const paths = await Promise.all(directories.map(directory => fileStore.listPaths(directory)));
    const orphanedPaths = paths.flat().filter(path => !referencedPaths.has(path));
    await Promise.all(orphanedPaths.map(path => fileStore.deleteFile(path)));
  };
}
