import { parseText } from '@/domain/text/parseText';
import type { ParsedText } from '@/domain/text/types';

import { parsedTextsByBody } from './parsedTextCache';

/** Parses the body of a text or revision on first use, and returns the same object afterwards. */
export function getParsedText({ body }: { body: string }): ParsedText {
  const parsedText = parsedTextsByBody.get(body) ?? parseText(body);
  parsedTextsByBody.set(body, parsedText);
  return parsedText;
}
