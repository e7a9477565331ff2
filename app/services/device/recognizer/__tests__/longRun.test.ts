import { setUpRecognizer } from './setUpRecognizer';

const RUN_DURATION_MS = 25 * 60_000;
const WORD_DURATION_MS = 300;
const SHORT_PAUSE_MS = 1200;
const LONG_PAUSE_MS = 30_000;
const LINES_PER_LONG_PAUSE = 37;

/** Refrains, shared openings, digits and one-word lines are the hardest to tell from revisions. */
const LINES = [
  'the woods are lovely dark and deep but I have promises to keep',
  'and miles to go before I sleep',
  'and miles to go before I sleep',
  'friends',
  'romans',
  'we shall fight on the beaches',
  'we shall fight on the landing grounds',
  '87 years ago our fathers brought forth on this continent a new nation conceived in liberty',
  'yes we can',
  'yes we can',
];

describe('a 25-minute run with long pauses', () => {
  it.each([
    { stream: 'a final per line', hasFinals: true, isCumulative: false, endsInPauses: false },
    { stream: 'unmarked resets', hasFinals: false, isCumulative: false, endsInPauses: false },
    { stream: 'cumulative finals', hasFinals: true, isCumulative: true, endsInPauses: false },
    { stream: 'one growing partial', hasFinals: false, isCumulative: true, endsInPauses: false },
    { stream: 'finals and restarts', hasFinals: true, isCumulative: false, endsInPauses: true },
    { stream: 'partials and restarts', hasFinals: false, isCumulative: true, endsInPauses: true },
  ])('delivers each word once from $stream', async ({ hasFinals, isCumulative, endsInPauses }) => {
    const { library, startRun, stopRun, getSegments } = setUpRecognizer();
    await startRun();
    const endMs = Date.now() + RUN_DURATION_MS;
    const spokenWords: string[] = [];
    let nativeTranscript = '';

    for (let lineIndex = 0; Date.now() < endMs; lineIndex += 1) {
      for (const word of LINES[lineIndex % LINES.length]?.split(' ') ?? []) {
        jest.advanceTimersByTime(WORD_DURATION_MS);
        spokenWords.push(word);
        nativeTranscript += ` ${word}`;
        library.emitResult(nativeTranscript);
      }
      if (hasFinals) library.emitResult(nativeTranscript, true);

      const isLongPause = (lineIndex + 1) % LINES_PER_LONG_PAUSE === 0;
      const endsSession = isLongPause && endsInPauses;
      if (endsSession) library.failSession('no-speech');
      if (endsSession || !isCumulative) nativeTranscript = '';
      if (isLongPause) await jest.advanceTimersByTimeAsync(LONG_PAUSE_MS);
      else jest.advanceTimersByTime(SHORT_PAUSE_MS);
    }
    await stopRun();

    expect(spokenWords.length).toBeGreaterThan(2000);
    expect(getSegments().join(' ')).toBe(spokenWords.join(' '));
  });
});
