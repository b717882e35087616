import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useErrorToast} from '../../hooks/useErrorToast';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import type {ReminderTime} from '../../store/preferencesSlice';
import {cancelReminder, scheduleReminder} from '../../store/reminderThunks';

type ReminderUpdate = {
  /** Null cancels the reminder. */
  saveReminder: (time: ReminderTime | null) => void;
  /** Whether the system refused the notification permission. */
  isBlocked: boolean;
};

export function useReminderUpdate(): ReminderUpdate {
  const {reminderScheduler} = useServices();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [isBlocked, setIsBlocked] = useState(false);

  async function enableReminder(time: ReminderTime) {
    const isAllowed = await reminderScheduler.requestPermission();
    setIsBlocked(!isAllowed);
    if (isAllowed) {
      await dispatch(scheduleReminder(time));
    }
  }

  const {mutate: saveReminder} = useMutation({
    mutationFn: (time: ReminderTime | null) =>
      time === null ? dispatch(cancelReminder()) : enableReminder(time),
    onError: showError,
  });
  return {saveReminder, isBlocked};
}
