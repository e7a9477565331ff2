import { parseText } from '@/domain/text/parseText';
import type { RecognizerEvent } from '@/services/Recognizer';

import { FakeRecognizer } from '../FakeRecognizer';

const ALPHABET = 'a b c d e f g h i j k l m n o p q r s t u v w x y z';

function startRun(settings: Partial<FakeRecognizer> = {}) {
  const recognizer = Object.assign(new FakeRecognizer(), settings);
  const events: RecognizerEvent[] = [];
  const segments: string[] = [];
  recognizer.start({ locale: 'en-US', expectedWords: parseText(ALPHABET).words }, (event) => {
    if (event.type !== 'volume') events.push(event);
    if (event.type === 'result' && event.isFinal) segments.push(event.transcript);
  });
  return { recognizer, events, segments };
}

beforeEach(() => jest.useFakeTimers());

describe('FakeRecognizer', () => {
  it('recites expectedWords with a drop and a substitution by default', () => {
    const { segments } = startRun();
    jest.advanceTimersByTime(20_000);

    expect(segments.join(' ')).toBe('a b c d e f g h i j k m n o p q r s t u v w something y z');
  });

  it('delivers only the words so far when the default script is stopped', () => {
    const { recognizer, segments } = startRun();
    jest.advanceTimersByTime(1200);
    recognizer.stop();

    expect(segments).toEqual(['a b c']);
  });

  it('delivers the rest of a typed transcript when it is stopped', () => {
    const { recognizer, segments } = startRun({ transcript: 'one two four' });
    jest.advanceTimersByTime(400);
    recognizer.stop();

    expect(segments).toEqual(['one two four']);
  });

  it('emits no result for an empty transcript', () => {
    const { recognizer, events } = startRun({ transcript: '' });
    jest.advanceTimersByTime(5000);
    recognizer.stop();

    expect(events).toEqual([{ type: 'start' }, { type: 'end' }]);
  });

  it('ends with errorCause after six words', () => {
    const { events } = startRun({ errorCause: 'interrupted' });
    jest.advanceTimersByTime(5000);

    expect(events.slice(-3)).toEqual([
      { type: 'result', transcript: 'a b c d e f', isFinal: true },
      { type: 'error', cause: 'interrupted' },
      { type: 'end' },
    ]);
  });

  it('emits nothing after abort', () => {
    const { recognizer, events } = startRun();
    recognizer.abort();
    jest.advanceTimersByTime(5000);

    expect(events).toEqual([{ type: 'start' }]);
  });

  it.each([
    [{ permission: 'blocked' }, 'permissionDenied'],
    [{ availability: 'unavailable' }, 'languageUnavailable'],
  ] as const)('refuses to start with %j', (settings, cause) => {
    expect(startRun(settings).events).toEqual([{ type: 'error', cause }, { type: 'end' }]);
  });

  it('becomes available after a download', async () => {
    const recognizer = new FakeRecognizer();
    recognizer.availability = 'downloadNeeded';
    await recognizer.downloadLanguage('en-US');

    expect(await recognizer.getAvailability('en-US')).toBe('available');
  });
});
