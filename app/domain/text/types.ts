/** A half-open range: `start` is included and `end` is not. */
export interface IndexRange {
  start: number;
  end: number;
}

/**
 * - `word`: spoken and scored.
 * - `punctuation`: always visible and never scored, emoji included.
 * - `space`: whitespace, displayed as one space.
 * - `annotation`: displayed dimmed; never hidden, read aloud, counted or scored.
 * - `markup`: not displayed, such as Markdown emphasis marks.
 */
export type TokenKind = 'word' | 'punctuation' | 'space' | 'annotation' | 'markup';

/** A span of the body. The `sourceRange` values of all tokens cover the body exactly once. */
export interface Token {
  kind: TokenKind;
  /** The characters to display. */
  text: string;
  sourceRange: IndexRange;
  /** The index in `ParsedText.words`, or null unless `kind` is `word`. */
  wordIndex: number | null;
}

export interface Word {
  /** The word as written, without surrounding punctuation. */
  text: string;
  tokenIndex: number;
  lineIndex: number;
}

/** A written line in verse, or a sentence in prose. It holds at least one word. */
export interface Line {
  wordRange: IndexRange;
  tokenRange: IndexRange;
  sectionIndex: number;
}

/** A paragraph or stanza. The `tokenRange` values of its lines cover its own exactly once. */
export interface Paragraph {
  /** Each line of `verse` starts a new row. An `annotation` paragraph has no lines. */
  kind: 'prose' | 'verse' | 'annotation';
  direction: 'ltr' | 'rtl';
  lineRange: IndexRange;
  tokenRange: IndexRange;
}

/** The unit of learning: adjacent lines of about 30 to 120 words. */
export interface Section {
  title: string;
  wordRange: IndexRange;
  lineRange: IndexRange;
}

export interface ParsedText {
  tokens: readonly Token[];
  words: readonly Word[];
  lines: readonly Line[];
  paragraphs: readonly Paragraph[];
  sections: readonly Section[];
}
