import { parseText } from '../../text/parseText';
import { getWholeWordRange, listIndexes } from '../../text/ranges';
import type { RunSetup } from '../RunSetup';
import { formatHint, getNextHint, type Hint, listHintedIndexes } from '../hints';

/** Requests hints at the first word until none is left. */
function listHintTexts(body: string, overrides: Partial<RunSetup> = {}): string[] {
  const parsedText = parseText(body);
  const wordRange = getWholeWordRange(parsedText);
  const setup: RunSetup = {
    parsedText,
    wordRange,
    textId: 'text',
    locale: 'en-US',
    acceptedSpellings: [],
    sectionRange: null,
    mode: 'none',
    hiddenIndexes: new Set(listIndexes(wordRange)),
    ...overrides,
  };
  const position = { nextWordIndex: 0, spokenIndexes: new Set<number>() };
  const hints: Hint[] = [];
  let hint = getNextHint(setup, position, hints);
  while (hint) {
    hints.push(hint);
    hint = getNextHint(setup, position, hints);
  }
  return hints.map((shownHint) => formatHint(parsedText, shownHint));
}

it('gives the first letter, then three more words at a time', () => {
  expect(listHintTexts('Red foxes run home.')).toEqual([
    'R…',
    'Red foxes run…',
    'Red foxes run home…',
  ]);
});

it('skips the first letter in firstLetter mode', () => {
  expect(listHintTexts('Red foxes run.', { mode: 'firstLetter' })).toEqual(['Red foxes run…']);
});

it('skips the first letter in an unspaced script', () => {
  expect(listHintTexts('床前明')).toEqual(['床前明…']);
});

it('starts at the next hidden word', () => {
  const overrides = { mode: 'randomWords', hiddenIndexes: new Set([2]) } as const;

  expect(listHintTexts('Red foxes run home.', overrides)).toEqual(['r…', 'run home…']);
});

it('lists only hidden words as hinted, once each', () => {
  const hints: Hint[] = [
    { kind: 'firstLetter', wordRange: { start: 1, end: 2 } },
    { kind: 'words', wordRange: { start: 1, end: 4 } },
  ];

  expect(listHintedIndexes(hints, new Set([1, 3]))).toEqual([1, 3]);
});
