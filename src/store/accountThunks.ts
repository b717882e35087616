import {onlineManager} from '@tanstack/react-query';

import {isAccountDeletedError, isNetworkError} from '../api/errors';
import type {AppThunk} from './createStore';
import {cancelReminder} from './reminderThunks';
import {endSession} from './sessionThunks';

/** Signs out on this phone, whether or not the server can be told to revoke the tokens. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {api, services}) => {
    const {recordError} = services.crashReporter;
    if (onlineManager.isOnline()) {
      await api.post('/auth/logout').catch(error => isNetworkError(error) || recordError(error));
    }
    await dispatch(cancelReminder()).catch(recordError);
    await dispatch(endSession());
  };
}

/** Signs out and erases the phone's copy of an account that the server has deleted. */
export function eraseLocalAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    await dispatch(endSession({shouldEraseData: true}));
    await dispatch(cancelReminder()).catch(services.crashReporter.recordError);
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {api}) => {
    try {
      await api.delete('/account');
    } catch (error) {
      // A repeated request gets this error if the first one succeeded and its response was lost.
      if (!isAccountDeletedError(error)) {
        throw error;
      }
    }
    await dispatch(eraseLocalAccount());
  };
}
