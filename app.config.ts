import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.heartsay.app';

const ACCENT_COLOR = '#FF9040';
const DARK_PAGE_COLOR = '#141311';
const LIGHT_PAGE_COLOR = '#FFFFFF';

/** Paths are absolute because dev/ reuses this config from another project root. */
function resolvePath(relativePath: string): string {
  return path.join(__dirname, relativePath);
}

const config: ExpoConfig = {
  name: 'Heartsay',
  slug: 'heartsay',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage excludes its files from device backups by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // The APIs that dependencies call. Static linking can leave their own manifests out.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['3B52.1', 'C617.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/monochrome-icon.png'),
      backgroundColor: DARK_PAGE_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    resolvePath('plugins/withoutPushEntitlement.js'),
    resolvePath('plugins/withoutUnusedPermissions.js'),
    [resolvePath('plugins/withAsyncStorageSize.js'), { sizeMb: 256 }],
    // An app without a scene manifest crashes at launch when it is built with Xcode 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The interface is English. A passage's direction follows its text, not the system language.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      { icon: resolvePath('assets/notification-icon.png'), color: ACCENT_COLOR },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Heartsay listens while you recite, to check your words. Your voice is never recorded and never leaves this device.',
        speechRecognitionPermission:
          'Heartsay turns your recitation into text on this device, to score it. Your voice is never sent anywhere.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-light.png'),
        imageWidth: 120,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: resolvePath('assets/splash-dark.png'), backgroundColor: DARK_PAGE_COLOR },
      },
    ],
  ],
};

export default config;
