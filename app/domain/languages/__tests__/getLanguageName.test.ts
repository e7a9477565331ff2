import { getLanguageName } from '../getLanguageName';

describe('getLanguageName', () => {
  it.each([
    ['en-US', 'English (US)'],
    ['en_GB', 'English (UK)'],
    ['cmn-Hant-TW', 'Chinese (Mandarin, Traditional)'],
    ['yue-Hant-HK', 'Cantonese'],
    ['iw-IL', 'Hebrew'],
    ['de', 'German (Germany)'],
  ])('names %s "%s"', (locale, expectedName) => {
    expect(getLanguageName(locale)).toBe(expectedName);
  });

  it('returns the tag of an unlisted language', () => {
    expect(getLanguageName('cy-GB')).toBe('cy-GB');
  });
});
