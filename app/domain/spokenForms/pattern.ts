/** The end of a reading, which stands for `wordCount` written words. */
interface EndNode {
  letters: null;
  wordCount: number;
}

export interface LetterNode {
  /** Folded letters without spaces. Never empty. */
  letters: string;
  next: readonly ReadingNode[];
}

/** A node of an acyclic graph. Each path to an `EndNode` spells one reading. */
export type ReadingNode = LetterNode | EndNode;

/**
 * A set of readings, as a function that builds their nodes in front of `next`. Alternatives share
 * `next`, so a graph grows with the sum of its alternatives instead of their product.
 */
export type Pattern = (next: readonly ReadingNode[]) => readonly ReadingNode[];

/** The one reading that has no letters. */
export const SILENT: Pattern = (next) => next;

export function createLiteral(letters: string): Pattern {
  return letters === '' ? SILENT : (next) => [{ letters, next }];
}

/** Reads all `parts` in order. A null part has no reading, so neither has the sequence. */
export function createSequence(...parts: (Pattern | null)[]): Pattern | null {
  if (!parts.every((part) => part !== null)) return null;
  return (next) => parts.reduceRight((nodes, part) => part(nodes), next);
}

/** Reads any one of `options`, or returns null when none has a reading. */
export function createChoice(...options: (Pattern | null)[]): Pattern | null {
  const patterns = options.filter((option) => option !== null);
  if (patterns.length <= 1) return patterns[0] ?? null;
  return (next) => patterns.flatMap((pattern) => pattern(next));
}

export function makeOptional(pattern: Pattern | null): Pattern | null {
  return createChoice(pattern, SILENT);
}

/** Returns the first nodes of the graph of `pattern`, which reads `wordCount` written words. */
export function buildNodes(pattern: Pattern | null, wordCount: number): readonly ReadingNode[] {
  return pattern?.([{ letters: null, wordCount }]) ?? [];
}
