import { isGermanOrdinalContext } from './germanOrdinals';
import { isUpperCase } from './scripts';

/** Word pastes its bullets as private-use characters, or as "o" before a tab. */
const BULLET_PATTERN = /^(?:[•◦▪▫‣⁃●○■□◆❖►▶➢➤✓✔☐·・\uE000-\uF8FF]\uFE0F?|[-*+–](?=\s)|o(?=\t))/;
const SPEAKER_LABEL_PATTERN =
  /^(\*\*|)\p{Lu}[\p{Lu}\p{M}\d\s.'’#&-]{0,30}(?:\([^()]{1,40}\))?(?::\1|\1:)(?=\s|$)/u;
const LIST_NUMBER_PATTERNS = [
  /^\(?\d{1,3}(?:\.\d{1,2}){0,3}(?:\\?[.)](?![\d.ªº°])|[、）])/,
  /^\(?(?:[a-h]|[ivx]{1,4})[.)](?=\s)/,
  // With Q, this also covers the questions and answers of a court transcript.
  /^[A-HQ][.)](?=\s)/,
  /^[IVX]{1,5}[.)](?=\s|$)/,
];
const MARKER_PATTERNS = [BULLET_PATTERN, ...LIST_NUMBER_PATTERNS, SPEAKER_LABEL_PATTERN];

const MIN_WRAPPED_ROW_LENGTH = 45;

interface Marker {
  pattern: RegExp;
  length: number;
}

function matchMarker(content: string, nextContent: string): Marker | null {
  for (const pattern of MARKER_PATTERNS) {
    const length = pattern.exec(content)?.[0].length;
    if (length === undefined) continue;
    if (pattern === SPEAKER_LABEL_PATTERN) {
      const speech = content.slice(length).trim() || nextContent;
      if (speech === '' || isUpperCase(speech)) return null;
    }
    return { pattern, length };
  }
  return null;
}

/** "3. Mai" is a date, unless another row has the number before or after it, as in a list. */
function startsWithDate(content: string, rowNumbers: ReadonlySet<number>): boolean {
  const [, day, remainder = ''] = /^(\d{1,2})\.\s*(.*)/.exec(content) ?? [];
  if (day === undefined || !isGermanOrdinalContext('', remainder)) return false;
  return !rowNumbers.has(Number(day) - 1) && !rowNumbers.has(Number(day) + 1);
}

/** Removes a marker that hard wrapping moved to the start of a row, as in "she was\n25. Then". */
function removeWrappedMarkers(markers: readonly (Marker | null)[], contents: readonly string[]) {
  let isInsideList = false;
  return markers.map((marker, rowIndex) => {
    const previousContent = contents[rowIndex - 1] ?? '';
    if (previousContent === '') isInsideList = false;
    if (!marker) return null;
    const continuesSentence =
      previousContent.length >= MIN_WRAPPED_ROW_LENGTH &&
      /[\p{L}\d,]/u.test(previousContent.slice(-1));
    if (continuesSentence && !isInsideList && !markers[rowIndex + 1]) return null;
    isInsideList = true;
    return marker;
  });
}

/** Returns the length of the bullet, list number or speaker label that starts each row, or 0. */
export function measureRowMarkers(contents: readonly string[]): number[] {
  const rowNumbers = new Set(contents.map((content) => parseInt(content, 10)));
  const candidates = contents.map((content, rowIndex) => {
    if (content === '' || startsWithDate(content, rowNumbers)) return null;
    const nextContent = contents.slice(rowIndex + 1, rowIndex + 3).find(Boolean) ?? '';
    return matchMarker(content, nextContent);
  });
  const markers = removeWrappedMarkers(candidates, contents);
  const unrepeatedPatterns = LIST_NUMBER_PATTERNS.filter(
    (pattern) => markers.filter((marker) => marker?.pattern === pattern).length < 2,
  );
  return markers.map((marker) =>
    marker && !unrepeatedPatterns.includes(marker.pattern) ? marker.length : 0,
  );
}
