import { parseLines } from './textHelpers';
import { parseText } from '../parseText';
import { getRangeLength } from '../ranges';

describe('parseText sentences', () => {
  it.each([
    ['We came.', 'We saw!'],
    ['“Go home.”', '“Why?”'],
    ['It cost $2.5M.', 'iPhones sold.'],
    ['We met at 5 p.m.', 'We left.'],
    ['So did I.', 'Peter left.'],
    ['I said no.', 'Peter left.'],
    ['I am 40.', 'Life is good.'],
    ['Wait…', 'Nothing.'],
    ['hello there.', 'my name is sam'],
    ['»Komm!«', '„Nein.“'],
    ['Il dit : « Viens ! »', 'Puis il part.'],
    ['¿Qué?', '¡Sí!'],
    ['— Да.', '— Нет.'],
    ['نعم؟', 'لا'],
    ['मेरा दिल।', 'क्षमा करें।'],
  ])('splits between %j and %j', (first, second) => {
    expect(parseLines(`${first} ${second}`)).toEqual([first, second]);
  });

  it.each([
    'Dr. Smith met Mrs. Jones on St. Mark’s Square.',
    'J. A. Smith joined the U.S. Army.',
    'We grew 2.5 times, e.g. In Spain.',
    'See No. 5 and Fig. 2.',
    '“Why?” she asked.',
    'Wait... what?',
    'Am 3. Mai feiern wir z. B. Omas 80. Geburtstag.',
    'Er kam zur 12. Sitzung.',
    'Voici M. Dupont.',
  ])('keeps %j as one sentence', (sentence) => {
    expect(parseLines(sentence)).toEqual([sentence]);
  });

  it('splits Chinese between a closing and an opening quote', () => {
    expect(parseLines('他说：“你好。”“再见！”')).toEqual(['他说：“你好。”', '“再见！”']);
  });

  it('cuts text without punctuation at 120 words', () => {
    const { lines } = parseText('word '.repeat(300));
    expect(lines.map((line) => getRangeLength(line.wordRange))).toEqual([120, 120, 60]);
  });
});

it('does not end a sentence inside a scripture reference', () => {
  expect(parseLines('Read 1 Cor. 13:4 today.')).toEqual(['Read 1 Cor. 13:4 today.']);
});
