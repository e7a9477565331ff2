import type { Reminder } from '@/domain/scheduling/computeReminders';
import type { PermissionStatus } from '@/services/PermissionStatus';
import type { ReminderScheduler } from '@/services/ReminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: PermissionStatus = 'askable';
  /** The status that the system prompt results in. */
  promptResult: PermissionStatus = 'granted';
  promptCount = 0;
  scheduledReminders: readonly Reminder[] = [];

  private undeliveredTextId: string | null = null;
  private readonly listeners = new Set<(textId: string) => void>();

  getPermission = () => Promise.resolve(this.permission);

  requestPermission = () => {
    if (this.permission === 'askable') {
      this.promptCount++;
      this.permission = this.promptResult;
    }
    return this.getPermission();
  };

  reconcile = (reminders: readonly Reminder[]) => {
    this.scheduledReminders = this.permission === 'granted' ? reminders : [];
    return Promise.resolve();
  };

  subscribeToTaps = (listener: (textId: string) => void) => {
    this.listeners.add(listener);
    if (this.undeliveredTextId !== null) this.tapReminder(this.undeliveredTextId);
    return () => void this.listeners.delete(listener);
  };

  /** Without a listener, the tap waits for the first one, as on a cold start. */
  tapReminder(textId: string): void {
    this.undeliveredTextId = this.listeners.size === 0 ? textId : null;
    for (const listener of [...this.listeners]) listener(textId);
  }
}
