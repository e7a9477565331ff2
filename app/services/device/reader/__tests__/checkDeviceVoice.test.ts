import { Platform } from 'react-native';

import { MockSpeechEngine } from './MockSpeechEngine';
import { checkDeviceVoice } from '../checkDeviceVoice';

let mockEngine: MockSpeechEngine;

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: () => mockEngine.listVoices(),
}));
jest.mock('@modules/speech-support', () => ({
  SpeechSupport: { getNetworkVoiceIds: () => mockEngine.listNetworkVoiceIds() },
}));

const isAndroid = Platform.OS === 'android';

/** Returns the id of the selected voice, or the status when there is none. */
async function describeVoiceCheck(locale: string): Promise<string> {
  const voiceCheck = await checkDeviceVoice(locale);
  return voiceCheck.status === 'available' ? voiceCheck.voice.id : voiceCheck.status;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockEngine = new MockSpeechEngine();
});

it.each([
  { locale: 'en-GB', languages: ['en-US', 'en-GB'], expected: 'en-GB' },
  { locale: 'en-NZ', languages: ['en-IN', 'en-US'], expected: 'en-US' },
  { locale: 'ar-SA', languages: ['en-US', 'ar-001'], expected: 'ar-001' },
  { locale: 'he-IL', languages: ['iw-IL'], expected: 'iw-IL' },
  { locale: 'sr-Latn-RS', languages: ['sr-RS'], expected: 'sr-RS' },
  { locale: 'zh-TW', languages: ['zh-CN', 'zh-HK', 'zh-TW'], expected: 'zh-TW' },
  { locale: 'zh-HK', languages: ['zh-TW', 'yue-HK'], expected: 'yue-HK' },
  { locale: 'zh-TW', languages: ['zh-CN', 'zh-HK'], expected: 'unavailable' },
  { locale: 'fr-FR', languages: ['en-US'], expected: 'unavailable' },
])('gives $expected for $locale among $languages', async ({ locale, languages, expected }) => {
  mockEngine.voices = languages.map((language) => ({ identifier: language, language }));
  expect(await describeVoiceCheck(locale)).toBe(expected);
});

it.each(['com.apple.speech.synthesis.voice.Bells', 'com.apple.eloquence.en-US.Grandma'])(
  'skips the novelty voice %s',
  async (identifier) => {
    mockEngine.voices = [
      { identifier, language: 'en-US' },
      { identifier: 'com.apple.voice.compact.en-GB.Daniel', language: 'en-GB' },
    ];
    expect(await describeVoiceCheck('en-US')).toBe('com.apple.voice.compact.en-GB.Daniel');
  },
);

it('prefers an enhanced voice to a default one', async () => {
  mockEngine.voices.push({ identifier: 'petra', language: 'de-DE', quality: 'Enhanced' });
  expect(await describeVoiceCheck('de-DE')).toBe('petra');
});

it('prefers a premium voice to an enhanced one', async () => {
  mockEngine.voices = [
    { identifier: 'com.apple.voice.enhanced.en-US.Evan', language: 'en-US', quality: 'Enhanced' },
    { identifier: 'com.apple.voice.premium.en-US.Zoe', language: 'en-US', quality: 'Default' },
  ];
  expect(await describeVoiceCheck('en-US')).toBe('com.apple.voice.premium.en-US.Zoe');
});

it('breaks a tie by identifier, not by list order', async () => {
  mockEngine.voices.unshift({ identifier: 'petra', language: 'de-DE' });
  expect(await describeVoiceCheck('de-DE')).toBe('anna');
});

it('never selects a voice that Android lists as needing the network', async () => {
  mockEngine.voices = [{ identifier: 'anna', language: 'de-DE', needsNetwork: true }];
  expect(await describeVoiceCheck('de-DE')).toBe(isAndroid ? 'unavailable' : 'anna');
});

it('gives checkFailed when Android cannot list its network voices', async () => {
  mockEngine.listNetworkVoiceIds = () => Promise.reject(new Error('Engine failed to initialize'));
  expect(await describeVoiceCheck('de-DE')).toBe(isAndroid ? 'checkFailed' : 'anna');
});

it('gives checkFailed for an empty voice list', async () => {
  mockEngine.voices = [];
  expect(await describeVoiceCheck('de-DE')).toBe('checkFailed');
});

it('gives checkFailed when the engine has not answered after 8 seconds', async () => {
  mockEngine.isResponsive = false;
  const result = describeVoiceCheck('de-DE');
  await jest.advanceTimersByTimeAsync(8_000);
  expect(await result).toBe('checkFailed');
});
