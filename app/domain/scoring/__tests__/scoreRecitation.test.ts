import type { WordOp } from '../../records/recitation';
import { listIndexes } from '../../text/ranges';
import type { RecitationScore } from '../scoreRecitation';
import { scoreText, sliceSpeech, SPEECH } from './scoreText';

function listOpIndexes({ ops }: RecitationScore, type: WordOp['type']): number[] {
  return ops.filter((op) => op.type === type).map(({ index }) => index);
}

function listNonMatches({ ops }: RecitationScore): WordOp[] {
  return ops.filter(({ type }) => type !== 'match');
}

describe('ops', () => {
  it.each(['one two four', '124'])('drops "three" when the transcript is "%s"', (transcript) => {
    const score = scoreText('one two three four', transcript);
    expect(score.scorePct).toBe(75);
    expect(listNonMatches(score)).toEqual([{ index: 2, type: 'drop', heard: null }]);
  });

  it('pairs unmatched words between two matches as substitutions', () => {
    expect(listNonMatches(scoreText('the old grey cat ran', 'the big dog ran'))).toEqual([
      { index: 1, type: 'sub', heard: 'big' },
      { index: 2, type: 'sub', heard: 'dog' },
      { index: 3, type: 'drop', heard: null },
    ]);
  });

  it('gives an extra the index of the word that follows it', () => {
    expect(listNonMatches(scoreText('good evening', 'so good evening all'))).toEqual([
      { index: 0, type: 'extra', heard: 'so' },
      { index: 2, type: 'extra', heard: 'all' },
    ]);
  });

  it('substitutes a real word rather than the hesitation before it', () => {
    expect(listNonMatches(scoreText('the cat ran', 'the um dog ran'))).toEqual([
      { index: 1, type: 'extra', heard: 'um' },
      { index: 1, type: 'sub', heard: 'dog' },
    ]);
  });

  it('substitutes a filler that takes the position of one word', () => {
    expect(listNonMatches(scoreText('the light fell', 'the like fell'))).toEqual([
      { index: 1, type: 'sub', heard: 'like' },
    ]);
  });

  it('matches a filler word of the text between two misses', () => {
    expect(
      listOpIndexes(scoreText('my love is like a rose', 'my love was like the rose'), 'match'),
    ).toEqual([0, 1, 3, 5]);
  });

  it('substitutes a whole heard number for one word', () => {
    expect(listNonMatches(scoreText('all 20 guests', 'all twenty five guests'))).toEqual([
      { index: 1, type: 'sub', heard: 'twenty five' },
    ]);
  });

  it('keeps the correct part of a number whose scale is wrong', () => {
    expect(
      listOpIndexes(scoreText('over three million users', 'over three billion users'), 'match'),
    ).toEqual([0, 1, 3]);
  });
});

describe('alignment', () => {
  it('marks a skipped passage as one contiguous drop', () => {
    const score = scoreText(SPEECH, `${sliceSpeech(0, 9)} ${sliceSpeech(34)}`);
    expect(listOpIndexes(score, 'drop')).toEqual(listIndexes({ start: 9, end: 34 }));
  });

  it.each([
    ['we will rise', [0, 1, 2]],
    ['long we will rise', [6, 7, 8, 9]],
    ['we will rise again', [7, 8, 9, 10]],
  ])('credits the refrain in "%s" to the words %j', (transcript, expectedIndexes) => {
    const score = scoreText('we will rise\nthough night is long\nwe will rise again', transcript);
    expect(listOpIndexes(score, 'match')).toEqual(expectedIndexes);
  });

  it.each([
    ['we began in May', 'we began in we began in May'],
    ['all 25 guests', 'all twenty twenty five guests'],
    ['all 200 guests', 'all two hundred two hundred guests'],
    ['all 25 guests', 'all twenty um five guests'],
    ['all 25 guests', 'all twenty you know five guests'],
    ['we raised $2.5M', 'we raised two point five like million dollars'],
    ['Ah, distinctly I remember', 'um ah distinctly I remember'],
    ['four score', 'testing one two three four score'],
    ['one two three four', 'one two seven three four five'],
  ])('scores "%s" 100 despite the extras in "%s"', (body, transcript) => {
    expect(scoreText(body, transcript).scorePct).toBe(100);
  });

  it('finds a skip in a long list of numbers that were heard as words', () => {
    const body = `${'21 32 43 '.repeat(20)} ${'99 '.repeat(80)} ${'54 65 76 '.repeat(20)}`;
    const transcript =
      'twenty one thirty two forty three '.repeat(20) +
      'fifty four sixty five seventy six '.repeat(20);
    expect(listOpIndexes(scoreText(body, transcript), 'drop')).toEqual(
      listIndexes({ start: 60, end: 140 }),
    );
  });
});

