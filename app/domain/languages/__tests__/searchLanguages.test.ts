import { LANGUAGES } from '../languages';
import { searchLanguages } from '../searchLanguages';

describe('searchLanguages', () => {
  it.each([
    ['JAPAN', ['ja-JP']],
    ['turkce', ['tr-TR']],
    ['Čeština', ['cs-CZ']],
    ['ελληνικα', ['el-GR']],
    ['中文', ['zh-CN', 'zh-TW']],
    [' canada  french ', ['fr-CA']],
    ['pt-br', ['pt-BR']],
    ['klingon', []],
  ])('finds the matches of "%s"', (query, expectedLocales) => {
    expect(searchLanguages(query).map(({ locale }) => locale)).toEqual(expectedLocales);
  });

  it('returns every language for a blank query', () => {
    expect(searchLanguages(' ')).toEqual(LANGUAGES);
  });
});
