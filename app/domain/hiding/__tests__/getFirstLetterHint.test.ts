import { getFirstLetterHint } from '../getFirstLetterHint';

describe('getFirstLetterHint', () => {
  it.each([
    ['Four', 'F'],
    ['“’Tis', 'T'],
    ['ʼtis', 't'],
    ['e\u0301cole', '\u00E9'],
    ['$2.5M', '$'],
    ['𝐁old', '𝐁'],
    ['بِكُمْ', 'بِ'],
    ['दिल', 'दि'],
    ['क्षमा', 'क्ष'],
    ['स्त्रियाँ', 'स्त्रि'],
    ['사랑'.normalize('NFD'), '사'],
    ['君', ''],
  ])('shows %s as %j', (word, expectedHint) => {
    expect(getFirstLetterHint(word)).toBe(expectedHint);
  });
});
