import { buildPassage, sliceSpeech, SPEECH } from '../../scoring/__tests__/scoreText';
import { listIndexes } from '../../text/ranges';
import { createPositionTracker, type TrackedPosition } from '../createPositionTracker';

type Tracker = ReturnType<typeof createPositionTracker>;

function createTracker(body = SPEECH): Tracker {
  return createPositionTracker(buildPassage(body));
}

/** Sends `transcript` as an open segment that grows by one word, and returns every position. */
function replayWords(track: Tracker, transcript: string): TrackedPosition[] {
  const words = transcript.split(' ');
  return words.map((_, index) =>
    track({ transcript: words.slice(0, index + 1).join(' '), isFinal: false }),
  );
}

function listSpokenIndexes(position: TrackedPosition | undefined): number[] {
  return listIndexes({ start: 0, end: 100 }).filter((index) => position?.spokenIndexes.has(index));
}

describe('following the speaker', () => {
  it('advances by one for each word', () => {
    const positions = replayWords(createTracker(), SPEECH);
    expect(positions.map(({ nextWordIndex }) => nextWordIndex)).toEqual(
      listIndexes({ start: 1, end: 62 }),
    );
  });

  it('keeps in each snapshot only the words spoken until then', () => {
    const positions = replayWords(createTracker(), SPEECH);
    expect(listSpokenIndexes(positions[19])).toEqual(listIndexes({ start: 0, end: 20 }));
  });

  it('leaves a misheard word unspoken', () => {
    expect(listSpokenIndexes(replayWords(createTracker(), 'now we are busy in a').at(-1))).toEqual([
      0, 1, 2, 4, 5,
    ]);
  });

  it('leaves a skipped passage unspoken', () => {
    const positions = replayWords(createTracker(), `${sliceSpeech(0, 3)} ${sliceSpeech(45, 49)}`);
    expect(listSpokenIndexes(positions.at(-1))).toEqual([0, 1, 2, 45, 46, 47, 48]);
  });

  it('goes back after a restart', () => {
    const positions = replayWords(createTracker(), `${sliceSpeech(0, 30)} ${sliceSpeech(9, 13)}`);
    expect(positions.at(-1)?.nextWordIndex).toBe(13);
  });

  it('waits during an ad-lib', () => {
    const positions = replayWords(
      createTracker(),
      `${sliceSpeech(0, 4)} sorry let me think about that or we have to stop`,
    );
    expect(positions.at(-1)?.nextWordIndex).toBe(4);
  });

  it('moves to the next occurrence of a refrain after a skipped line', () => {
    const track = createTracker('rise up singing\nthough night is long\nrise up singing\nat dawn');
    expect(replayWords(track, 'rise up singing though rise up singing').at(-1)?.nextWordIndex).toBe(
      10,
    );
  });

  it('reveals a number only when all of it is spoken', () => {
    const positions = replayWords(
      createTracker('reached 2.5M users'),
      'reached two point five million',
    );
    expect(positions.map(({ nextWordIndex }) => nextWordIndex)).toEqual([1, 1, 1, 1, 2]);
  });

  it('follows a script without spaces', () => {
    const body = '君不见黄河之水天上来，奔流到海不复回。';
    const track = createPositionTracker(buildPassage(body, { locale: 'zh-CN' }));
    track({ transcript: body.slice(0, 16), isFinal: false });
    expect(track({ transcript: body, isFinal: false }).nextWordIndex).toBe(17);
  });

  it('applies acceptedSpellings', () => {
    const acceptedSpellings = [{ word: 'Siobhán', heard: 'shove on' }];
    const track = createPositionTracker(buildPassage('to Siobhán and Tom', { acceptedSpellings }));
    expect(track({ transcript: 'to shove on', isFinal: false }).nextWordIndex).toBe(2);
  });

  it('reports the indexes of a section in the whole text', () => {
    const track = createPositionTracker(
      buildPassage(SPEECH, { wordRange: { start: 24, end: 34 } }),
    );
    const position = track({ transcript: 'we are', isFinal: false });
    expect(position.nextWordIndex).toBe(26);
    expect(listSpokenIndexes(position)).toEqual([24, 25]);
  });
});

describe('segments', () => {
  it('withdraws words that a revised partial result no longer has', () => {
    const track = createTracker();
    replayWords(track, 'now we are engaged');
    expect(listSpokenIndexes(track({ transcript: 'now we arrange', isFinal: false }))).toEqual([
      0, 1,
    ]);
  });

  it.each([
    ['longer', `well then so ${sliceSpeech(0, 41)}`],
    ['shorter', sliceSpeech(5, 41)],
  ])('loses no word when a revision makes the start of the segment %s', (_, transcript) => {
    const track = createTracker();
    replayWords(track, sliceSpeech(0, 40));
    expect(listSpokenIndexes(track({ transcript, isFinal: false }))).toEqual(
      listIndexes({ start: 0, end: 41 }),
    );
  });

  it('continues a number across a final result', () => {
    const track = createTracker('back in 1999 we met');
    track({ transcript: 'back in nineteen', isFinal: true });
    expect(track({ transcript: 'ninety nine', isFinal: false }).nextWordIndex).toBe(3);
  });

  it('keeps the open words when the final result is empty', () => {
    const track = createTracker();
    replayWords(track, 'now we are');
    expect(track({ transcript: '', isFinal: true }).nextWordIndex).toBe(3);
  });

  it('treats a much shorter transcript as a new segment', () => {
    const track = createTracker();
    replayWords(track, sliceSpeech(0, 34));
    expect(track({ transcript: 'We have', isFinal: false }).nextWordIndex).toBe(36);
  });
});
