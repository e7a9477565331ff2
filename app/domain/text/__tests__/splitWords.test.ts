import { splitWords } from '../splitWords';

describe('splitWords', () => {
  it.each([
    'mother-in-law',
    "it's",
    'rock’n’roll',
    'l’après-midi',
    '$2.5M',
    'US$76.3',
    '3,23€',
    '+$5',
    '$.50',
    '-0.1',
    '−5°C',
    '.1',
    '#1',
    '1,000th',
    '1/5',
    '12/05/2020',
    '3:30',
    'km/h',
    '$20/month',
    'km²',
    'one%',
    'R&D',
    'C++',
    '6.ª',
    '3.ᵉʳ',
    'Ann.Lee@example.com',
    'https://example.com/talk?id=1',
    'צה"ל',
    'क्षमा',
    'می\u200Cروم',
  ])('keeps %s as one word', (word) => {
    expect(splitWords(`say (${word}), now`)).toEqual(['say', word, 'now']);
  });

  it.each(['&', '%', '+', '=', '@', '€', '°', '§', '㎡'])('reads a lone %s as a word', (symbol) => {
    expect(splitWords(`5 ${symbol} 6`)).toEqual(['5', symbol, '6']);
  });

  it.each([
    ' ',
    '\t',
    '\u00A0',
    '\r\n',
    '\u2028',
    '—',
    '–',
    '--',
    ' - ',
    '/',
    '…',
    '...',
    ',',
    '👍🏽',
    ' 1️⃣ ',
    ' => ',
    ' $$$ ',
  ])('separates words at %j', (separator) => {
    expect(splitWords(`win${separator}lose`)).toEqual(['win', 'lose']);
  });

  it.each(['\u00AD', '\u200B', '\u2060', '\uFEFF', '\u200E', '\u0002'])(
    'removes invisible character %# from inside a word',
    (character) => {
      expect(splitWords(`to${character}day`)).toEqual(['today']);
    },
  );

  it.each([
    ['transfor-\nmation', ['transformation']],
    ['transfor- \r\n  mation', ['transformation']],
    ['transfor\u00AD\nmation', ['transformation']],
    ['TRANSFOR-\nMATION', ['TRANSFORMATION']],
    ['well-\nknown', ['well-known']],
    ['mother-in-\nlaw', ['mother-in-law']],
    ['COVID-\n19', ['COVID-19']],
    ['long-term, long-\nterm', ['long-term', 'long-term']],
    ['pre-\nand post-war', ['pre', 'and', 'post-war']],
    ['the door-\nOnly this', ['the', 'door', 'Only', 'this']],
  ])('reads the hyphen at the line end of %j', (transcript, expectedWords) => {
    expect(splitWords(transcript)).toEqual(expectedWords);
  });

  it('keeps the inner periods of an abbreviation but not the last', () => {
    expect(splitWords('p.m. z.B. U.S.A.')).toEqual(['p.m', 'z.B', 'U.S.A']);
  });

  it('separates two sentences that lack a space', () => {
    expect(splitWords('the end.Then')).toEqual(['the', 'end', 'Then']);
  });

  it('expands ligatures', () => {
    expect(splitWords('ﬁrst ﬂight')).toEqual(['first', 'flight']);
  });

  it('composes decomposed accents', () => {
    expect(splitWords('cafe\u0301')).toEqual(['caf\u00E9']);
  });

  it.each([
    ['我用iPhone，𠮷', ['我', '用', 'iPhone', '𠮷']],
    ['お茶をどうぞ', ['お', '茶', 'を', 'ど', 'う', 'ぞ']],
    ['เราดีใจ', ['เรา', 'ดี', 'ใจ']],
  ])('splits the unspaced text %s', (transcript, expectedWords) => {
    expect(splitWords(transcript)).toEqual(expectedWords);
  });

  it('does not treat brackets as an annotation', () => {
    expect(splitWords('[pause] go')).toEqual(['pause', 'go']);
  });
});
