import { parseText } from '@/domain/text/parseText';
import type { ParsedText } from '@/domain/text/types';

const parsedTextsByBody = new Map<string, ParsedText>();

/** Parses the body of a text or revision on first use, and returns the same object afterwards. */
export function getParsedText({ body }: { body: string }): ParsedText {
  const parsedText = parsedTextsByBody.get(body) ?? parseText(body);
  parsedTextsByBody.set(body, parsedText);
  return parsedText;
}

/** Evicts every parsed body that is not one of `bodies`. */
export function retainParsedTexts(bodies: readonly string[]): void {
  const retainedBodies = new Set(bodies);
  for (const body of parsedTextsByBody.keys()) {
    if (!retainedBodies.has(body)) parsedTextsByBody.delete(body);
  }
}
