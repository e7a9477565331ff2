import { computeScorePct } from '../computeScorePct';

it.each([
  [2, 3, 67],
  [1, 8, 13],
  [999, 1000, 100],
  [0, 0, 0],
])('scores %i of %i words as %i', (matchCount, wordCount, expectedScorePct) => {
  expect(computeScorePct(matchCount, wordCount)).toBe(expectedScorePct);
});
