import fc from 'fast-check';
import { toCardinal as spellGerman } from 'n2words/de-DE';
import { toCardinal as spellEnglish } from 'n2words/en-US';
import { toCardinal as spellSpanish } from 'n2words/es-ES';
import { toCardinal as spellFrench } from 'n2words/fr-FR';
import { toCardinal as spellItalian } from 'n2words/it-IT';
import { toCardinal as spellPortuguese } from 'n2words/pt-PT';

import { scoreText } from '../../scoring/__tests__/scoreText';

const OPTIONS = { seed: 20270108, numRuns: 100 };

it.each([
  ['en-US', '2.5', '25'],
  ['en-US', '2.50', '250'],
  ['en-US', '.5', '5'],
  ['en-US', '-5', 'five'],
  ['en-US', '2.05', 'two point five'],
  ['en-US', '1/2', '12'],
  ['en-US', '1/10', '110'],
  ['en-US', '2-3', '23'],
  ['en-US', '20:05', 'twenty five'],
  ['en-US', '1st', '1'],
  ['en-US', '5%', '5'],
  ['en-US', '$2.50', '€2.50'],
  ['en-US', '$5M', 'five million euros'],
  ['en-US', '1 1/2', 'one half'],
  ['en-US', '1 ¼', 'one quarter'],
  ['en-US', 'CHF 5 million', '$5 million'],
  ['fr-FR', '5 M€', '5 M$'],
  ['fr-FR', '5 M$', 'cinq millions d’euros'],
  ['en-US', '$5', 'five'],
  ['en-US', '1.5', '1/2'],
  ['en-US', '3.25', 'three quarters'],
  ['en-US', '5 MW', 'five milliwatts'],
  ['en-US', '5 MW', '5 mW'],
  ['en-US', '5 mg', 'five megagrams'],
  ['en-US', '8 am', '8 pm'],
  ['en-US', 'million', 'billion'],
  ['en-US', 'millionaire', 'billionaire'],
  ['en-US', 'twenty-eight', 'twenty-eighth'],
  ['es-ES', 'sesenta', 'setenta'],
  ['es-ES', '1.000', 'uno'],
  ['fr-FR', 'soixante-six', 'soixante-dix'],
  ['fr-FR', '12 h', 'minuit'],
  ['ru-RU', 'девять', 'десять'],
])('in %s, rejects "%s" heard as the different value "%s"', (locale, body, transcript) => {
  expect(scoreText(body, transcript, { locale }).scorePct).toBeLessThan(100);
});

it.each([
  ['en-US', '20', 'twenty five'],
  ['en-US', '5', 'twenty five'],
  ['en-US', 'twenty', 'twenty five'],
  ['en-US', '100', 'one hundred and five'],
  ['en-US', '99', 'nineteen ninety nine'],
  ['en-US', '91', 'nine one one'],
  ['en-US', '5', 'minus five'],
  ['en-US', '2', 'two point five'],
  ['en-US', '18.2', 'eighteen point two two'],
  ['en-US', '2', 'two and a half'],
  ['en-US', '8:00', 'quarter past eight'],
  ['en-US', '$20', 'twenty dollars and fifty cents'],
  ['en-US', '$2.5', '$2.5 million'],
  ['en-US', '2 million', 'two hundred million'],
  ['es-ES', '30', 'treinta y uno'],
  ['ru-RU', '5', 'пять тысяч'],
  ['zh-CN', '9', '九十'],
  ['zh-CN', '10', '九十'],
  ['fr-FR', '8 h', 'huit heures moins le quart'],
  ['fr-FR', '4', 'quatre vingts'],
  ['de-DE', '12', 'halb zwölf'],
  ['de-DE', '5', 'fünf und zwanzig'],
  ['ja-JP', '3', '三万'],
  ['de-DE', '8 Uhr', 'acht Uhr sieben'],
])('in %s, rejects "%s" as a part of "%s"', (locale, body, transcript) => {
  expect(scoreText(body, transcript, { locale }).scorePct).toBeLessThan(100);
});

describe.each([
  ['de-DE', spellGerman],
  ['en-US', spellEnglish],
  ['es-ES', spellSpanish],
  ['fr-FR', spellFrench],
  ['it-IT', spellItalian],
  ['pt-PT', spellPortuguese],
])('%s cardinals', (locale, spell) => {
  it('match their digits', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999_999_999_999_999 }), (value) => {
        expect(scoreText(String(value), spell(value), { locale }).scorePct).toBe(100);
      }),
      OPTIONS,
    );
  });

  it('do not match the digits of a nearby value', () => {
    const differences = fc.constantFrom(1, 5, 10, 100, 1000, 2000, 1_000_000);
    fc.assert(
      fc.property(fc.nat(3000), differences, (value, difference) => {
        expect(scoreText(String(value), spell(value + difference), { locale }).scorePct).toBe(0);
      }),
      OPTIONS,
    );
  });
});
