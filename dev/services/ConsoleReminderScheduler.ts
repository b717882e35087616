import type {DailyReminder, ReminderScheduler} from '../../src/services/ReminderScheduler';

/** A web page cannot schedule a notification, so the preview logs the request. */
export class ConsoleReminderScheduler implements ReminderScheduler {
  async requestPermission(): Promise<boolean> {
    return true;
  }

  async scheduleDailyReminder(reminder: DailyReminder): Promise<void> {
    console.info('Daily reminder scheduled', reminder);
  }

  async cancelDailyReminder(): Promise<void> {
    console.info('Daily reminder cancelled');
  }
}
