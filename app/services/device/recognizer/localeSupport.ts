import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { hasSameScript, resolveLocale } from '@/domain/languages/resolveLocale';
import { SpeechSupport } from '@modules/speech-support';

import type { Recognizer } from '../../Recognizer';
import { raceTimeout, waitMs } from '../timing';

/** Below Android 13, the library uses a recognition service that may send audio to a server. */
const MIN_ANDROID_API_LEVEL = 33;
const QUERY_TIMEOUT_MS = 3000;
const QUERY_ATTEMPT_COUNT = 3;
const QUERY_RETRY_DELAY_MS = 250;
const DOWNLOAD_TIMEOUT_MS = 30_000;

/** `nativeLocale` is the platform's own tag for the closest model. */
type LocaleSupport =
  | { availability: 'available' | 'downloadNeeded'; nativeLocale: string }
  | { availability: 'unavailable' | 'checkFailed' };

interface Models {
  installedLocales: string[];
  downloadableLocales: string[];
}

/** Another region's model can score a text, but a model that writes another script cannot. */
function findModelLocale(locale: string, nativeLocales: readonly string[]): string | null {
  const nativeLocale = resolveLocale(locale, nativeLocales);
  return nativeLocale !== null && hasSameScript(locale, nativeLocale) ? nativeLocale : null;
}

async function queryAndroidModels(): Promise<Models> {
  if (
    Number(Platform.Version) < MIN_ANDROID_API_LEVEL ||
    !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
  ) {
    return { installedLocales: [], downloadableLocales: [] };
  }
  // Without a package name, the query goes to the on-device service that start() uses.
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return { installedLocales, downloadableLocales: locales };
}

/** Each locale's check builds a native recognizer, so only those close to `locales` are checked. */
async function queryIosModels(locales: readonly string[]): Promise<Models> {
  // On iOS, the library's `installedLocales` includes locales that need a server.
  const { locales: nativeLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const installedLocales = await SpeechSupport.filterOnDeviceLocales(
    locales.flatMap((locale) => findModelLocale(locale, nativeLocales) ?? []),
  );
  // The first answer can be a false negative. Ask again, for every region of the language.
  const missingLocales = locales.filter((locale) => !findModelLocale(locale, installedLocales));
  const fallbackLocales = await SpeechSupport.filterOnDeviceLocales(
    nativeLocales.filter((nativeLocale) => findModelLocale(nativeLocale, missingLocales)),
  );
  return { installedLocales: [...installedLocales, ...fallbackLocales], downloadableLocales: [] };
}

/** Returns null if every attempt fails. Android's query often rejects after launch and can hang. */
async function queryModels(locales: readonly string[]): Promise<Models | null> {
  for (let attemptIndex = 0; attemptIndex < QUERY_ATTEMPT_COUNT; attemptIndex += 1) {
    if (attemptIndex > 0) await waitMs(QUERY_RETRY_DELAY_MS);
    const query = Platform.OS === 'ios' ? queryIosModels(locales) : queryAndroidModels();
    const models = await raceTimeout(query, QUERY_TIMEOUT_MS).catch(() => null);
    if (models) return models;
  }
  return null;
}

function getLocaleSupport(locale: string, models: Models | null): LocaleSupport {
  if (!models) return { availability: 'checkFailed' };
  const installedLocale = findModelLocale(locale, models.installedLocales);
  if (installedLocale) return { availability: 'available', nativeLocale: installedLocale };
  const downloadableLocale = findModelLocale(locale, models.downloadableLocales);
  if (downloadableLocale) {
    return { availability: 'downloadNeeded', nativeLocale: downloadableLocale };
  }
  return { availability: 'unavailable' };
}

export async function checkLocaleSupport(locale: string): Promise<LocaleSupport> {
  return getLocaleSupport(locale, await queryModels([locale]));
}

export const listAvailabilities: Recognizer['listAvailabilities'] = async (locales) => {
  const models = await queryModels(locales);
  return locales.map((locale) => getLocaleSupport(locale, models).availability);
};

export const downloadLanguage: Recognizer['downloadLanguage'] = async (locale) => {
  // The native download call does not check that an on-device service exists.
  const support = await checkLocaleSupport(locale);
  if (support.availability === 'available') return 'installed';
  if (support.availability !== 'downloadNeeded') return 'failed';
  try {
    const download = ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
      locale: support.nativeLocale,
    });
    const result = await raceTimeout(download, DOWNLOAD_TIMEOUT_MS);
    return result?.status === 'download_success' ? 'installed' : 'started';
  } catch {
    return 'failed';
  }
};
