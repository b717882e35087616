import {i18n} from '../i18n';
import type {AppThunk} from './createStore';
import {type ReminderTime, selectReminderTime, setReminderTime} from './preferencesSlice';

const t = i18n.getFixedT(null, 'account', 'reminder');

export function scheduleReminder(time: ReminderTime): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    await services.reminderScheduler.scheduleDailyReminder({
      ...time,
      title: t('notificationTitle'),
      body: t('notificationBody'),
      channelName: t('title'),
    });
    dispatch(setReminderTime(time));
  };
}

/** Android repeats a reminder every 24 hours, which a new time zone or summer time shifts. */
export function rescheduleReminder(): AppThunk {
  return (dispatch, getState, {services}) => {
    const time = selectReminderTime(getState());
    if (time !== null) {
      dispatch(scheduleReminder(time)).catch(services.crashReporter.recordError);
    }
  };
}

export function cancelReminder(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    await services.reminderScheduler.cancelDailyReminder();
    dispatch(setReminderTime(null));
  };
}
