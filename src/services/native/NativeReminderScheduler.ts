import notifee, {AuthorizationStatus, RepeatFrequency, TriggerType} from '@notifee/react-native';
import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';

import type {DailyReminder, ReminderScheduler} from '../ReminderScheduler';

const REMINDER_ID = 'daily-reminder';

/** Notifee throws for a timestamp that is not in the future. */
function getNextOccurrence({hour, minute}: DailyReminder, now: Date): Date {
  const today = set(now, {hours: hour, minutes: minute, seconds: 0, milliseconds: 0});
  return today > now ? today : addDays(today, 1);
}

export class NativeReminderScheduler implements ReminderScheduler {
  async requestPermission(): Promise<boolean> {
    const {authorizationStatus} = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  }

  async scheduleDailyReminder(reminder: DailyReminder): Promise<void> {
    const channelId = await notifee.createChannel({id: REMINDER_ID, name: reminder.channelName});
    await notifee.createTriggerNotification(
      {
        id: REMINDER_ID,
        title: reminder.title,
        body: reminder.body,
        // Without `pressAction`, a tap does not open the app.
        android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getNextOccurrence(reminder, new Date()).getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
      },
    );
  }

  cancelDailyReminder(): Promise<void> {
    return notifee.cancelTriggerNotification(REMINDER_ID);
  }
}
