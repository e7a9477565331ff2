import { maskSpans, type UnspokenSpan } from './unspokenSpans';

/** `[label](target)` or `![description](target)`, with an optional quoted title. */
const LINK_PATTERN = /(!?)\[([^[\]]*)\]\(((?:[^\s()[\]]|\([^\s()]*\))+)(?: "[^"\n]{0,200}")?\)/g;
const LINK_TARGET_PATTERN = /[/#]|[.:]\w/;

/** A cue can wrap onto the next line and hold one level of brackets, but not a blank line. */
const CUE_CHARACTER = String.raw`[^[\]［］\n]|\n(?![^\S\n]*\n)`;
const CUE_PATTERN = new RegExp(
  String.raw`\\?[[［](?:${CUE_CHARACTER}|\[(?:${CUE_CHARACTER})*\])*[\]］]`,
  'g',
);

const SUPERSCRIPT_PATTERN = /[⁰¹²³⁴-⁹]+/g;
/** Matches the end of `10⁶`, `km²` or `x³`. */
const EXPONENT_PATTERN = /\d.$|(?:^|[^A-Za-z])[A-Za-z]{1,2}[²³]$/;

/** `***` matches as `**` and `*`, which can pair separately: `**bold *both***`. */
const ESCAPE_OR_EMPHASIS_PATTERN = /\\[!-/:-@[-`{-~]|\*{4,}|\*\*?|_+|~~+|`+|\n[^\S\n]*\n/g;
const MAX_EMPHASIS_LENGTH = 3;

function findLinkSpans(text: string): UnspokenSpan[] {
  return [...text.matchAll(LINK_PATTERN)].flatMap((match): UnspokenSpan[] => {
    const [link, imageMark, label = '', target = ''] = match;
    const start = match.index;
    const end = start + link.length;
    if (!LINK_TARGET_PATTERN.test(target)) return [];
    if (imageMark) return [{ kind: 'markup', start, end }];
    return [
      { kind: 'markup', start, end: start + 1 },
      { kind: 'markup', start: start + 1 + label.length, end },
    ];
  });
}

function findAnnotationSpans(text: string, pattern: RegExp): UnspokenSpan[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    kind: 'annotation',
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function findCueSpans(text: string): UnspokenSpan[] {
  return findAnnotationSpans(text, CUE_PATTERN);
}

function findVerseNumberSpans(text: string): UnspokenSpan[] {
  return findAnnotationSpans(text, SUPERSCRIPT_PATTERN).filter(
    ({ start }) => !EXPONENT_PATTERN.test(text.slice(Math.max(0, start - 3), start + 1)),
  );
}

/** Whether a delimiter between `neighbors` is ordinary text, as in `5*3` or `first_name`. */
function isLiteralDelimiter(delimiter: string, neighbors: string): boolean {
  if (delimiter.length > MAX_EMPHASIS_LENGTH) return true;
  return (delimiter.startsWith('*') ? /\d\d/ : /[\p{L}\d]{2}/u).test(neighbors);
}

/** Finds backslash escapes, and emphasis delimiters that pair up within one paragraph. */
function findEmphasisSpans(text: string): UnspokenSpan[] {
  const spans: UnspokenSpan[] = [];
  const openingSpans = new Map<string, UnspokenSpan>();
  for (const { 0: delimiter, index: start } of text.matchAll(ESCAPE_OR_EMPHASIS_PATTERN)) {
    const span: UnspokenSpan = { kind: 'markup', start, end: start + delimiter.length };
    const previousCharacter = text.charAt(start - 1).trim();
    const nextCharacter = text.charAt(span.end).trim();
    const openingSpan = openingSpans.get(delimiter);

    if (delimiter.startsWith('\n')) {
      openingSpans.clear();
    } else if (delimiter.startsWith('\\')) {
      spans.push({ kind: 'markup', start, end: start + 1 });
    } else if (isLiteralDelimiter(delimiter, previousCharacter + nextCharacter)) {
      continue;
    } else if (openingSpan && previousCharacter) {
      spans.push(openingSpan, span);
      openingSpans.delete(delimiter);
    } else if (nextCharacter) {
      openingSpans.set(delimiter, span);
    }
  }
  return spans;
}

/** Masks links, bracket cues, verse numbers and emphasis, in that order of precedence. */
export function maskInlineSpans(text: string): string {
  return [findLinkSpans, findCueSpans, findVerseNumberSpans, findEmphasisSpans].reduce(
    (maskedText, findSpans) => maskSpans(maskedText, findSpans(maskedText)),
    text,
  );
}

/** Returns the text to display for the source of an annotation: one line without markup. */
export function formatAnnotation(source: string): string {
  return source
    .replace(LINK_PATTERN, '$2')
    .replace(/^[-*+o\uE000-\uF8FF]$/, '•')
    .replace(/[\\*`]|\b_|_\b/g, '')
    .replace(/\n[> ]*/g, ' ')
    .replace(/\s+/g, ' ');
}
