import { foldWord } from '../foldWord';

describe('foldWord', () => {
  it.each([
    ['It’s', 'en-US', "it's"],
    ['well‑known', 'en-US', 'well-known'],
    ['Naïve', 'en-US', 'naive'],
    ['ﬁrst', 'en-US', 'first'],
    ['𝐁𝐨𝐥𝐝', 'en-US', 'bold'],
    ['Cœur', 'fr-FR', 'coeur'],
    ['Straße', 'de-DE', 'strasse'],
    ['ISPARTA', 'tr-TR', 'ısparta'],
    ['İzmir', 'tr_TR', 'izmir'],
    ['Λόγος', 'el-GR', 'λογοσ'],
    ['Ещё', 'ru-RU', 'еще'],
    ['за\u0301мок', 'ru-RU', 'замок'],
    ['ＡＢ１', 'ja-JP', 'ab1'],
    ['ｶﾞ', 'ja-JP', 'ガ'],
    ['أَهْلًا', 'ar-SA', 'اهلا'],
    ['٢٠٢٥', 'ar-SA', '2025'],
    ['שָׁלוֹם', 'he-IL', 'שלום'],
  ])('folds %s in %s to %s', (word, locale, expectedWord) => {
    expect(foldWord(word, locale)).toBe(expectedWord);
  });

  it.each([
    ['दिल', 'hi-IN'],
    ['が', 'ja-JP'],
    ['мій', 'uk-UA'],
    ['má', 'vi-VN'],
    ['10²', 'en-US'],
    ['1½', 'en-US'],
  ])('leaves %s unchanged in %s', (word, locale) => {
    expect(foldWord(word, locale)).toBe(word);
  });
});
