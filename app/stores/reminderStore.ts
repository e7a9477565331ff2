import { createStore, type StoreApi } from 'zustand/vanilla';

import { computeReminders } from '@/domain/scheduling/computeReminders';
import type { AppLifecycle } from '@/services/AppLifecycle';
import type { PermissionStatus } from '@/services/PermissionStatus';
import type { ReminderScheduler } from '@/services/ReminderScheduler';

import type { LibraryState } from './libraryStore';
import type { SettingsState } from './settingsStore';

export interface ReminderState {
  /** The notification permission, or null until the system has answered. */
  permission: PermissionStatus | null;
  /** Reconciles now, then on every relevant change and on foreground. Call it once, after loading. */
  start: () => Promise<void>;
  /** Shows the system prompt if it can still be shown. It never rejects. */
  requestPermission: () => Promise<void>;
}

interface Dependencies {
  library: StoreApi<LibraryState>;
  settings: StoreApi<SettingsState>;
  reminderScheduler: ReminderScheduler;
  appLifecycle: AppLifecycle;
}

/** Reminders never fail another action. The next change or foreground tries again. */
function ignoreError(): undefined {
  return undefined;
}

function haveSameReminderInputs(state: LibraryState, previousState: LibraryState): boolean {
  return (
    state.entries.size === previousState.entries.size &&
    [...state.entries.values()].every(({ text, schedule }) => {
      const previousEntry = previousState.entries.get(text.id);
      return previousEntry?.text === text && previousEntry.schedule.dueAt === schedule.dueAt;
    })
  );
}

export function createReminderStore({
  library,
  settings,
  reminderScheduler,
  appLifecycle,
}: Dependencies) {
  async function reconcileReminders(): Promise<void> {
    const entries = [...library.getState().entries.values()];
    const { reminderHour } = settings.getState().settings;
    await reminderScheduler.reconcile(computeReminders(entries, { reminderHour, now: new Date() }));
  }

  function startReconciliation(): void {
    reconcileReminders().catch(ignoreError);
  }

  async function applyPermission(request: Promise<PermissionStatus>): Promise<void> {
    const permission = await request.catch(ignoreError);
    if (permission) store.setState({ permission });
    startReconciliation();
  }

  function start(): Promise<void> {
    library.subscribe((state, previousState) => {
      if (!haveSameReminderInputs(state, previousState)) startReconciliation();
    });
    settings.subscribe((state, previousState) => {
      if (state.settings.reminderHour !== previousState.settings.reminderHour)
        startReconciliation();
    });
    appLifecycle.subscribe((lifecycleState) => {
      if (lifecycleState === 'active') void applyPermission(reminderScheduler.getPermission());
    });
    return applyPermission(reminderScheduler.getPermission());
  }

  async function requestPermission(): Promise<void> {
    await applyPermission(reminderScheduler.requestPermission());
    await settings
      .getState()
      .updateSettings({ hasRequestedNotifications: true })
      .catch(ignoreError);
  }

  const store = createStore<ReminderState>()(() => ({
    permission: null,
    start,
    requestPermission,
  }));
  return store;
}
