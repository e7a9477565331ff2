import fc from 'fast-check';

import { scoreText } from './scoreText';
import { parseText } from '../../text/parseText';

const OPTIONS = { seed: 20270108, numRuns: 100 };

const VOCABULARY =
  `the we and a to I it's well-known constructor __proto__ one two twenty hundred million
  point minus first half 0 5 20 1999 007 2.5 $2.5M 1/2 8:30 p.m. 21st 15% km/h Jan XIV & 谢 мир`.split(
    /\s+/,
  );

const locales = fc.constantFrom(
  'en-US',
  'es-MX',
  'fr-FR',
  'de-DE',
  'it-IT',
  'pt-BR',
  'zh-CN',
  'ar-SA',
  'ca-ES',
  '',
);
const wordLists = fc.array(fc.constantFrom(...VOCABULARY), {
  minLength: 1,
  maxLength: 80,
  size: 'max',
});
const anyStrings = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom(...Array.from("00112359  .,:/-$€%½²hmsIX'{|?")),
    size: 'medium',
  }),
  wordLists.map((words) => words.join(' ')),
);

it('scores a text recited as written 100', () => {
  fc.assert(
    fc.property(wordLists, locales, (words, locale) => {
      const body = `so ${words.join(' ')}`;
      expect(scoreText(body, body, { locale }).scorePct).toBe(100);
    }),
    OPTIONS,
  );
});

it('never lowers a score when fillers are added', () => {
  const steps = fc.array(
    fc.record({
      word: fc.constantFrom(...VOCABULARY),
      isSpoken: fc.nat(4).map((value) => value > 0),
      filler: fc.constantFrom('', '', '', '', 'um', 'uh uh', 'you know', 'like'),
    }),
    { maxLength: 120, size: 'max' },
  );
  fc.assert(
    fc.property(steps, (allSteps) => {
      const body = allSteps.map(({ word }) => word).join(' ');
      const spokenSteps = allSteps.filter(({ isSpoken }) => isSpoken);
      const plain = spokenSteps.map(({ word }) => word).join(' ');
      const withFillers = spokenSteps.map(({ word, filler }) => `${filler} ${word}`).join(' ');
      expect(scoreText(body, withFillers).scorePct).toBeGreaterThanOrEqual(
        scoreText(body, plain).scorePct,
      );
    }),
    OPTIONS,
  );
});

it('gives every word exactly one op, in order', () => {
  fc.assert(
    fc.property(anyStrings, anyStrings, locales, (body, transcript, locale) => {
      const wordOps = scoreText(body, transcript, { locale }).ops.filter(
        ({ type }) => type !== 'extra',
      );
      expect(wordOps.map(({ index }) => index)).toEqual([...parseText(body).words.keys()]);
    }),
    OPTIONS,
  );
});

it('throws for no string', () => {
  fc.assert(
    fc.property(anyStrings, anyStrings, locales, (body, transcript, locale) => {
      const acceptedSpellings = [{ word: body, heard: transcript }];
      expect(() => scoreText(body, transcript, { locale, acceptedSpellings })).not.toThrow();
    }),
    OPTIONS,
  );
});
