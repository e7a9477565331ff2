import { parseText } from '../../text/parseText';
import { matchesFirstLetter, supportsTypedRecall } from '../typedRecall';

describe('matchesFirstLetter', () => {
  it.each([
    ['f', 'Four', 'en-US'],
    ['F', 'four', 'en-US'],
    ['e', 'École', 'fr-FR'],
    ['o', 'œuvre', 'fr-FR'],
    ['i', 'İzmir', 'tr-TR'],
    ['d', 'Đường', 'vi-VN'],
    ['м', 'Мир', 'ru-RU'],
    ['ا', 'أَهْلًا', 'ar-SA'],
    ['क', 'क्षमा', 'hi-IN'],
    ['$', '$2.5M', 'en-US'],
    ['2', '$2.5M', 'en-US'],
    ['&', '&', 'en-US'],
    ['a', '&', 'en-US'],
    ['y', '&', 'es-ES'],
    ['t', '$2.5M', 'en-US'],
    ['n', '1999', 'en-US'],
    ['z', '2', 'de-DE'],
    ['x', '茶', 'en-US'],
  ])('accepts %s for %s in %s', (typedText, word, locale) => {
    expect(matchesFirstLetter(typedText, word, locale)).toBe(true);
  });

  it.each([
    ['o', 'Four'],
    ['m', '$2.5M'],
    ['5', '$2.5M'],
    ['x', '&'],
    ['', 'Four'],
    [' ', '§'],
  ])('rejects %j for %s', (typedText, word) => {
    expect(matchesFirstLetter(typedText, word, 'en-US')).toBe(false);
  });
});

describe('supportsTypedRecall', () => {
  it.each(['Good evening', 'Добрый вечер', 'مساء الخير', 'The word for tea is written 茶'])(
    'is true for %s',
    (body) => {
      expect(supportsTypedRecall(parseText(body))).toBe(true);
    },
  );

  it.each(['谢谢大家', 'こんばんは', '안녕하세요 여러분', 'สวัสดี', ''])(
    'is false for %j',
    (body) => {
      expect(supportsTypedRecall(parseText(body))).toBe(false);
    },
  );
});
