import { parseText } from '@/domain/text/parseText';
import { getWholeWordRange } from '@/domain/text/ranges';
import type { IndexRange } from '@/domain/text/types';

import { createBlocks } from '../createBlocks';
import { createClusters, groupByDirection } from '../createClusters';

function listBlocks(body: string, wordRanges?: IndexRange[], showsContextLine = false) {
  const parsedText = parseText(body);
  return createBlocks(
    parsedText,
    wordRanges ?? [getWholeWordRange(parsedText)],
    showsContextLine,
  ).map((block) => {
    const tokens = parsedText.tokens.slice(block.tokenRange.start, block.tokenRange.end);
    return {
      ...block,
      text: tokens
        .map(({ text }) => text)
        .join('')
        .trim(),
    };
  });
}

describe('createBlocks', () => {
  it('keeps the sentences of a paragraph in one block', () => {
    expect(listBlocks('We came. We saw.\n\nWe left.')).toMatchObject([
      { text: 'We came. We saw.', separator: 'none' },
      { text: 'We left.', separator: 'gap' },
    ]);
  });

  it('gives each line of verse a block, with a gap only between stanzas', () => {
    expect(
      listBlocks('Roses are red\nViolets are blue\n\nSugar is sweet\nAnd so are you').map(
        ({ separator }) => separator,
      ),
    ).toEqual(['none', 'none', 'gap', 'none']);
  });

  it('includes a heading with the range that follows it', () => {
    expect(listBlocks('# One\nWe came.\n\n# Two\nWe left.', [{ start: 2, end: 4 }])).toMatchObject([
      { text: 'Two' },
      { text: 'We left.' },
    ]);
  });

  it('includes an annotation after the last word', () => {
    expect(listBlocks('Thank you.\n\n[Bow]')).toMatchObject([
      { text: 'Thank you.' },
      { text: '[Bow]' },
    ]);
  });

  it('puts a divider where text is omitted', () => {
    const wordRanges = [
      { start: 0, end: 2 },
      { start: 4, end: 6 },
    ];

    expect(listBlocks('We came. We saw. We left.', wordRanges)).toMatchObject([
      { text: 'We came.' },
      { text: 'We left.', separator: 'divider' },
    ]);
  });

  it('precedes a range with its context line', () => {
    expect(listBlocks('We came. We saw. We left.', [{ start: 4, end: 6 }], true)).toMatchObject([
      { text: 'We saw.', isContext: true },
      { text: 'We left.', isContext: false },
    ]);
  });

  it('marks a range that cuts a line at both ends', () => {
    expect(listBlocks('one “two” three', [{ start: 1, end: 2 }])).toMatchObject([
      { text: '“two”', startsInsideLine: true, endsInsideLine: true },
    ]);
  });
});

describe('createClusters', () => {
  it.each([
    ['quotes', '“Yes,” I said.', ['“Yes,”', 'I', 'said.']],
    ['a dash', 'tried—twice', ['tried—', 'twice']],
    ['spaced French punctuation', 'Vraiment ? Oui', ['Vraiment\u00A0?', 'Oui']],
    ['Chinese punctuation', '他说：「好」。', ['他', '说：', '「好」。']],
  ])('attaches %s to the adjacent word', (_description, body, expectedClusters) => {
    const clusters = createClusters(parseText(body).tokens);

    expect(
      clusters.map(({ prefix, token, suffix }) => prefix + (token?.text ?? '') + suffix),
    ).toEqual(expectedClusters);
  });
});

describe('groupByDirection', () => {
  it('keeps Latin words inside Arabic text in one left-to-right run', () => {
    const runs = groupByDirection(createClusters(parseText('أهلا New York اليوم').tokens), 'rtl');

    expect(runs.map(({ direction, clusters }) => [direction, clusters.length])).toEqual([
      ['rtl', 1],
      ['ltr', 2],
      ['rtl', 1],
    ]);
  });
});
