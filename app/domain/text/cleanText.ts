/**
 * Matches one character: a control character, zero-width space, direction mark, object placeholder,
 * the CR of a CRLF, a soft hyphen, or the line break after a soft hyphen. U+200C and U+200D stay,
 * because they shape Persian, Indic scripts and emoji.
 */
const INVISIBLE_PATTERN =
  /[\0-\x08\x0E-\x1F\x7F-\x84\x86-\x9F\xAD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]|\r(?=\r?\n)|\n(?<=\xAD\r?\n)(?=\p{Ll})/gu;

const LINE_ENDING_PATTERN = /[\r\v\f\x85\u2028\u2029]/g;

/** Removes invisible characters and turns every line ending into LF. */
export function cleanText(body: string): string {
  return body.replace(INVISIBLE_PATTERN, '').replace(LINE_ENDING_PATTERN, '\n');
}

/**
 * Returns a function that converts an offset in `cleanText(body)` to an offset in `body`, after any
 * characters removed at that offset. It must be called with ascending offsets.
 */
export function createOffsetConverter(body: string): (cleanOffset: number) => number {
  const removedOffsets = Array.from(body.matchAll(INVISIBLE_PATTERN), (match) => match.index);
  let removedCount = 0;
  return (cleanOffset) => {
    while ((removedOffsets[removedCount] ?? Infinity) <= cleanOffset + removedCount) {
      removedCount += 1;
    }
    return cleanOffset + removedCount;
  };
}
