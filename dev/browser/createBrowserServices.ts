import type { Services } from '@/services/Services';
import { createDeviceAppLifecycle } from '@/services/device/createDeviceAppLifecycle';
import { createDeviceKeyValueStore } from '@/services/device/createDeviceKeyValueStore';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserBackupFiles } from './browserBackupFiles';
import type { FakeServices } from '../createFakeServices';
import { addPreviewStyles } from './addPreviewStyles';

export function createBrowserServices(fakes: FakeServices): Services {
  addPreviewStyles();
  createDeviceAppLifecycle().subscribe((state) => fakes.appLifecycle.setState(state));
  return {
    ...fakes,
    backupFiles: browserBackupFiles,
    datePicker: { kind: 'inline', Control: BrowserDatePicker },
    keyValueStore: createDeviceKeyValueStore(),
    createId: randomUUID,
    readClipboardText: () => getStringAsync(),
  };
}
