import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpoTool } from './project';

const INFO_PLIST = 'ios/Heartsay/Info.plist';
const XCODE_PROJECT = 'ios/Heartsay.xcodeproj/project.pbxproj';
const PRIVACY_MANIFEST = 'ios/Heartsay/PrivacyInfo.xcprivacy';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let outputDirectory: string;

/** Returns a generated file without the whitespace between XML tags. */
function readOutput(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'heartsay-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpoTool('cli', ['prebuild', '--no-install'], outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the generated iOS project', () => {
  it.each([
    ['declares a scene manifest', 'UIApplicationSceneManifest', '<dict>'],
    ['follows the system appearance', 'UIUserInterfaceStyle', '<string>Automatic</string>'],
    ['allows iPad multitasking', 'UIRequiresFullScreen', '<false/>'],
    ['includes the library in backups', 'RCTAsyncStorageExcludeFromBackup', '<false/>'],
    ['explains the microphone', 'NSMicrophoneUsageDescription', '<string>Heartsay listens'],
    ['explains recognition', 'NSSpeechRecognitionUsageDescription', '<string>Heartsay turns'],
  ])('%s', (_, key, expectedValue) => {
    expect(readOutput(INFO_PLIST)).toContain(`<key>${key}</key>${expectedValue}`);
  });

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists all four orientations in %s',
    (key) => {
      const values = ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight']
        .map((orientation) => `<string>UIInterfaceOrientation${orientation}</string>`)
        .join('');

      expect(readOutput(INFO_PLIST)).toContain(`<key>${key}</key><array>${values}</array>`);
    },
  );

  it('targets iPhone and iPad', () => {
    expect(readOutput(XCODE_PROJECT)).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  it('has the bundle identifier', () => {
    expect(readOutput(XCODE_PROJECT)).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.heartsay\.app/);
  });

  it('has no push entitlement', () => {
    expect(readOutput('ios/Heartsay/Heartsay.entitlements')).not.toContain('aps-environment');
  });

  it.each([
    ['no tracking', '<key>NSPrivacyTracking</key><false/>'],
    ['no collected data', '<key>NSPrivacyCollectedDataTypes</key><array/>'],
    ['disk space access', 'NSPrivacyAccessedAPICategoryDiskSpace'],
    ['file timestamp access', 'NSPrivacyAccessedAPICategoryFileTimestamp'],
    ['boot time access', 'NSPrivacyAccessedAPICategorySystemBootTime'],
    ['user defaults access', 'NSPrivacyAccessedAPICategoryUserDefaults'],
  ])('declares %s in the privacy manifest', (_, expectedEntry) => {
    expect(readOutput(PRIVACY_MANIFEST)).toContain(expectedEntry);
  });
});

describe('the generated Android project', () => {
  it('declares only the internet, microphone and vibration permissions itself', () => {
    const matches = readOutput(ANDROID_MANIFEST).matchAll(
      /<uses-permission [^>]*?"(.+?)"(.*?)\/>/g,
    );
    const keptPermissions = [...matches]
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([, name]) => name);

    expect(keptPermissions).toEqual([
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s', (permission) => {
    expect(readOutput(ANDROID_MANIFEST)).toContain(`"${permission}" tools:node="remove"`);
  });

  it.each([
    ['includes the library in backups', 'android:allowBackup="true"'],
    ['allows every orientation', 'android:screenOrientation="unspecified"'],
    ['can query recognition services', 'android.speech.RecognitionService'],
  ])('%s', (_, expectedEntry) => {
    expect(readOutput(ANDROID_MANIFEST)).toContain(expectedEntry);
  });

  it.each([
    ['follows the system appearance', 'expo_system_ui_user_interface_style', 'automatic'],
    ['is not mirrored by a right-to-left system language', 'ExpoLocalization_supportsRTL', 'false'],
  ])('%s', (_, name, expectedValue) => {
    expect(readOutput('android/app/src/main/res/values/strings.xml')).toContain(
      `name="${name}" translatable="false">${expectedValue}<`,
    );
  });

  it('has the application id', () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'com.heartsay.app'");
  });

  it('raises the AsyncStorage limit to 256 MB', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  });
});

describe('the development build', () => {
  it.each([INFO_PLIST, ANDROID_MANIFEST])(
    "registers the URL scheme of the dev server's QR code in %s",
    (filePath) => {
      expect(readOutput(filePath)).toContain('exp+heartsay');
    },
  );
});

describe('the generated images', () => {
  it.each([
    'ios/Heartsay/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/Heartsay/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
    'ios/Heartsay/Images.xcassets/SplashScreenLogo.imageset/dark_image@3x.png',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
    'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
    'android/app/src/main/res/drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('include %s', (imagePath) => {
    expect(existsSync(path.join(outputDirectory, imagePath))).toBe(true);
  });
});
