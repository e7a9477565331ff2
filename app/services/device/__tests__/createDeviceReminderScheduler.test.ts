import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/scheduling/computeReminders';

import { createDeviceReminderScheduler } from '../createDeviceReminderScheduler';

type NotificationRequest = Notifications.NotificationRequestInput & { identifier: string };

function createSystemState() {
  return {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    channelIds: new Set<string>(),
    channelIdsAtPrompt: [] as string[],
    pendingRequests: new Map<string, NotificationRequest>(),
    maxPendingCount: 0,
    lastResponse: null as unknown,
    listeners: new Set<() => void>(),
  };
}

let mockSystem = createSystemState();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: () => Promise.resolve(mockSystem.permission),
  requestPermissionsAsync: () => {
    mockSystem.channelIdsAtPrompt = [...mockSystem.channelIds];
    return Promise.resolve(mockSystem.permission);
  },
  setNotificationChannelAsync: (id: string) => Promise.resolve(mockSystem.channelIds.add(id)),
  getAllScheduledNotificationsAsync: () =>
    Promise.resolve([...mockSystem.pendingRequests.values()]),
  cancelScheduledNotificationAsync: (id: string) =>
    Promise.resolve(mockSystem.pendingRequests.delete(id)),
  scheduleNotificationAsync: jest.fn((request: NotificationRequest) => {
    const { size } = mockSystem.pendingRequests.set(request.identifier, request);
    mockSystem.maxPendingCount = Math.max(mockSystem.maxPendingCount, size);
    return Promise.resolve(request.identifier);
  }),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => {
    mockSystem.lastResponse = null;
  },
  addNotificationResponseReceivedListener: (listener: () => void) => {
    mockSystem.listeners.add(listener);
    return { remove: () => mockSystem.listeners.delete(listener) };
  },
}));

const FUTURE_DATE = new Date('2100-03-01T18:00');
const expectedChannelIds = Platform.OS === 'android' ? ['reminders'] : [];
const scheduler = createDeviceReminderScheduler();

function buildReminder(id: string, triggerAt = FUTURE_DATE): Reminder {
  return { id, textId: 'text-1', triggerAt, title: 'Toast', body: 'Time for a review.' };
}

function listPendingIds() {
  return [...mockSystem.pendingRequests.keys()];
}

function storeTap(data: unknown) {
  mockSystem.lastResponse = { notification: { request: { content: { data } } } };
}

function emitTapEvent() {
  for (const listener of mockSystem.listeners) listener();
}

beforeEach(() => {
  mockSystem = createSystemState();
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  ])('maps %j to %s', async (permission, expectedStatus) => {
    mockSystem.permission = permission;

    expect(await scheduler.getPermission()).toBe(expectedStatus);
    expect(await scheduler.requestPermission()).toBe(expectedStatus);
  });

  it('creates the channel before the prompt, on Android only', async () => {
    await scheduler.requestPermission();

    expect(mockSystem.channelIdsAtPrompt).toEqual(expectedChannelIds);
  });
});

describe('reconcile', () => {
  it('schedules a date trigger that names the channel', async () => {
    await scheduler.reconcile([buildReminder('a')]);

    expect([...mockSystem.channelIds]).toEqual(expectedChannelIds);
    expect(mockSystem.pendingRequests.get('a')).toEqual({
      identifier: 'a',
      content: { title: 'Toast', body: 'Time for a review.', data: { textId: 'text-1' } },
      trigger: { type: 'date', date: FUTURE_DATE, channelId: 'reminders' },
    });
  });

  it('cancels notifications that are no longer listed', async () => {
    await scheduler.reconcile([buildReminder('a'), buildReminder('b')]);
    await scheduler.reconcile([buildReminder('b')]);

    expect(listPendingIds()).toEqual(['b']);
  });

  it('moves a reminder whose time changed', async () => {
    const date = new Date('2100-03-01T07:00');
    await scheduler.reconcile([buildReminder('a')]);
    await scheduler.reconcile([buildReminder('a', date)]);

    expect([...mockSystem.pendingRequests.values()]).toMatchObject([{ trigger: { date } }]);
  });

  it('cancels before it schedules', async () => {
    await scheduler.reconcile([buildReminder('a'), buildReminder('b')]);
    await scheduler.reconcile([buildReminder('c'), buildReminder('d')]);

    expect(mockSystem.maxPendingCount).toBe(2);
  });

  it('skips a reminder whose time has passed', async () => {
    await scheduler.reconcile([buildReminder('a', new Date('2020-01-01')), buildReminder('b')]);

    expect(listPendingIds()).toEqual(['b']);
  });

  it('leaves nothing pending without permission', async () => {
    await scheduler.reconcile([buildReminder('a')]);
    mockSystem.permission = { status: 'denied', granted: false, canAskAgain: false };
    await scheduler.reconcile([buildReminder('a')]);

    expect(listPendingIds()).toEqual([]);
  });

  it('ends with the last of several overlapping calls', async () => {
    await Promise.all(['a', 'b', 'c'].map((id) => scheduler.reconcile([buildReminder(id)])));

    expect(listPendingIds()).toEqual(['c']);
  });

  describe('when the system refuses a reminder', () => {
    beforeEach(() => {
      jest
        .mocked(Notifications.scheduleNotificationAsync)
        .mockRejectedValueOnce(new Error('refused'));
    });

    it('schedules the others and rejects', async () => {
      const reconciliation = scheduler.reconcile([buildReminder('a'), buildReminder('b')]);

      await expect(reconciliation).rejects.toThrow('Failed to schedule 1 of 2 reminders');
      expect(listPendingIds()).toEqual(['b']);
    });

    it('still runs the next call', async () => {
      await Promise.allSettled(['a', 'b'].map((id) => scheduler.reconcile([buildReminder(id)])));

      expect(listPendingIds()).toEqual(['b']);
    });
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  beforeEach(() => listener.mockClear());

  it('delivers the text id of a tap', () => {
    scheduler.subscribeToTaps(listener);
    storeTap({ textId: 'text-1' });
    emitTapEvent();

    expect(listener.mock.calls).toEqual([['text-1']]);
  });

  it('delivers a cold-start tap to the first subscription only', () => {
    storeTap({ textId: 'text-1' });
    const unsubscribe = scheduler.subscribeToTaps(listener);
    unsubscribe();
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['text-1']]);
  });

  it('delivers a cold-start tap once when its event follows the subscription', () => {
    storeTap({ textId: 'text-1' });
    scheduler.subscribeToTaps(listener);
    emitTapEvent();

    expect(listener.mock.calls).toEqual([['text-1']]);
  });

  it('ignores a response without a text id', () => {
    storeTap(null);
    scheduler.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers nothing after unsubscribing', () => {
    const unsubscribe = scheduler.subscribeToTaps(listener);
    unsubscribe();
    storeTap({ textId: 'text-1' });
    emitTapEvent();

    expect(listener).not.toHaveBeenCalled();
  });
});
