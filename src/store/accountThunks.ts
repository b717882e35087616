import {onlineManager} from '@tanstack/react-query';

import {isNetworkError} from '../api/errors';
import type {AppThunk} from './createStore';
import {setReminderTime} from './preferencesSlice';
import {endSession} from './sessionThunks';

export function cancelReminder(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    await services.reminderScheduler.cancelDailyReminder();
    dispatch(setReminderTime(null));
  };
}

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

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {api, services}) => {
    await api.delete('/account');
    await dispatch(cancelReminder()).catch(services.crashReporter.recordError);
    await dispatch(endSession({shouldEraseData: true}));
  };
}
