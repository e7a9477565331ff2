import { parseLines, parseParagraphKinds, parseWords } from './textHelpers';
import { countBracketCues } from '../countBracketCues';
import { parseText } from '../parseText';

function parseAnnotations(body: string): string[] {
  return parseText(body)
    .tokens.filter((token) => token.kind === 'annotation')
    .map((token) => token.text);
}

function parseDisplayedText(body: string): string {
  return parseText(body)
    .tokens.map((token) => token.text)
    .join('');
}

describe('parseText annotations', () => {
  it.each([
    ['[slide 4] Sales doubled.', ['[slide 4]']],
    ['Go [look at\nthe room] on', ['[look at the room]']],
    ['Go [wait [3 s] here] on', ['[wait [3 s] here]']],
    ['Go \\[pause\\] on', ['[pause]']],
    ['Go [on and [pause] on', ['[pause]']],
    ['[pause](really)', ['[pause]']],
    ['\uFEFF## **Opening** ##\nHello', ['Opening']],
    ['Opening\n=======\nHello', ['Opening']],
    ['- one\n* two\n\uF0B7\tthree', ['•', '•', '•']],
    ['1. Listen\n2) Speak', ['1.', '2)']],
    ['(a) Listen\n(b) Speak', ['(a)', '(b)']],
    ['1. April launch\n2. August review', ['1.', '2.']],
    ['¹Rise early. ²Walk to freedom³', ['¹', '²', '³']],
    ['MR. O’NEIL: We rest.', ['MR. O’NEIL:']],
    ['**JUDGE:** Sit down.', ['JUDGE:']],
    ['HAMLET (aside): A little more', ['HAMLET (aside):']],
    ['Q. Where?\nA. At home.', ['Q.', 'A.']],
    ['ROMEO:\nBut soft', ['ROMEO:']],
  ])('finds the annotations of %j', (body, expectedAnnotations) => {
    expect(parseAnnotations(body)).toEqual(expectedAnnotations);
  });

  it.each([
    ['parentheses', 'I was (almost) ready'],
    ['an unclosed bracket', 'Go [on'],
    ['brackets in different paragraphs', 'Go [on\n\nand on] now'],
    ['a hashtag', '#1 in the world'],
    ['one numbered line', '1. Listen first'],
    ['German dates', '3. Mai war warm\n17. Juni auch'],
    ['a label before upper case', 'WARNING: DO NOT RUN'],
    ['a label in mixed case', 'Remember: be kind'],
    ['exponents', '5 km² and 10⁶'],
    ['a sentence above a divider', 'Thank you.\n---\nGood night.'],
    [
      'a dash that wrapped',
      'We tried everything that anyone could think of that year\n- twice - and failed.',
    ],
  ])('treats %s as spoken text', (_, body) => {
    expect(parseAnnotations(body)).toEqual([]);
  });

  it('leaves annotations out of the words', () => {
    expect(parseWords('# Title\nHOST: Good[pause]evening')).toEqual(['Good', 'evening']);
  });

  it('gives a row without words its own paragraph', () => {
    expect(parseParagraphKinds('Hello.\n[wait]\nGoodbye.')).toEqual([
      'prose',
      'annotation',
      'prose',
    ]);
  });
});

describe('parseText markup', () => {
  it.each([
    ['**Good** _evening_, ~~all~~ `of` you', 'Good evening, all of you'],
    ['**very *good***', 'very good'],
    ['See [our site](https://example.com/a_(b)).', 'See our site.'],
    ['Look ![a chart](chart.png) here', 'Look here'],
    ['> > Quoted\n> reply', 'Quoted reply'],
    ['One\n\n* * *\n\nTwo', 'One Two'],
    ['Yes\\!', 'Yes!'],
    ['  wide \t gap', 'wide gap'],
    ['5*3*2, first_name_here, terms*', '5*3*2, first_name_here, terms*'],
  ])('displays %j as %j', (body, expectedText) => {
    expect(parseDisplayedText(body)).toBe(expectedText);
  });

  it('keeps a word whole across emphasis marks', () => {
    expect(parseWords('**Ann**’s un*believ*able')).toEqual(['Ann’s', 'unbelievable']);
  });
});

describe('getSpokenText', () => {
  it('omits annotations, markup and emoji', () => {
    expect(parseLines('HOST: **Welcome** [smile], friends 👨‍👩‍👧')).toEqual(['Welcome, friends']);
  });
});

describe('countBracketCues', () => {
  it('counts cues but not links or other annotations', () => {
    const parsedText = parseText(
      '# Title\n[slide 1][pause] See [this](https://example.com). [bow]',
    );
    expect(countBracketCues(parsedText)).toBe(3);
  });
});
