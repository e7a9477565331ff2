import type { Language } from './createLanguage';
import { foldWord } from '../text/foldWord';

/** A word of the text or the transcript, prepared for comparison. */
export interface Term {
  written: string;
  /** Terms with equal keys match. A key with digits keeps its punctuation: `2.5` is not `25`. */
  key: string;
  hasDigit: boolean;
}

/** Folding removes the case that tells `mW` from `MW`, so the rarer prefix is spelled out first. */
function expandMilliPrefix(written: string): string {
  return written.replace(/m(?=Wh?$|J$|Pa$)/, 'milli');
}

/** Folds `written` and replaces superscripts and fraction characters, as the rules expect. */
export function normalizeNotation(written: string, locale: string): string {
  return (
    foldWord(expandMilliPrefix(written), locale)
      // NFKC alone would turn 1½ into 11/2 and 10² into 102.
      .replace(/(?<=\d)[¼-¾⅐-⅞]/, ' $&')
      .replace(/(?<=\d)[¹²³⁰⁴-⁹]/, '^$&')
      .normalize('NFKC')
      .replaceAll('⁄', '/')
  );
}

export function createTerm(written: string, { fold, locale }: Language): Term {
  const hasDigit = /[\p{Nd}\p{No}]/u.test(written);
  const key = hasDigit ? normalizeNotation(written, locale) : fold(expandMilliPrefix(written));
  return { written, key: key || written, hasDigit };
}
