import { parseText } from '../../text/parseText';
import { selectContextualStrings } from '../selectContextualStrings';

function selectFrom(body: string): string[] {
  return selectContextualStrings(parseText(body).words, 'en-US');
}

it('puts names and acronyms before long words', () => {
  expect(selectFrom('We met Siobhán at NASA by serendipity.')).toEqual([
    'Siobhán',
    'NASA',
    'serendipity',
  ]);
});

it('does not take the first word of a sentence for a name', () => {
  expect(selectFrom('Thank you. Raise a glass, as I do.')).toEqual([]);
});

it('lists a repeated word once', () => {
  expect(selectFrom('Our Constitution is a constitution.')).toEqual(['Constitution']);
});

it('returns at most 100 strings', () => {
  const names = Array.from({ length: 150 }, (_, index) => `Name${index}x`);
  expect(selectFrom(`to ${names.join(' and ')}`)).toHaveLength(100);
});
