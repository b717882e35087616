import type {KeyValueStore} from '../../src/services/KeyValueStore';
import type {DailyReminder, ReminderScheduler} from '../../src/services/ReminderScheduler';

/** Set this key to `denied` to simulate blocked notifications. */
export const NOTIFICATION_PERMISSION_KEY = 'sandbox/notificationPermission';

/** A web page cannot schedule a notification, so the preview logs the request. */
export class ConsoleReminderScheduler implements ReminderScheduler {
  private readonly keyValueStore: KeyValueStore;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
  }

  async requestPermission(): Promise<boolean> {
    return (await this.keyValueStore.getItem(NOTIFICATION_PERMISSION_KEY)) !== 'denied';
  }

  async scheduleDailyReminder(reminder: DailyReminder): Promise<void> {
    console.info('Daily reminder scheduled', reminder);
  }

  async cancelDailyReminder(): Promise<void> {
    console.info('Daily reminder cancelled');
  }
}
