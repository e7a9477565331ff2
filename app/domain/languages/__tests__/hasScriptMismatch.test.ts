import { parseText } from '../../text/parseText';
import { hasScriptMismatch } from '../hasScriptMismatch';
import { LANGUAGES } from '../languages';

it.each([
  ['en-US', 'Я помню чудное мгновенье'],
  ['en-US', 'السلام عليكم ورحمة الله'],
  ['en-US', '床前明月光'],
  ['en-US', '[Slide one shows the title] Я помню чудное мгновенье'],
  ['ru-RU', 'Four score and seven years ago'],
  ['ja-JP', '나 보기가 역겨워 가실 때에는'],
])('finds a mismatch between %s and "%s"', (locale, body) => {
  expect(hasScriptMismatch(parseText(body).words, locale)).toBe(true);
});

it.each([
  ['en-US', 'Four score and seven years ago'],
  ['en-US', 'Pushkin wrote: Я помню чудное мгновенье'],
  ['fr-FR', 'À Évreux ça été écrit'],
  ['ru-RU', 'Наш новый iPhone работает с Apple Watch'],
  ['ru-RU', '3 14 15 92 65'],
  ['ru-RU', 'Hello'],
  ['ja-JP', 'こんにちは'],
  ['bg-BG', 'Аз съм българче обичам'],
])('finds no mismatch between %s and "%s"', (locale, body) => {
  expect(hasScriptMismatch(parseText(body).words, locale)).toBe(false);
});

it('has a script for every listed language', () => {
  const georgianWords = parseText('ერთი ორი სამი').words;

  expect(LANGUAGES.filter(({ locale }) => !hasScriptMismatch(georgianWords, locale))).toEqual([]);
});
