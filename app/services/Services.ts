import type { Settings } from '@/domain/records/settings';

import type { AppLifecycle } from './AppLifecycle';
import type { BackupFiles } from './BackupFiles';
import type { BillingService } from './BillingService';
import type { DatePicker } from './DatePicker';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStore } from './KeyValueStore';
import type { Network } from './Network';
import type { Reader } from './Reader';
import type { Recognizer } from './Recognizer';
import type { ReminderScheduler } from './ReminderScheduler';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  backupFiles: BackupFiles;
  billing: BillingService;
  datePicker: DatePicker;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  network: Network;
  reader: Reader;
  recognizer: Recognizer;
  reminderScheduler: ReminderScheduler;

  appVersion: string;
  createId: () => string;
  getPreferredLocale: () => string;
  hideSplashScreen: () => void;
  openSystemSettings: () => Promise<void>;
  readClipboardText: () => Promise<string>;
  /** Makes native controls and the window behind the app follow the chosen theme. */
  setNativeTheme: (theme: Settings['theme'], backgroundColor: string) => void;
}
