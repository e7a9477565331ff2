import { Button, NoticeCard } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore, useReminderStore, useSettingsStore } from '@/stores/StoresContext';

/** Appears after a refusal, or when imported texts have reminders that were never permitted. */
export function NotificationNotice() {
  const { openSystemSettings } = useServices();
  const permission = useReminderStore((state) => state.permission);
  const requestPermission = useReminderStore((state) => state.requestPermission);
  const wasRequested = useSettingsStore((state) => state.settings.hasRequestedNotifications);
  const hasReminders = useLibraryStore((state) =>
    [...state.entries.values()].some(({ text }) => text.remindersOn),
  );

  const isPermissionMissing = permission === 'askable' || permission === 'blocked';
  if (!isPermissionMissing || !(wasRequested || hasReminders)) return null;

  return (
    <NoticeCard
      icon="alertOff"
      title="Notifications are off"
      message="Reminders can't reach you. Everything else works as usual."
    >
      {permission === 'askable' ? (
        <Button
          label="Allow notifications"
          variant="secondary"
          isCompact
          onPress={() => void requestPermission()}
        />
      ) : (
        <Button
          label="Open system settings"
          variant="secondary"
          isCompact
          onPress={() => void openSystemSettings()}
        />
      )}
    </NoticeCard>
  );
}
