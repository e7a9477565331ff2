import { FakeSynthesizer } from '@dev/FakeSynthesizer';

import type { PlaybackOptions, ReaderEvent } from '../Reader';
import { SentenceReader } from '../SentenceReader';

/** At the fake's 400 ms a word, these take 2,000 ms and 400 ms. */
const LONG_SENTENCE = 'One two three four five.';
const SHORT_SENTENCE = 'Six.';

function startReading(optionOverrides: Partial<PlaybackOptions> = {}, startIndex = 0) {
  const synthesizer = new FakeSynthesizer();
  const reader = new SentenceReader(synthesizer);
  const options = { rate: 1, isLooping: false, hasRepeatGap: false, ...optionOverrides };
  const voice = { id: 'voice', locale: 'en-US' };
  const request = { sentences: [LONG_SENTENCE, SHORT_SENTENCE], startIndex, voice, options };
  const events: ReaderEvent[] = [];
  reader.speak(request, (event) => events.push(event));
  return {
    synthesizer,
    reader,
    request,
    events,
    listEvents: (type: ReaderEvent['type']) => events.filter((event) => event.type === type),
    updateOptions: (changes: Partial<PlaybackOptions>) =>
      reader.setOptions({ ...options, ...changes }),
  };
}

beforeEach(() => jest.useFakeTimers());

describe('speak', () => {
  it('emits one boundary per sentence', () => {
    const { listEvents } = startReading();
    jest.runAllTimers();
    expect(listEvents('boundary')).toMatchObject([{ sentenceIndex: 0 }, { sentenceIndex: 1 }]);
  });

  it('emits end after the last sentence', () => {
    const { events } = startReading();
    jest.advanceTimersByTime(2_400);
    expect(events.at(-1)).toEqual({ type: 'end' });
  });

  it('starts at startIndex', () => {
    expect(startReading({}, 1).synthesizer.spokenTexts).toEqual([SHORT_SENTENCE]);
  });

  it('reports progress as a share of the sentence', () => {
    const { events } = startReading();
    jest.advanceTimersByTime(800);
    expect(events.at(-1)).toEqual({ type: 'progress', spokenShare: 8 / 24 });
  });

  it('returns to the first sentence when isLooping is true', () => {
    const { synthesizer } = startReading({ isLooping: true }, 1);
    jest.advanceTimersByTime(400);
    expect(synthesizer.spokenTexts).toEqual([SHORT_SENTENCE, LONG_SENTENCE]);
  });

  it('sends no event to the listener of a replaced request', () => {
    const { reader, request, events } = startReading();
    reader.speak(request, () => undefined);
    jest.runAllTimers();
    expect(events).toEqual([]);
  });

  it.each(['error', 'interrupted'] as const)('finishes with %s from the synthesizer', (type) => {
    const { synthesizer, events } = startReading({ isLooping: true });
    synthesizer.failure = type;
    jest.runAllTimers();
    expect(events.at(-1)).toEqual({ type });
  });
});

describe('pause, resume and stop', () => {
  it('starts no sentence while paused', () => {
    const { reader, synthesizer } = startReading();
    reader.pause();
    jest.runAllTimers();
    expect(synthesizer.spokenTexts).toEqual([LONG_SENTENCE]);
  });

  it('resumes at the start of the paused sentence', () => {
    const { reader, synthesizer } = startReading();
    jest.advanceTimersByTime(2_100);
    reader.pause();
    reader.resume();
    expect(synthesizer.spokenTexts).toEqual([LONG_SENTENCE, SHORT_SENTENCE, SHORT_SENTENCE]);
  });

  it('ignores resume while speaking', () => {
    const { reader, synthesizer } = startReading();
    reader.resume();
    expect(synthesizer.spokenTexts).toEqual([LONG_SENTENCE]);
  });

  it('ignores resume after stop', () => {
    const { reader, synthesizer } = startReading();
    reader.stop();
    reader.resume();
    expect(synthesizer.isSpeaking).toBe(false);
  });
});

describe('the repeat gap', () => {
  it.each([
    { rate: 1, startIndex: 0, durationMs: 2_000 },
    { rate: 0.5, startIndex: 0, durationMs: 4_000 },
    { rate: 1, startIndex: 1, durationMs: 1_500 },
  ])(
    'lasts $durationMs ms after sentence $startIndex at rate $rate',
    ({ rate, startIndex, durationMs }) => {
      const { listEvents } = startReading({ rate, hasRepeatGap: true }, startIndex);
      jest.runAllTimers();
      expect(listEvents('gap')[0]).toEqual({ type: 'gap', durationMs });
    },
  );

  it('lasts 1,500 ms after an utterance that is done without a start event', () => {
    jest.advanceTimersByTime(60_000);
    const { reader, request, synthesizer } = startReading({ hasRepeatGap: true });
    const listener = jest.fn();
    synthesizer.speak = (_utterance, emitEvent) => emitEvent({ type: 'done' });
    reader.speak(request, listener);
    expect(listener.mock.calls).toEqual([[{ type: 'gap', durationMs: 1_500 }]]);
  });

  it('ends when hasRepeatGap is turned off', () => {
    const { synthesizer, updateOptions } = startReading({ hasRepeatGap: true });
    jest.advanceTimersByTime(2_100);
    updateOptions({ hasRepeatGap: false });
    expect(synthesizer.spokenTexts).toEqual([LONG_SENTENCE, SHORT_SENTENCE]);
  });

  it('is cancelled by pause', () => {
    const { reader, synthesizer } = startReading({ hasRepeatGap: true });
    jest.advanceTimersByTime(2_100);
    reader.pause();
    jest.runAllTimers();
    expect(synthesizer.spokenTexts).toEqual([LONG_SENTENCE]);
  });
});

describe('a rate change', () => {
  it('restarts the sentence once for a series of changes', () => {
    const { synthesizer, updateOptions } = startReading();
    for (const rate of [1.1, 1.2, 1.3]) {
      jest.advanceTimersByTime(100);
      updateOptions({ rate });
    }
    jest.advanceTimersByTime(300);
    expect(synthesizer.utterances).toMatchObject([
      { text: LONG_SENTENCE, rate: 1 },
      { text: LONG_SENTENCE, rate: 1.3 },
    ]);
  });

  it('does not restart a sentence that began at the new rate', () => {
    const { synthesizer, updateOptions } = startReading();
    jest.advanceTimersByTime(1_900);
    updateOptions({ rate: 0.5 });
    jest.runAllTimers();
    expect(synthesizer.utterances).toMatchObject([
      { rate: 1 },
      { text: SHORT_SENTENCE, rate: 0.5 },
    ]);
  });

  it('does not end a pause', () => {
    const { reader, synthesizer, updateOptions } = startReading();
    reader.pause();
    updateOptions({ rate: 0.5 });
    jest.runAllTimers();
    expect(synthesizer.spokenTexts).toEqual([LONG_SENTENCE]);
  });
});
