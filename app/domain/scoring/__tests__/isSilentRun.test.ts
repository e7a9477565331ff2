import { isSilentRun } from '../isSilentRun';

it.each([
  [0, 30, true],
  [5, 1.9, true],
  [1, 2, false],
])('with %i words in %d s returns %s', (heardWordCount, durationSec, expected) => {
  expect(isSilentRun({ heardWordCount, durationSec })).toBe(expected);
});
