import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { Services } from '../Services';
import { createDeviceBilling } from './billing/createDeviceBilling';
import { createDeviceAppLifecycle } from './createDeviceAppLifecycle';
import { createDeviceBackupFiles } from './createDeviceBackupFiles';
import { createDeviceDatePicker } from './createDeviceDatePicker';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createDeviceKeepAwake } from './createDeviceKeepAwake';
import { createDeviceKeyValueStore } from './createDeviceKeyValueStore';
import { createDeviceNetwork } from './createDeviceNetwork';
import { createDeviceReminderScheduler } from './createDeviceReminderScheduler';
import { createDeviceReader } from './reader/createDeviceReader';
import { createDeviceRecognizer } from './recognizer/createDeviceRecognizer';

export function createDeviceServices(): Services {
  return {
    appLifecycle: createDeviceAppLifecycle(),
    backupFiles: createDeviceBackupFiles(),
    billing: createDeviceBilling(),
    datePicker: createDeviceDatePicker(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    keyValueStore: createDeviceKeyValueStore(),
    network: createDeviceNetwork(),
    reader: createDeviceReader(),
    recognizer: createDeviceRecognizer(),
    reminderScheduler: createDeviceReminderScheduler(),

    appVersion: Constants.expoConfig?.version ?? '',
    createId: randomUUID,
    getPreferredLocale: () => getLocales()[0].languageTag,
    hideSplashScreen: SplashScreen.hide,
    openSystemSettings: () => Linking.openSettings(),
    readClipboardText: () => getStringAsync(),
    setNativeTheme: (theme, backgroundColor) => {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
