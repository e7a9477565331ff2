import { hasSameScript, resolveLocale } from '../resolveLocale';

describe('resolveLocale', () => {
  it.each([
    ['the exact tag', 'zh-CN', ['cmn-Hans-CN', 'zh-CN'], 'zh-CN'],
    ['a tag with underscores', 'en_gb', ['en-US', 'en-GB'], 'en-GB'],
    ['a candidate with underscores', 'en-GB', ['en_US', 'en_GB'], 'en_GB'],
    ['a tag with an extension', 'de-AT-u-co-phonebk', ['de-DE', 'de-AT'], 'de-AT'],
    ['Mandarin on Android', 'zh-CN', ['cmn-Hant-TW', 'cmn-Hans-CN'], 'cmn-Hans-CN'],
    ['Mandarin on iOS', 'cmn-Hans-CN', ['zh-TW', 'zh-CN'], 'zh-CN'],
    ['Cantonese on Android', 'zh-HK', ['cmn-Hant-TW', 'yue-Hant-HK'], 'yue-Hant-HK'],
    ['the script before the region', 'zh-Hant-US', ['zh-CN', 'zh-HK', 'zh-TW'], 'zh-TW'],
    ['a legacy Hebrew candidate', 'he-IL', ['iw-IL'], 'iw-IL'],
    ['a legacy Hebrew tag', 'iw', ['he-IL'], 'he-IL'],
    ['a legacy Indonesian tag', 'in-ID', ['id-ID'], 'id-ID'],
    ['an unlisted English region', 'en-DE', ['en-AU', 'en-US'], 'en-US'],
    ['a language without a region', 'fr', ['fr-BE', 'fr-FR'], 'fr-FR'],
    ['the only region of a language', 'es-419', ['en-US', 'es-US'], 'es-US'],
  ])('resolves %s', (_, tag, candidateTags, expectedTag) => {
    expect(resolveLocale(tag, candidateTags)).toBe(expectedTag);
  });

  it.each(['fil-PH', '', 'constructor'])('returns null for the unmatched tag "%s"', (tag) => {
    expect(resolveLocale(tag, ['fi-FI', 'en-US'])).toBeNull();
  });
});

describe('hasSameScript', () => {
  it.each([
    ['zh-CN', 'cmn-Hans-CN', true],
    ['zh-TW', 'cmn-Hans-CN', false],
    ['hi-IN', 'hi-Latn', false],
    ['hi-IN', 'hi-IN-translit', false],
    ['en-US', 'en-GB', true],
  ])('compares %s with %s as %s', (tag, otherTag, expected) => {
    expect(hasSameScript(tag, otherTag)).toBe(expected);
  });
});
