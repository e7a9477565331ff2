import type { ParsedText } from './types';

/** Counts the `[pause]` annotations. Adjacent cues share a token, and a nested cue counts too. */
export function countBracketCues({ tokens }: ParsedText): number {
  return tokens
    .filter(({ kind }) => kind === 'annotation')
    .reduce((cueCount, { text }) => cueCount + (text.match(/[[［]/g)?.length ?? 0), 0);
}
