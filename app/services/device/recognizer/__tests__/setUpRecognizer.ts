import { Platform } from 'react-native';

import { MockSpeechLibrary, NATIVE_START_DELAY_MS } from './MockSpeechLibrary';
import type { RecognitionRequest, RecognizerEvent } from '../../../Recognizer';
import { createDeviceRecognizer } from '../createDeviceRecognizer';

interface CacheEntry {
  name: string;
  delete: () => void;
}

let mockModules: { library: unknown; speechSupport: unknown; cacheEntries: CacheEntry[] };

jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockModules.library;
  },
}));
jest.mock('@modules/speech-support', () => ({
  get SpeechSupport() {
    return mockModules.speechSupport;
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { list: () => mockModules.cacheEntries } },
}));

beforeEach(() => {
  jest.useFakeTimers();
  setApiLevel(34);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

export function setApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

/** Overrides the preset's platform, for behaviour that exists on only one. */
export function setPlatform(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}

/** Creates the real recognizer over mocks of its native modules. */
export function setUpRecognizer(cacheEntries: CacheEntry[] = []) {
  const library = new MockSpeechLibrary();
  const filterOnDeviceLocales = jest.fn((locales: string[]) =>
    Promise.resolve(locales.filter((locale) => library.onDeviceLocales.includes(locale))),
  );
  const getAudioMode = jest.fn(() => 0);
  const speechSupport = Platform.OS === 'ios' ? { filterOnDeviceLocales } : { getAudioMode };
  mockModules = { library, speechSupport, cacheEntries };

  const recognizer = createDeviceRecognizer();
  const events: RecognizerEvent[] = [];

  function requestRun(overrides: Partial<RecognitionRequest> = {}): void {
    const request = { locale: 'en-US', expectedWords: [], ...overrides };
    recognizer.start(request, (event) => events.push(event));
  }

  return {
    library,
    filterOnDeviceLocales,
    getAudioMode,
    recognizer,
    events,
    requestRun,
    startRun: async (overrides?: Partial<RecognitionRequest>) => {
      requestRun(overrides);
      await jest.advanceTimersByTimeAsync(NATIVE_START_DELAY_MS);
    },
    stopRun: async () => {
      recognizer.stop();
      await jest.advanceTimersByTimeAsync(10);
    },
    getSegments: () =>
      events.flatMap((event) => (event.type === 'result' && event.isFinal ? event.transcript : [])),
    /** Returns `start`, the error causes and `end`, in order. */
    getLifecycle: () =>
      events
        .filter(({ type }) => type !== 'result' && type !== 'volume')
        .map((event) => (event.type === 'error' ? event.cause : event.type)),
  };
}
