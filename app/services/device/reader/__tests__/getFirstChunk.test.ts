import { getFirstChunk } from '../getFirstChunk';

it.each([
  { rule: 'keeps a text at the limit whole', text: 'ab '.repeat(1_000), expectedLength: 3_000 },
  { rule: 'ends after a space', text: 'abcdef '.repeat(1_000), expectedLength: 2_996 },
  { rule: 'ends after a Chinese comma', text: '君不見黃河水，'.repeat(500), expectedLength: 2_996 },
  {
    rule: 'cuts at the limit without a separator',
    text: '水'.repeat(5_000),
    expectedLength: 3_000,
  },
  {
    rule: 'keeps a surrogate pair together',
    text: `水${'𠮷'.repeat(2_000)}`,
    expectedLength: 2_999,
  },
])('$rule', ({ text, expectedLength }) => {
  expect(getFirstChunk(text)).toHaveLength(expectedLength);
});
