import { parseLines, parseParagraphKinds } from './textHelpers';
import { parseText } from '../parseText';

const FIRST_SENTENCES = [
  'When I first met Priya she was carrying a ladder through the library, and she would not tell anyone what it was for.',
  'I followed her up three flights of stairs before I found the courage to ask.',
  'She said that the best books are always kept out of reach, and that somebody had to go and get them down.',
];
const SECOND_SENTENCES = [
  'Twenty years later she is still climbing, and now there is someone beside her who is glad to hold the ladder steady.',
  'Please raise your glasses to the two of them.',
];
const SENTENCES = [...FIRST_SENTENCES, ...SECOND_SENTENCES];
const PARAGRAPHS = [FIRST_SENTENCES.join(' '), SECOND_SENTENCES.join(' ')];

const RAVEN_LINES = [
  'Once upon a midnight dreary, while I pondered, weak and weary,',
  'Over many a quaint and curious volume of forgotten lore—',
  'While I nodded, nearly napping, suddenly there came a tapping,',
  'As of some one gently rapping, rapping at my chamber door.',
  '“’Tis some visitor,” I muttered, “tapping at my chamber door—',
  'Only this and nothing more.”',
];

function wrapText(text: string, columnCount: number): string {
  return text.replace(new RegExp(`(.{1,${columnCount}})(?: |\n|$)`, 'g'), '$1\n');
}

describe('parseText on hard-wrapped prose', () => {
  it.each([40, 60, 72, 80])('restores the sentences wrapped at %i columns', (columnCount) => {
    expect(parseLines(wrapText(PARAGRAPHS.join('\n\n'), columnCount))).toEqual(SENTENCES);
  });

  it.each([
    ['CRLF', '\r\n'],
    ['CR', '\r'],
    ['trailing spaces', ' \n'],
    ['email quoting', '\n> '],
    ['a blank row after every row', '\n\n'],
  ])('restores the sentences of a paste with %s', (_, lineEnding) => {
    const body = wrapText(PARAGRAPHS.join('\n\n'), 60).replaceAll('\n', lineEnding);
    expect(parseLines(body)).toEqual(SENTENCES);
  });

  it('starts a paragraph after a short row when there is no blank row', () => {
    const { paragraphs } = parseText(wrapText(PARAGRAPHS.join('\n'), 72));
    expect(paragraphs).toMatchObject([
      { kind: 'prose', lineRange: { start: 0, end: 3 } },
      { kind: 'prose', lineRange: { start: 3, end: 5 } },
    ]);
  });

  it('keeps a salutation on its own line', () => {
    const body = `Dear friends,\n${wrapText(PARAGRAPHS.join('\n\n'), 72)}`;
    expect(parseLines(body)).toEqual(['Dear friends,', ...SENTENCES]);
  });

  it('keeps a quoted stanza as verse', () => {
    const body = wrapText(PARAGRAPHS.join('\n\nRoses are red,\nViolets are blue.\n\n'), 72);
    expect(parseParagraphKinds(body)).toEqual(['prose', 'verse', 'prose']);
  });

  it('adds no space where Chinese wrapped', () => {
    const firstRow = '各位来宾晚上好，今天我们非常高兴能够在这里和大家一起庆祝这个特';
    expect(parseLines(`${firstRow}\n别的日子。`)).toEqual([`${firstRow}别的日子。`]);
  });
});

describe('parseText on rows that the writer broke', () => {
  it.each([
    ['long capitalized lines', RAVEN_LINES],
    [
      'two sentences in a line',
      ['Je partirai. Vois-tu, je sais que tu m’attends.', 'J’irai par la forêt.'],
    ],
    [
      'lower-case run-on lines',
      [
        'Olas gigantes que os rompéis bramando',
        'en las playas desiertas y remotas,',
        'envuelto entre la sábana de espumas,',
      ],
    ],
    [
      'long lines without case or punctuation',
      Array<string>(6).fill('إذا المرء لم يدنس من اللؤم عرضه فكل رداء يرتديه جميل وجارنا عزيز'),
    ],
  ])('keeps verse with %s', (_, lines) => {
    expect(parseLines(lines.join('\n'))).toEqual(lines);
  });

  it('rejoins only the overflow of hard-wrapped verse', () => {
    expect(parseLines(wrapText(RAVEN_LINES.join('\n'), 60))).toEqual(RAVEN_LINES);
  });

  it('starts a stanza at a blank row', () => {
    expect(parseParagraphKinds('one\ntwo\n \nthree\nfour')).toEqual(['verse', 'verse']);
  });

  it('reads each long row as a paragraph, as Word pastes them', () => {
    expect(parseParagraphKinds(PARAGRAPHS.join('\n'))).toEqual(['prose', 'prose']);
  });
});

describe('parseText direction', () => {
  it.each([
    ['Good evening', 'ltr'],
    ['ערב טוב', 'rtl'],
    ['iPhone هو هاتف جيد', 'rtl'],
    ['שלום means peace', 'ltr'],
  ])('reads %s as %s', (body, expectedDirection) => {
    expect(parseText(body).paragraphs[0]?.direction).toBe(expectedDirection);
  });
});
