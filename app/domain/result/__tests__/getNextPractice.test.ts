import { buildRun } from './buildRun';
import { createMastery } from '../../mastery/createMastery';
import { parseText } from '../../text/parseText';
import { getNextPractice } from '../getNextPractice';

const currentText = {
  entry: { text: { revisionId: 'revision' }, mastery: createMastery('text') },
  parsedText: parseText('# Opening\nRed foxes run home.\n\n# Closing\nBlue whales swim away.'),
};

it.each([
  ['missed', buildRun([5])],
  ['hinted', buildRun([], {}, { hintedIndexes: [5] })],
])('selects the line of a %s word', (_kind, run) => {
  expect(getNextPractice({ ...currentText, ...run })).toEqual({
    kind: 'weakLines',
    weakLineRanges: [{ start: 1, end: 2 }],
  });
});

it('keeps the sectionRange of a run beside its weak lines', () => {
  const run = buildRun([5], {
    sectionRange: { start: 1, end: 2 },
    wordRange: { start: 4, end: 8 },
  });

  expect(getNextPractice({ ...currentText, ...run }).sectionRange).toEqual({ start: 1, end: 2 });
});

it('selects the sections that were not reached when no reached line is weak', () => {
  const run = buildRun([4, 5, 6, 7], {}, { notReachedIndex: 4 });

  expect(getNextPractice({ ...currentText, ...run })).toEqual({
    kind: 'notReached',
    sectionRange: { start: 1, end: 2 },
  });
});

it('selects the same sections after a run without a miss', () => {
  const run = buildRun([], { sectionRange: { start: 1, end: 2 }, wordRange: { start: 4, end: 8 } });

  expect(getNextPractice({ ...currentText, ...run })).toEqual({
    kind: 'passage',
    sectionRange: { start: 1, end: 2 },
  });
});

it('ignores the indexes of an older revision', () => {
  const run = buildRun([5], { revisionId: 'older', sectionRange: { start: 1, end: 2 } });

  expect(getNextPractice({ ...currentText, ...run })).toEqual({ kind: 'passage' });
});
