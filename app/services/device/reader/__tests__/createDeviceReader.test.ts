import type { SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

import { MockSpeechEngine, START_DELAY_MS, UTTERANCE_DURATION_MS } from './MockSpeechEngine';
import type { ReaderEvent } from '../../../Reader';
import { createDeviceReader } from '../createDeviceReader';

let mockEngine: MockSpeechEngine;

// The mock has no `pause` or `resume`, as Android has none.
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: () => mockEngine.listVoices(),
  speak: (text: string, options: SpeechOptions) => mockEngine.speak(text, options),
  stop: () => mockEngine.stop(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    setCategoryIOS: ({ category, mode }: { category: string; mode: string }) =>
      mockEngine.configureAudioSession(`${category}/${mode}`),
    setAudioSessionActiveIOS: (isActive: boolean) =>
      mockEngine.configureAudioSession(isActive ? 'activate' : 'deactivate'),
  },
}));
jest.mock('@modules/speech-support', () => ({
  SpeechSupport: { getNetworkVoiceIds: () => mockEngine.listNetworkVoiceIds() },
}));

const isIos = Platform.OS === 'ios';

function startReading(sentences = ['Eins.', 'Zwei.'], rate = 1) {
  const reader = createDeviceReader();
  const events: ReaderEvent[] = [];
  const voice = { id: 'anna', locale: 'de-DE' };
  const options = { rate, isLooping: false, hasRepeatGap: false };
  const speakFrom = (startIndex: number) =>
    reader.speak({ sentences, startIndex, voice, options }, (event) => events.push(event));
  speakFrom(0);
  return { reader, events, speakFrom };
}

function listSpokenTexts(): string[] {
  return mockEngine.utterances.map(({ text }) => text);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockEngine = new MockSpeechEngine();
});

describe('speaking', () => {
  it('emits a boundary for each sentence, then end', () => {
    const { events } = startReading();
    jest.runAllTimers();
    expect(events).toEqual([
      { type: 'boundary', sentenceIndex: 0 },
      { type: 'boundary', sentenceIndex: 1 },
      { type: 'end' },
    ]);
  });

  it('passes the voice id, with the bare language on Android', () => {
    startReading();
    const expectedOptions = { voice: 'anna', language: isIos ? 'de-DE' : 'de' };
    expect(mockEngine.utterances[0]?.options).toMatchObject(expectedOptions);
  });

  it.each([
    { rate: 0.5, iosRate: 0.5 },
    { rate: 1, iosRate: 1 },
    { rate: 1.5, iosRate: 1.167 },
  ])('passes rate $rate unchanged on Android and as $iosRate on iOS', ({ rate, iosRate }) => {
    startReading(['Eins.'], rate);
    expect(mockEngine.utterances[0]?.options.rate).toBeCloseTo(isIos ? iosRate : rate);
  });

  it('ignores the callback that follows pause', () => {
    const { reader, events } = startReading();
    jest.advanceTimersByTime(START_DELAY_MS);
    reader.pause();
    jest.runAllTimers();
    expect(events).toEqual([{ type: 'boundary', sentenceIndex: 0 }]);
  });

  it('ignores the callback of a replaced utterance', () => {
    const { events, speakFrom } = startReading();
    speakFrom(1);
    jest.advanceTimersByTime(UTTERANCE_DURATION_MS - 1);
    expect(events).toEqual([{ type: 'boundary', sentenceIndex: 1 }]);
  });

  it('resumes by speaking the paused sentence again', () => {
    const { reader } = startReading();
    reader.pause();
    reader.resume();
    jest.runAllTimers();
    expect(listSpokenTexts()).toEqual(['Eins.', 'Eins.', 'Zwei.']);
  });
});

describe('a sentence of 20,000 characters', () => {
  const sentence = 'Wort '.repeat(4_000);

  it('is spoken in full', () => {
    startReading([sentence]);
    jest.runAllTimers();
    expect(listSpokenTexts().join('')).toBe(sentence);
  });

  it('has one boundary', () => {
    const { events } = startReading([sentence]);
    jest.runAllTimers();
    expect(events.filter(({ type }) => type === 'boundary')).toHaveLength(1);
  });

  it('starts no further chunk after pause', () => {
    startReading([sentence]).reader.pause();
    jest.runAllTimers();
    expect(mockEngine.utterances).toHaveLength(1);
  });
});

describe('failures', () => {
  it('emits error when speech has not started after 8 seconds', () => {
    mockEngine.isResponsive = false;
    const { events } = startReading();
    jest.advanceTimersByTime(8_000);
    expect(events).toEqual([{ type: 'error' }]);
  });

  it('emits error when the engine reports one', () => {
    const { events } = startReading();
    mockEngine.utterances[0]?.options.onError?.(new Error());
    jest.runAllTimers();
    expect(events).toEqual([{ type: 'error' }]);
  });

  it('emits interrupted when the system stops the speech', () => {
    const { events } = startReading();
    mockEngine.utterances[0]?.options.onStopped?.();
    jest.runAllTimers();
    expect(events).toEqual([{ type: 'interrupted' }]);
  });
});

describe('an utterance that stalls after it has started', () => {
  function startStalledReading(sentence: string, rate: number) {
    const reading = startReading([sentence], rate);
    jest.advanceTimersByTime(START_DELAY_MS);
    mockEngine.stall();
    return reading;
  }

  it.each([
    { elapsedMs: 19_999, expectedType: 'progress' },
    { elapsedMs: 20_000, expectedType: 'interrupted' },
  ])('has last event $expectedType $elapsedMs ms after a word', ({ elapsedMs, expectedType }) => {
    const { events } = startStalledReading('Eins zwei.', 1);
    mockEngine.emitWord(5);
    jest.advanceTimersByTime(elapsedMs);
    expect(events.at(-1)?.type).toBe(expectedType);
  });

  it.each([
    { elapsedMs: 119_999, expectedType: 'boundary' },
    { elapsedMs: 120_000, expectedType: 'interrupted' },
  ])(
    'has last event $expectedType after $elapsedMs ms of 100 slow characters without word events',
    ({ elapsedMs, expectedType }) => {
      const { events } = startStalledReading('Wort '.repeat(20), 0.5);
      jest.advanceTimersByTime(elapsedMs);
      expect(events.at(-1)?.type).toBe(expectedType);
    },
  );
});

describe('the audio session, which only iOS has', () => {
  it('gets the playback category before speech', () => {
    startReading();
    expect(mockEngine.calls).toEqual(isIos ? ['playback/spokenAudio', 'speak'] : ['speak']);
  });

  it('gets the category again for a later request', async () => {
    const { speakFrom } = startReading();
    await jest.runAllTimersAsync();
    speakFrom(0);
    expect(mockEngine.calls.at(-2)).toBe(isIos ? 'playback/spokenAudio' : 'speak');
  });

  it('is deactivated after the last sentence', async () => {
    startReading();
    await jest.runAllTimersAsync();
    expect(mockEngine.calls.at(-1)).toBe(isIos ? 'deactivate' : 'speak');
  });

  it('stays active when a request is replaced', async () => {
    startReading().speakFrom(1);
    await jest.advanceTimersByTimeAsync(START_DELAY_MS);
    expect(mockEngine.calls).not.toContain('deactivate');
  });

  it('is untouched by stop without a request', async () => {
    createDeviceReader().stop();
    await jest.runAllTimersAsync();
    expect(mockEngine.calls).toEqual([]);
  });

  it('does not prevent speech when it refuses the category', () => {
    mockEngine.isAudioSessionBusy = true;
    startReading();
    expect(listSpokenTexts()).toEqual(['Eins.']);
  });
});
