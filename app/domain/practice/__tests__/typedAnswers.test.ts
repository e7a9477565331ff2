import { buildRound } from './buildRound';
import { getInsertedCharacters, recordTypedAnswers } from '../typedAnswers';

describe('getInsertedCharacters', () => {
  it.each([
    ['one key', 'ab', 'abc', ['c']],
    ['a repeated key', 'tt', 'ttt', ['t']],
    ['several keys in one event', 'a', 'abcd', ['b', 'c', 'd']],
    ['a key before the end of the text', 'ad', 'abd', ['b']],
    ['a repeated event', 'ab', 'ab', []],
    ['a deletion', 'abc', 'ab', []],
    ['spaces and punctuation', 'a', 'a , .', []],
    ['an autocorrection of the same length', 'teh', 'the ', []],
    ['a key that also rewrites the composing text', 'it', 'Itw', ['w']],
    ['a dead key', 'a', 'a´', []],
    ['the letter that replaces a dead key', 'a´', 'aé', ['é']],
    ['a combining accent', 'a', 'ae\u0301', ['e']],
    ['an Arabic letter', '', 'إ', ['إ']],
    ['a digit and a currency sign', '', '4$', ['4', '$']],
    ['an emoji', 'a', 'a🙂', []],
  ])('handles %s', (_edit, previousText, text, expectedCharacters) => {
    expect(getInsertedCharacters(previousText, text)).toEqual(expectedCharacters);
  });
});

describe('recordTypedAnswers', () => {
  it('answers one word per character', () => {
    const round = recordTypedAnswers(buildRound(), ['o', 'x', 'T']);

    expect([...round.outcomes.values()]).toEqual(['recalled', 'missed', 'recalled']);
  });

  it('ignores characters after the last word', () => {
    const round = recordTypedAnswers(buildRound('one'), ['o', 'x']);

    expect([...round.outcomes.values()]).toEqual(['recalled']);
  });
});
