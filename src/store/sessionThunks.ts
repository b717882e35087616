import type {Tokens} from '../api/TokenManager';
import {cancelAllDownloads} from '../sync/downloads';
import {removeConfirmedAttempts, submitExpiredMocks} from './attemptThunks';
import {type AppThunk, flushState} from './createStore';
import {deleteOrphanedFiles} from './fileThunks';
import {clearSession, restoreSlices, selectUserId, setUserId} from './sessionSlice';
import {DEVICE_PARTITION, getAccountPartition, getAccountPath, listKeys} from './storageRows';

function loadAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, stateStorage}) => {
    await dispatch(flushState());
    const accountState = await stateStorage.loadPartition(getAccountPartition(userId));
    // No await separates these actions, so one account's data is never in memory as another's.
    dispatch(clearSession());
    dispatch(restoreSlices(accountState));
    dispatch(setUserId(userId));

    dispatch(submitExpiredMocks());
    dispatch(removeConfirmedAttempts());
    await dispatch(deleteOrphanedFiles(userId)).catch(services.crashReporter.recordError);
  };
}

/** Loads the stored state at start-up. It makes no request, so it also works offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api, services, stateStorage}) => {
    dispatch(restoreSlices(await stateStorage.loadPartition(DEVICE_PARTITION)));
    const userId = selectUserId(getState());
    if (userId === null) {
      // The iOS Keychain outlives an uninstall, and a revoked token would fail the next sign-in.
      await api.tokens.clearTokens().catch(services.crashReporter.recordError);
      return;
    }
    // A backup restored to another phone has the user id but not the refresh token.
    if (await api.tokens.hasRefreshToken()) {
      await dispatch(loadAccount(userId));
    } else {
      dispatch(clearSession());
    }
  };
}

/** Signs in and loads what the account left on this phone, including its unsent work. */
export function startSession({
  userId,
  ...tokens
}: Tokens & {userId: string}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {api}) => {
    await api.tokens.saveTokens(tokens);
    await dispatch(loadAccount(userId));
    await dispatch(flushState());
  };
}

/** Signs out. The account's data stays on the phone unless `shouldEraseData` is set. */
export function endSession({shouldEraseData = false} = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api, services}) => {
    const userId = selectUserId(getState());
    cancelAllDownloads();
    dispatch(clearSession());
    await api.tokens.clearTokens();
    await dispatch(flushState());
    if (shouldEraseData && userId !== null) {
      const {keyValueStore, fileStore} = services;
      await keyValueStore.removeMany(await listKeys(keyValueStore, `${getAccountPath(userId)}/`));
      await fileStore.deleteFile(getAccountPath(userId));
    }
  };
}
