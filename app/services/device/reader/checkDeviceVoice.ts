import { getAvailableVoicesAsync, type Voice as NativeVoice, VoiceQuality } from 'expo-speech';
import { Platform } from 'react-native';

import { hasSameScript, resolveLocale } from '@/domain/languages/resolveLocale';
import { getLanguageCode } from '@/domain/text/getLanguageCode';
import { SpeechSupport } from '@modules/speech-support';

import type { VoiceCheck } from '../../Synthesizer';
import { raceTimeout } from '../timing';

const VOICE_LIST_TIMEOUT_MS = 8_000;

/** Apple's sound-effect voices (Bells, Zarvox) and its robotic Eloquence voices (Grandma, Rocko). */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(?:speech\.synthesis\.voice|eloquence)\./;
/** expo-speech reports Apple's premium voices as `Default`, so only the identifier shows them. */
const PREMIUM_VOICE_PATTERN = /\bpremium\b/;

/** Selects the best installed voice for `locale` that works without the network. */
export async function checkDeviceVoice(locale: string): Promise<VoiceCheck> {
  const voices = await raceTimeout(listUsableVoices(), VOICE_LIST_TIMEOUT_MS).catch(() => null);
  if (!voices) return { status: 'checkFailed' };

  const voice = selectVoice(voices, locale);
  if (!voice) return { status: 'unavailable' };
  return { status: 'available', voice: { id: voice.identifier, locale: voice.language } };
}

/** On Android the list resolves once the engine has started. `stop` misses any earlier speech. */
async function listUsableVoices(): Promise<NativeVoice[]> {
  const [voices, networkVoiceIds] = await Promise.all([
    getAvailableVoicesAsync(),
    Platform.OS === 'android' ? SpeechSupport.getNetworkVoiceIds() : [],
  ]);
  if (voices.length === 0) throw new Error('The speech engine failed to start or has no voices');
  const excludedIds = new Set(networkVoiceIds);
  return voices.filter(
    ({ identifier }) => !excludedIds.has(identifier) && !NOVELTY_VOICE_PATTERN.test(identifier),
  );
}

function selectVoice(voices: readonly NativeVoice[], locale: string): NativeVoice | undefined {
  // A voice's tag has no script subtag. Only in Chinese does the region imply the script.
  const comparesScript = getLanguageCode(locale) === 'zh';
  const voiceLocales = voices
    .map(({ language }) => language)
    .filter((language) => !comparesScript || hasSameScript(locale, language));
  const closestLocale = resolveLocale(locale, voiceLocales);
  return voices
    .filter(({ language }) => language === closestLocale)
    .sort(compareVoices)
    .at(0);
}

/** Android lists voices in no fixed order, so the identifier breaks ties. */
function compareVoices(first: NativeVoice, second: NativeVoice): number {
  const qualityDifference = getQualityRank(second) - getQualityRank(first);
  return qualityDifference || (first.identifier < second.identifier ? -1 : 1);
}

function getQualityRank({ identifier, quality }: NativeVoice): number {
  if (PREMIUM_VOICE_PATTERN.test(identifier)) return 2;
  return quality === VoiceQuality.Enhanced ? 1 : 0;
}
