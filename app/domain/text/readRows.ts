import { measureRowMarkers } from './rowMarkers';
import type { UnspokenSpan } from './unspokenSpans';

/** The characters between two line endings. A `Line` can be part of a row or span several. */
export interface Row {
  /** An `item` starts with a bullet, list number or speaker label. A horizontal rule is `blank`. */
  kind: 'blank' | 'heading' | 'item' | 'plain';
  start: number;
  /** The row without email quoting and surrounding whitespace. */
  content: string;
  spans: UnspokenSpan[];
}

/** Indentation and email quoting. The ">" of ">50%" is not quoting. */
const PREFIX_PATTERN = /^(?:\s|>(?!\d))*/;
const RULE_PATTERN = /^(?:[-*_=~#—–─]\s*){3,}$|^```\w*$/;
const HEADING_MARK_PATTERN = /^#{1,6}\s+/;
const CLOSING_HEADING_MARK_PATTERN = /\s#{1,6}$/;
const UNDERLINE_PATTERN = /^(?:={3,}|-{3,})$/;
const TITLE_PATTERN = /^.{0,60}[\p{L}\p{M}\d]$/u;

/** People also type `---` as a divider, so only a short row without end punctuation qualifies. */
function isUnderlinedHeading(contents: readonly string[], rowIndex: number): boolean {
  return (
    !contents[rowIndex - 1] &&
    UNDERLINE_PATTERN.test(contents[rowIndex + 1] ?? '') &&
    TITLE_PATTERN.test(contents[rowIndex] ?? '')
  );
}

function findHeadingSpans(content: string, start: number): UnspokenSpan[] {
  const markLength = HEADING_MARK_PATTERN.exec(content)?.[0].length ?? 0;
  const titleStart = start + markLength;
  const titleEnd =
    titleStart + content.slice(markLength).replace(CLOSING_HEADING_MARK_PATTERN, '').length;
  return [
    { kind: 'markup', start, end: titleStart },
    { kind: 'annotation', start: titleStart, end: titleEnd },
    { kind: 'markup', start: titleEnd, end: start + content.length },
  ];
}

/** Splits a cleaned text into rows, and finds the annotations and markup that start them. */
export function readRows(text: string): Row[] {
  const sources = text.split('\n');
  const contents = sources.map((source) => source.replace(PREFIX_PATTERN, '').trimEnd());
  const markerLengths = measureRowMarkers(contents);
  let nextStart = 0;

  return sources.map((source, rowIndex) => {
    const start = nextStart;
    nextStart += source.length + 1;
    const content = contents[rowIndex] ?? '';
    const contentEnd = start + source.trimEnd().length;
    const contentStart = contentEnd - content.length;
    const markerLength = markerLengths[rowIndex] ?? 0;
    const row: Row = { kind: 'plain', start, content, spans: [] };
    if (contentStart > start) row.spans.push({ kind: 'markup', start, end: contentStart });

    if (content === '') {
      row.kind = 'blank';
    } else if (RULE_PATTERN.test(content)) {
      row.kind = 'blank';
      row.spans.push({ kind: 'markup', start: contentStart, end: contentEnd });
    } else if (HEADING_MARK_PATTERN.test(content) || isUnderlinedHeading(contents, rowIndex)) {
      row.kind = 'heading';
      row.spans.push(...findHeadingSpans(content, contentStart));
    } else if (markerLength > 0) {
      row.kind = 'item';
      row.spans.push({ kind: 'annotation', start: contentStart, end: contentStart + markerLength });
    }
    return row;
  });
}
