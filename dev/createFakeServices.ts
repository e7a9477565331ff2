import type { Services } from '@/services/Services';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeBilling } from './FakeBilling';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeNetwork } from './FakeNetwork';
import { FakeReader } from './FakeReader';
import { FakeRecognizer } from './FakeRecognizer';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { version } from '../package.json';

export function createFakeServices() {
  let idCount = 0;
  return {
    appLifecycle: new FakeAppLifecycle(),
    backupFiles: new FakeBackupFiles(),
    billing: new FakeBilling(),
    datePicker: new FakeDatePicker(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    keyValueStore: new FakeKeyValueStore(),
    network: new FakeNetwork(),
    reader: new FakeReader(),
    recognizer: new FakeRecognizer(),
    reminderScheduler: new FakeReminderScheduler(),

    appVersion: version,
    createId: () => `id-${++idCount}`,
    getPreferredLocale: () => 'en-US',
    hideSplashScreen: () => undefined,
    openSystemSettings: () => Promise.resolve(),
    readClipboardText: () => Promise.resolve(''),
    setNativeTheme: () => undefined,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
