import { parseText } from '../../text/parseText';
import { createChoices } from '../createChoices';

const BODY = 'Walking to the station, we kept singing and laughing and talking about it.';

function createChoicesFor(body: string, wordIndex: number, seed = 7) {
  return createChoices({ parsedText: parseText(body), locale: 'en-US', wordIndex, seed });
}

function listSortedTexts(body: string, wordIndex: number): string[] {
  return createChoicesFor(body, wordIndex)
    .map((choice) => choice.text)
    .sort();
}

describe('createChoices', () => {
  it('marks only the blanked word as correct', () => {
    expect(createChoicesFor(BODY, 3).filter((choice) => choice.isCorrect)).toEqual([
      { text: 'station', isCorrect: true },
    ]);
  });

  it('prefers content words with the same ending', () => {
    expect(
      listSortedTexts('we kept walking, singing, laughing and talking at the station', 3),
    ).toEqual(['laughing', 'singing', 'talking', 'walking']);
  });

  it('prefers numbers for a number', () => {
    expect(listSortedTexts('In 1999 we had 12 shops, 40 vans and $2M', 1)).toEqual([
      '$2M',
      '12',
      '1999',
      '40',
    ]);
  });

  it.each([
    [0, ['Beats', 'Nasa', 'Paris', 'Rome']],
    [1, ['beats', 'nasa', 'paris', 'rome']],
    [3, ['BEATS', 'NASA', 'PARIS', 'ROME']],
  ])('writes every choice in the casing of word %i', (wordIndex, expectedTexts) => {
    expect(listSortedTexts('Paris beats Rome, NASA', wordIndex)).toEqual(expectedTexts);
  });

  it('offers each distinct word once in a text with fewer than four', () => {
    expect(listSortedTexts('never, Never, NEVER give Give', 0)).toEqual(['give', 'never']);
  });

  it('gives the same choices for the same seed', () => {
    expect(createChoicesFor(BODY, 6)).toEqual(createChoicesFor(BODY, 6));
  });

  it('puts the answer in every position across seeds', () => {
    const positions = Array.from({ length: 40 }, (_, seed) =>
      createChoicesFor(BODY, 6, seed).findIndex((choice) => choice.isCorrect),
    );
    expect(new Set(positions)).toEqual(new Set([0, 1, 2, 3]));
  });

  it('throws for a wordIndex outside the text', () => {
    expect(() => createChoicesFor('one two', 2)).toThrow(
      'wordIndex must be between 0 and 1, received 2',
    );
  });
});
