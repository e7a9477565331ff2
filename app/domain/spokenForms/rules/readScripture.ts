import type { Language } from '../createLanguage';
import type { Term } from '../createTerm';
import { createChoice, type Pattern } from '../pattern';
import { readInteger, readOrdinal } from './readInteger';
import { readQuantity } from './readQuantity';

const CHAPTER_AND_VERSE = /^([1-9]\d{0,2}):([1-9]\d{0,2}(?:-\d{1,3})?)$/;
const CAPITALIZED_WORD = /^[A-Z][a-z]/;

/** Reads `3:16` or `13:4-7`. */
export function readChapterAndVerse(text: string, language: Language): Pattern | null {
  const [, chapter, verses = ''] = CHAPTER_AND_VERSE.exec(text) ?? [];
  if (chapter === undefined) return null;
  return language.read(language.table.chapterAndVerse, {
    chapter: readInteger(chapter, language),
    verses: readQuantity(verses, language),
  });
}

/** Reads a book's name or its first letters in full: `Cor`. */
export function readBookName({ written, key }: Term, { read, table }: Language): Pattern | null {
  if (!CAPITALIZED_WORD.test(written)) return null;
  const books = table.books?.split(' ').filter((book) => book.startsWith(key)) ?? [];
  return createChoice(...books.map((book) => read(book)));
}

/** Reads the number of `1 Corinthians` or `I Kings` as an ordinal. */
export function readBookNumber(
  { written }: Term,
  nextTerm: Term,
  language: Language,
): Pattern | null {
  if (!/^[123I]$/.test(written) || readBookName(nextTerm, language) === null) return null;
  return readOrdinal(written === 'I' ? 1 : Number(written), language);
}
