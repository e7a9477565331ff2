import { setPlatform } from './setUpRecognizer';
import { TranscriptAccumulator } from '../TranscriptAccumulator';

/** A partial result, a final result, or a pause in milliseconds. */
type Step = string | { final: string } | number;

function accumulateSegments(steps: Step[]): string[] {
  const segments: string[] = [];
  const accumulator = new TranscriptAccumulator((transcript, isFinal) => {
    if (isFinal) segments.push(transcript);
  });
  for (const step of steps) {
    if (typeof step === 'number') jest.advanceTimersByTime(step);
    else if (typeof step === 'string') accumulator.addResult(step, false);
    else accumulator.addResult(step.final, true);
  }
  accumulator.closeSegment();
  return segments;
}

describe('TranscriptAccumulator', () => {
  it.each<[string, Step[], string]>([
    ['a rewritten first word', ['ice', 'I scream'], 'I scream'],
    ['rewritten opening words', ['for sore an', 'Four score and seven'], 'Four score and seven'],
    ['digits in a partial', ['one two three four', '1234'], '1234'],
    ['digits in a late final', ['one two three four', 2000, { final: '1234' }], '1234'],
    ['a word completed after a pause', ['inter', 2000, 'international'], 'international'],
    ['an extension after a pause', ['Friends', 5000, 'friends, Romans'], 'friends, Romans'],
    ['an empty partial', ['to be or', '', 'to be or not'], 'to be or not'],
    ['a repeated final', [{ final: 'to be or not' }, { final: ' to be or not' }], 'to be or not'],
    ['a Chinese revision', ['窗前明月光', '床前明月光疑是'], '床前明月光疑是'],
  ])('keeps one segment for %s', (_, steps, expectedSegment) => {
    expect(accumulateSegments(steps)).toEqual([expectedSegment]);
  });

  it.each<[string, Step[], string[]]>([
    ['one word on each side of a pause', ['Friends', 2000, 'Romans'], ['Friends', 'Romans']],
    ['a reset to the same opening', ['yes we can', 2000, 'yes we'], ['yes we can', 'yes we']],
    ['a reset to a number', ['thank you all so much', 2000, '25'], ['thank you all so much', '25']],
    ['speech after an empty final', ['hello', { final: '' }, 'world'], ['hello', 'world']],
    ['a reset just after a late revision', ['hi a', 1500, 'hi all', 'we'], ['hi all', 'we']],
    ['a Chinese reset', ['床前明月光', '疑', '疑是地上霜'], ['床前明月光', '疑是地上霜']],
  ])('starts a second segment for %s', (_, steps, expectedSegments) => {
    expect(accumulateSegments(steps)).toEqual(expectedSegments);
  });

  it('accepts a revision of an earlier final on iOS', () => {
    setPlatform('ios');
    const steps = [{ final: 'we met at twenty five' }, ' We met at 25 years'];

    expect(accumulateSegments(steps)).toEqual(['We met at 25 years']);
  });

  it('keeps similar consecutive finals apart on Android', () => {
    setPlatform('android');
    const steps = [{ final: 'we shall fight on land' }, { final: 'we shall fight on water' }];

    expect(accumulateSegments(steps)).toEqual([
      'we shall fight on land',
      'we shall fight on water',
    ]);
  });
});

describe('successive segments with the same opening words', () => {
  const DREAM = 'I have a dream';
  const DREAM_TODAY = 'I have a dream today';

  it.each<[string, Step[]]>([
    ['a final', [{ final: DREAM_TODAY }, DREAM]],
    ['a pause', [DREAM_TODAY, 2000, DREAM]],
  ])('stay apart when a shorter partial follows %s', (_, steps) => {
    expect(accumulateSegments(steps)).toEqual([DREAM_TODAY, DREAM]);
  });

  it.each([
    [DREAM, DREAM],
    [DREAM, DREAM_TODAY],
    ['Never', 'Never give in'],
  ])('keep "%s" and "%s" apart after an earlier reset', (final, partial) => {
    const steps = [{ final: 'And so my friends' }, { final }, partial];

    expect(accumulateSegments(steps)).toEqual(['And so my friends', final, partial]);
  });

  it('keep a refrain that arrives in one partial on Android', () => {
    setPlatform('android');

    expect(accumulateSegments([{ final: DREAM }, DREAM])).toEqual([DREAM, DREAM]);
  });

  it('merge when a long partial extends a final after an earlier reset', () => {
    const final = 'I have a dream that one day this nation';
    const steps = [{ final: 'And so my friends' }, { final }, `${final} will`];

    expect(accumulateSegments(steps)).toEqual(['And so my friends', `${final} will`]);
  });
});
