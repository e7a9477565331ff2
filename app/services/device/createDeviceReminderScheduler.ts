import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/scheduling/computeReminders';

import type { ReminderScheduler } from '../ReminderScheduler';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'reminders';

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Practice reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission() {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  // Android 13 shows the prompt only when a channel exists.
  await createChannel();
  return toPermissionStatus(await Notifications.requestPermissionsAsync());
}

/** Replaces a pending notification that has the same identifier. */
async function scheduleReminder({ id, textId, triggerAt, title, body }: Reminder) {
  // iOS rejects a date in the past, and Android drops it silently.
  if (triggerAt.getTime() <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { textId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelOtherNotifications(reminders: readonly Reminder[]) {
  const reminderIds = new Set(reminders.map(({ id }) => id));
  const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    pendingRequests
      .filter(({ identifier }) => !reminderIds.has(identifier))
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
}

async function replacePendingNotifications(reminders: readonly Reminder[]) {
  if ((await getPermission()) !== 'granted') return cancelOtherNotifications([]);
  // Cancelling first keeps the pending count under the iOS limit of 64.
  await cancelOtherNotifications(reminders);
  await createChannel();
  const results = await Promise.allSettled(reminders.map(scheduleReminder));
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures[0]) {
    throw new Error(`Failed to schedule ${failures.length} of ${reminders.length} reminders`, {
      cause: failures[0].reason,
    });
  }
}

function subscribeToTaps(listener: (textId: string) => void) {
  // Both platforms store a response before they emit its event. Consuming the stored value
  // delivers a cold-start tap once, whether its event precedes or follows the subscription.
  function consumeLastResponse() {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const textId = response.notification.request.content.data?.textId;
    if (typeof textId === 'string') listener(textId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}

/** Sets no notification handler, so a reminder never interrupts a recitation in the foreground. */
export function createDeviceReminderScheduler(): ReminderScheduler {
  let lastReconciliation: Promise<unknown> = Promise.resolve();

  function reconcile(reminders: readonly Reminder[]) {
    const reconciliation = lastReconciliation.then(() => replacePendingNotifications(reminders));
    lastReconciliation = Promise.allSettled([reconciliation]);
    return reconciliation;
  }

  return { getPermission, requestPermission, reconcile, subscribeToTaps };
}
