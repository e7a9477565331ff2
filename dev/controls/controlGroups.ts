import type { FakeServices } from '../createFakeServices';

/** Mutually exclusive states of a fake, by label. The first one is the fake's default. */
export interface ControlGroup {
  title: string;
  options: Record<string, () => unknown>;
}

export function createControlGroups({
  recognizer,
  reader,
  billing,
  network,
  reminderScheduler,
}: FakeServices): ControlGroup[] {
  const setFields =
    <Fake extends object>(fake: Fake, fields: Partial<Fake>) =>
    () =>
      Object.assign(fake, fields);

  return [
    {
      title: 'Next recitation',
      options: {
        'A few slips': setFields(recognizer, { transcript: null, errorCause: null }),
        Silence: setFields(recognizer, { transcript: '', errorCause: null }),
        Error: setFields(recognizer, { transcript: '', errorCause: 'failed' }),
        Interruption: setFields(recognizer, { transcript: null, errorCause: 'interrupted' }),
      },
    },
    {
      title: 'Microphone',
      options: {
        Granted: setFields(recognizer, { permission: 'granted' }),
        Denied: setFields(recognizer, { permission: 'blocked' }),
      },
    },
    {
      title: 'Recognition language',
      options: {
        Available: setFields(recognizer, { availability: 'available' }),
        'Download needed': setFields(recognizer, { availability: 'downloadNeeded' }),
        Unavailable: setFields(recognizer, { availability: 'unavailable' }),
        'Check fails': setFields(recognizer, { availability: 'checkFailed' }),
      },
    },
    {
      title: 'Read-back voice',
      options: {
        Available: setFields(reader.engine, { voiceStatus: 'available', failure: null }),
        Missing: setFields(reader.engine, { voiceStatus: 'unavailable', failure: null }),
        Error: setFields(reader.engine, { voiceStatus: 'available', failure: 'error' }),
      },
    },
    {
      title: 'Purchase result',
      options: {
        Success: setFields(billing, { purchaseStatus: 'ok' }),
        Cancelled: setFields(billing, { purchaseStatus: 'cancelled' }),
        Failed: setFields(billing, { purchaseStatus: 'failed' }),
        Pending: setFields(billing, { purchaseStatus: 'pending' }),
        Unverified: setFields(billing, { purchaseStatus: 'unverified' }),
      },
    },
    {
      title: 'Purchase delay',
      options: {
        None: setFields(billing, { purchaseDelayMs: 0 }),
        '3 s': setFields(billing, { purchaseDelayMs: 3_000 }),
        '40 s': setFields(billing, { purchaseDelayMs: 40_000 }),
      },
    },
    {
      title: 'Store',
      options: {
        Reachable: setFields(billing, { isReachable: true, queryDelayMs: 0 }),
        Slow: setFields(billing, { isReachable: true, queryDelayMs: 3_000 }),
        Unreachable: setFields(billing, { isReachable: false, queryDelayMs: 0 }),
      },
    },
    {
      title: 'Owned plan',
      options: {
        Nothing: () => billing.setOwnedPlans([]),
        Monthly: () => billing.setOwnedPlans([{ planId: 'monthly' }]),
        Lifetime: () => billing.setOwnedPlans([{ planId: 'lifetime' }]),
      },
    },
    {
      title: 'Network',
      options: {
        Online: setFields(network, { isConnected: true }),
        Offline: setFields(network, { isConnected: false }),
      },
    },
    {
      title: 'Notifications',
      options: {
        Allowed: setFields(reminderScheduler, { permission: 'granted' }),
        Denied: setFields(reminderScheduler, { permission: 'blocked' }),
      },
    },
  ];
}
