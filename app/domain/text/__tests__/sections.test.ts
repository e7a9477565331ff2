import { buildSentence } from './textHelpers';
import { parseText } from '../parseText';
import { getRangeLength, getSectionLineRange, getSectionWordRange } from '../ranges';

function parseSectionLengths(body: string): number[] {
  return parseText(body).sections.map((section) => getRangeLength(section.wordRange));
}

describe('parseText sections', () => {
  it.each([
    { paragraphs: [40, 27, 120], expectedSections: [40, 27, 120] },
    { paragraphs: [3, 40, 50], expectedSections: [43, 50] },
    { paragraphs: [40, 50, 2], expectedSections: [40, 52] },
    { paragraphs: [10, 10, 10, 10, 10, 10], expectedSections: [30, 30] },
    { paragraphs: [3], expectedSections: [3] },
  ])(
    'groups paragraphs of $paragraphs words into $expectedSections',
    ({ paragraphs, expectedSections }) => {
      expect(parseSectionLengths(paragraphs.map(buildSentence).join('\n\n'))).toEqual(
        expectedSections,
      );
    },
  );

  it('splits a long paragraph evenly between sentences', () => {
    expect(parseSectionLengths(`${buildSentence(30)} `.repeat(9))).toEqual([90, 90, 90]);
  });

  it('never merges across a heading', () => {
    expect(parseSectionLengths('# One\nHello all.\n# Two\nGoodbye.')).toEqual([2, 1]);
  });

  it.each([
    ['# Toast\n## Opening\n[smile]\nGood evening.', 'Opening'],
    ['[smile] “Good evening,” I said to them all.', 'Good evening, I said to…'],
    ['Thank you.', 'Thank you'],
    ['君不见，黄河之水天上来，奔流到海不复回。', '君不见，黄河之水天上来…'],
    ['a'.repeat(100), `${'a'.repeat(79)}…`],
  ])('titles %j', (body, expectedTitle) => {
    expect(parseText(body).sections[0]?.title).toBe(expectedTitle);
  });

  it.each(['', ' \n', '[pause]', '# Title', '… 🎉'])('has no section for %j', (body) => {
    expect(parseText(body).sections).toEqual([]);
  });
});

describe('section ranges', () => {
  const parsedText = parseText('# A\nOne two.\n# B\nThree. Four five.\n# C\nSix.');

  it.each([
    [
      { start: 1, end: 3 },
      { start: 2, end: 6 },
    ],
    [null, { start: 0, end: 6 }],
  ])('gives the word range of sectionRange %j', (sectionRange, expectedRange) => {
    expect(getSectionWordRange(parsedText, sectionRange)).toEqual(expectedRange);
  });

  it.each([
    [
      { start: 1, end: 2 },
      { start: 1, end: 3 },
    ],
    [null, { start: 0, end: 4 }],
  ])('gives the line range of sectionRange %j', (sectionRange, expectedRange) => {
    expect(getSectionLineRange(parsedText, sectionRange)).toEqual(expectedRange);
  });

  it('throws for a sectionRange outside the text', () => {
    expect(() => getSectionWordRange(parsedText, { start: 2, end: 4 })).toThrow('received 2 to 4');
  });
});
