import { SAMPLE_TEXT } from '../../library/sampleText';
import { parseText } from '../../text/parseText';
import { getWholeWordRange } from '../../text/ranges';
import { createReciteMask, SAMPLE_SEED } from '../reciteHiding';

it('hides only repeated words of the sample at 10% with SAMPLE_SEED', () => {
  const parsedText = parseText(SAMPLE_TEXT.body);
  const words = parsedText.words.map(({ text }) => text);
  const passage = {
    parsedText,
    wordRange: getWholeWordRange(parsedText),
    locale: 'en-US',
    acceptedSpellings: [],
  };

  const mask = createReciteMask(
    passage,
    { mode: 'randomWords', densityPct: 10, round: 1 },
    SAMPLE_SEED,
  );

  const repeatedWords = words.filter(
    (word, index) => mask.has(index) && words.indexOf(word) < index,
  );
  expect(repeatedWords).toEqual(['can', 'one', 'live', 'vain']);
  expect(mask.size).toBe(4);
});
