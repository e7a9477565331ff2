import { isContentWord } from '../isContentWord';

describe('isContentWord', () => {
  it.each([
    ['war', 'en-US'],
    ['1863', 'en-US'],
    ['constructor', 'en-US'],
    ['die', 'en-GB'],
    ['mar', 'es-ES'],
    ['свобода', 'ru-RU'],
    ['茶', 'ja-JP'],
    ['사랑', 'ko-KR'],
  ])('accepts %s in %s', (word, locale) => {
    expect(isContentWord(word, locale)).toBe(true);
  });

  it.each([
    ['The', 'en-US'],
    ['it’s', 'en-US'],
    ['&', 'en-US'],
    ['die', 'de-DE'],
    ['für', 'de-DE'],
    ['también', 'es-MX'],
    ['être', 'fr-FR'],
    ['della', 'it-IT'],
    ['não', 'pt-BR'],
    ['что', 'ru-RU'],
    ['を', 'ja-JP'],
  ])('rejects %s in %s', (word, locale) => {
    expect(isContentWord(word, locale)).toBe(false);
  });
});
