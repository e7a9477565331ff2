import type { IndexRange } from './types';
import { MARKUP_PLACEHOLDER } from './wordPattern';

/** A range of the cleaned text that holds no words. */
export interface UnspokenSpan extends IndexRange {
  kind: 'annotation' | 'markup';
}

/** Separates words but is not whitespace. `cleanText` removes it, so it never comes from the body. */
export const ANNOTATION_PLACEHOLDER = '\uFFFC';

/** Overwrites `spans` with placeholders. Offsets do not change, and later steps skip the spans. */
export function maskSpans(text: string, spans: readonly UnspokenSpan[]): string {
  const parts: string[] = [];
  let offset = 0;
  for (const { kind, start, end } of [...spans].sort((left, right) => left.start - right.start)) {
    const placeholder = kind === 'markup' ? MARKUP_PLACEHOLDER : ANNOTATION_PLACEHOLDER;
    parts.push(text.slice(offset, start), placeholder.repeat(end - start));
    offset = end;
  }
  return parts.join('') + text.slice(offset);
}
