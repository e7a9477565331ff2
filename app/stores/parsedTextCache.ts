import type { ParsedText } from '@/domain/text/types';

/** Filled by `getParsedText`, and pruned by the library store whenever its texts change. */
export const parsedTextsByBody = new Map<string, ParsedText>();

/** Evicts every parsed body that is not one of `bodies`. */
export function retainParsedTexts(bodies: readonly string[]): void {
  const retainedBodies = new Set(bodies);
  for (const body of parsedTextsByBody.keys()) {
    if (!retainedBodies.has(body)) parsedTextsByBody.delete(body);
  }
}
