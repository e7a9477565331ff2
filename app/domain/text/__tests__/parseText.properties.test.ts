import fc from 'fast-check';

import { parseWords } from './textHelpers';
import { parseText } from '../parseText';
import { listIndexes } from '../ranges';
import { splitWords } from '../splitWords';
import type { ParsedText } from '../types';

const PARAMETERS = { seed: 1863, numRuns: 500 };

const PLAIN_FRAGMENTS = [
  ' ',
  ' ',
  '\n',
  '\r\n',
  '\n\n',
  '\u00AD',
  'word',
  'Then',
  '. ',
  '?',
  ',',
  '-',
  '—',
  '’',
  '“',
  '/',
  '$',
  '&',
  '2025',
  '中',
  '。',
  'سلام',
  'e\u0301',
  'ﬁ',
  '🎉',
  'a row that is long enough to look as if a program wrapped it',
];
const SYNTAX_FRAGMENTS = [
  '[',
  ']',
  '](a.b)',
  '*',
  '**',
  '_',
  '\\',
  '\n# ',
  '\n> ',
  '\n1. ',
  '\n• ',
  '\nHOST: ',
  '\n---',
  '²',
];

function createBodyArbitrary(fragments: string[]): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...fragments), maxLength: 80, size: 'max' });
}

const bodyArbitrary = fc.oneof(
  { weight: 4, arbitrary: createBodyArbitrary([...PLAIN_FRAGMENTS, ...SYNTAX_FRAGMENTS]) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary-ascii', size: 'medium' }) },
  {
    weight: 1,
    arbitrary: fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)) }),
  },
);

function checkEveryBody(check: (parsedText: ParsedText, body: string) => void): void {
  fc.assert(
    fc.property(bodyArbitrary, (body) => check(parseText(body), body)),
    PARAMETERS,
  );
}

describe('parseText on any string', () => {
  it('gives tokens that reproduce the body', () => {
    checkEveryBody(({ tokens }, body) => {
      const sources = tokens.map(({ sourceRange }) =>
        body.slice(sourceRange.start, sourceRange.end),
      );
      expect(sources.join('')).toBe(body);
    });
  });

  it('links each word to its token', () => {
    checkEveryBody(({ tokens, words }) => {
      expect(words.map(({ tokenIndex }) => tokens[tokenIndex])).toMatchObject(
        words.map(({ text }, wordIndex) => ({ kind: 'word', text, wordIndex })),
      );
    });
  });

  it('puts every displayed token in exactly one paragraph', () => {
    checkEveryBody(({ tokens, paragraphs }) => {
      const isDisplayed = (tokenIndex: number) => tokens[tokenIndex]?.kind !== 'markup';
      const coveredIndexes = paragraphs.flatMap(({ tokenRange }) => listIndexes(tokenRange));
      expect(coveredIndexes.filter(isDisplayed)).toEqual([...tokens.keys()].filter(isDisplayed));
    });
  });

  it('covers the tokens of each spoken paragraph with its lines', () => {
    checkEveryBody(({ lines, paragraphs }) => {
      for (const { lineRange, tokenRange } of paragraphs.filter(
        ({ kind }) => kind !== 'annotation',
      )) {
        const paragraphLines = lines.slice(lineRange.start, lineRange.end);
        expect(paragraphLines.flatMap((line) => listIndexes(line.tokenRange))).toEqual(
          listIndexes(tokenRange),
        );
      }
    });
  });

  it('gives every line at least one word', () => {
    checkEveryBody(({ lines }) => {
      expect(lines.filter(({ wordRange }) => wordRange.end <= wordRange.start)).toEqual([]);
    });
  });

  it('puts each word in the line that it names', () => {
    checkEveryBody(({ words, lines }) => {
      expect(
        lines.flatMap(({ wordRange }, lineIndex) =>
          listIndexes(wordRange).map((wordIndex) => [wordIndex, lineIndex]),
        ),
      ).toEqual(words.map(({ lineIndex }, wordIndex) => [wordIndex, lineIndex]));
    });
  });

  it('puts each word in the section that its line names', () => {
    checkEveryBody(({ words, lines, sections }) => {
      expect(
        sections.flatMap(({ wordRange }, sectionIndex) =>
          listIndexes(wordRange).map((wordIndex) => [wordIndex, sectionIndex]),
        ),
      ).toEqual(
        words.map(({ lineIndex }, wordIndex) => [wordIndex, lines[lineIndex]?.sectionIndex]),
      );
    });
  });

  it('gives the words of splitWords when there is no annotation or markup', () => {
    fc.assert(
      fc.property(createBodyArbitrary(PLAIN_FRAGMENTS), (body) => {
        expect(parseWords(body)).toEqual(splitWords(body));
      }),
      PARAMETERS,
    );
  });
});
