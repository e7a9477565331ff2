import { estimateSpeakingSeconds } from '../estimateSpeakingSeconds';
import { formatDuration } from '../formatDuration';
import { parseSlotInput } from '../parseSlotInput';

describe('estimateSpeakingSeconds', () => {
  it.each([
    [0, 0],
    [130, 60],
    [272, 126],
  ])('gives %i words %i seconds', (wordCount, expectedSeconds) => {
    expect(estimateSpeakingSeconds(wordCount)).toBe(expectedSeconds);
  });
});

describe('formatDuration', () => {
  it.each([
    [-1, '0:00'],
    [10, '0:10'],
    [59.9, '0:59'],
    [126, '2:06'],
    [3723, '1:02:03'],
  ])('formats %d seconds as %s', (seconds, expectedText) => {
    expect(formatDuration(seconds)).toBe(expectedText);
  });
});

describe('parseSlotInput', () => {
  it.each([
    ['2.5', 150],
    ['2,5', 150],
    ['2:30', 150],
    ['٢٫٥', 150],
    ['２：３０', 150],
    [' 5 min ', 300],
    ['.5', 30],
    ['180', 10_800],
    ['1:15:00', 4500],
    ['  ', null],
  ])('reads %j as %j seconds', (input, slotSeconds) => {
    expect(parseSlotInput(input)).toEqual({ isValid: true, slotSeconds });
  });

  it.each([
    ['five', 'invalidFormat'],
    ['2:75', 'invalidFormat'],
    ['2:5', 'invalidFormat'],
    ['-3', 'invalidFormat'],
    ['1e2', 'invalidFormat'],
    ['1,000', 'invalidFormat'],
    ['0', 'tooShort'],
    ['0:29', 'tooShort'],
    ['180:01', 'tooLong'],
  ])('rejects %j as %s', (input, cause) => {
    expect(parseSlotInput(input)).toEqual({ isValid: false, cause });
  });
});
