export interface DailyReminder {
  /** Local time, 0 to 23. */
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** Name of the notification channel in Android's settings. */
  channelName: string;
}

export interface ReminderScheduler {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the existing reminder, if any. */
  scheduleDailyReminder(reminder: DailyReminder): Promise<void>;
  cancelDailyReminder(): Promise<void>;
}
