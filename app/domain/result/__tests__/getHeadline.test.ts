import { buildRun } from './buildRun';
import { getHeadline } from '../getHeadline';

it('returns "Word perfect" with zero misses', () => {
  const { recitation, marks } = buildRun([], { scorePct: 100 });

  expect(getHeadline(recitation, marks, [recitation])).toBe('Word perfect');
});

it.each([
  [100, 'So close'],
  [90, 'So close'],
  [75, 'Getting there'],
  [40, 'Taking shape'],
  [39, 'Keep at it'],
])('maps scorePct %i with a miss to "%s"', (scorePct, expectedHeadline) => {
  const { recitation, marks } = buildRun([1], { scorePct });

  expect(getHeadline(recitation, marks, [recitation])).toBe(expectedHeadline);
});

it.each([
  ['a lower score', { scorePct: 79 }, 'Your best yet'],
  ['an equal score', { scorePct: 80 }, 'Getting there'],
  ['another revision', { scorePct: 10, revisionId: 'older' }, 'Getting there'],
  ['another wordRange', { scorePct: 10, wordRange: { start: 0, end: 4 } }, 'Getting there'],
])('compares the run with one that has %s', (_case, otherFields, expectedHeadline) => {
  const { recitation, marks } = buildRun([1], { scorePct: 80 });
  const otherRun = { ...recitation, id: 'other', ...otherFields };

  expect(getHeadline(recitation, marks, [otherRun, recitation])).toBe(expectedHeadline);
});

it.each([
  [0, "That didn't match"],
  [4, 'Part of the way'],
])('maps notReachedIndex %i to "%s"', (notReachedIndex, expectedHeadline) => {
  const { recitation, marks } = buildRun([7], {}, { notReachedIndex });

  expect(getHeadline(recitation, marks, [recitation])).toBe(expectedHeadline);
});
