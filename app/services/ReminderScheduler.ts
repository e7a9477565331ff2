import type { Reminder } from '@/domain/scheduling/computeReminders';

import type { PermissionStatus } from './PermissionStatus';

export interface ReminderScheduler {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /**
   * Makes the system's pending notifications equal to `reminders`, or empty without permission.
   * Calls may overlap: the last one wins. If the system refuses a reminder, the others are still
   * scheduled and the promise then rejects.
   */
  reconcile: (reminders: readonly Reminder[]) => Promise<void>;
  /**
   * Subscribe once navigation is ready: a tap that launched the app is delivered during this call,
   * and only once. The text may have been deleted. Returns a function that removes the listener.
   */
  subscribeToTaps: (listener: (textId: string) => void) => () => void;
}