describe('stopping early', () => {
  const withAdLib = `${sliceSpeech(0, 9)} um and that is all for today`;

  it('reaches only the last run of three matches', () => {
    expect(scoreText(SPEECH, withAdLib)).toMatchObject({
      scorePct: 15,
      notReachedIndex: 9,
      reachedLastLine: false,
    });
  });

  it('turns scattered matches after that run into extras', () => {
    expect(listOpIndexes(scoreText(SPEECH, withAdLib), 'extra')).toEqual([9, 9, 9, 9, 9, 9, 9]);
  });

  it('does not credit a restart to later text that shares its words', () => {
    const opening = 'we go to the hills and we go to the sea at dawn';
    const body = `${opening} so they go to the town or the hills while we sleep by the sea in tents`;
    expect(scoreText(`${body} ${SPEECH}`, `${opening} ${opening}`).notReachedIndex).toBe(13);
  });

  it('does not credit the next refrain to a restarted stanza', () => {
    const stanza = 'the river runs beneath the hill and all is still\ncarry me home again';
    const body = `${stanza}\n\n${sliceSpeech(0, 24)}\ncarry me home again`;
    expect(scoreText(body, `${stanza} ${stanza}`).notReachedIndex).toBe(14);
  });

  it('credits the last word after a filler that the later text contains', () => {
    const body = `${sliceSpeech(0, 24)} As you know, it did.`;
    expect(scoreText(body, 'now we are you know engaged').notReachedIndex).toBe(4);
  });

  it('treats a short remainder as ordinary drops', () => {
    expect(scoreText(SPEECH, sliceSpeech(0, 50))).toMatchObject({
      notReachedIndex: null,
      reachedLastLine: true,
    });
  });

  it('credits an opening of fewer than three words', () => {
    expect(scoreText(SPEECH, 'now we').notReachedIndex).toBe(2);
  });

  it('reaches an ending in which every third word is misheard', () => {
    const ending = sliceSpeech(34).replace(/\S+( \S+ \S+)/g, 'oops$1');
    expect(scoreText(SPEECH, `${sliceSpeech(0, 34)} ${ending}`).notReachedIndex).toBeNull();
  });

  it('credits the last words after an ad-lib that has more chance matches', () => {
    const transcript = `${sliceSpeech(0, 6)} or so and on to that for who ${sliceSpeech(6, 9)}`;
    expect(scoreText(SPEECH, transcript).notReachedIndex).toBe(9);
  });

  it('reaches nothing when the transcript is empty', () => {
    expect(scoreText(SPEECH, '')).toMatchObject({
      scorePct: 0,
      heardWords: [],
      notReachedIndex: 0,
    });
  });
});

describe('a section run', () => {
  it('is scored on its own words, with indexes in the whole text', () => {
    const score = scoreText(SPEECH, sliceSpeech(24, 33), { wordRange: { start: 24, end: 34 } });
    expect(score).toMatchObject({ scorePct: 90, reachedLastLine: true });
    expect(listOpIndexes(score, 'drop')).toEqual([33]);
  });

  it('reports notReachedIndex in the whole text', () => {
    expect(
      scoreText(SPEECH, sliceSpeech(24, 30), { wordRange: { start: 24, end: 61 } }).notReachedIndex,
    ).toBe(30);
  });
});

describe('acceptedSpellings', () => {
  const acceptedSpellings = [{ word: 'Siobhán', heard: 'Shove on' }];

  it('accepts the confirmed transcription of a word', () => {
    expect(
      listNonMatches(scoreText('to SIOBHÁN and Tom', 'to shove on and Tom', { acceptedSpellings })),
    ).toEqual([]);
  });

  it('does not accept the word in place of its transcription', () => {
    expect(scoreText('shove on', 'Siobhán', { acceptedSpellings }).scorePct).toBe(0);
  });

  it('accepts a confirmed number that begins with the right words', () => {
    const overrides = { acceptedSpellings: [{ word: '20', heard: 'twenty two' }] };
    expect(scoreText('all 20', 'all twenty two', overrides).scorePct).toBe(100);
  });
});
