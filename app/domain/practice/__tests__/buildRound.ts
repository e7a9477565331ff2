import type { MaskOptions } from '../../hiding/createMask';
import { parseText } from '../../text/parseText';
import { getWholeWordRange } from '../../text/ranges';
import { createRound, type Round } from '../round';

/** Builds a round that hides every word of `body`, unless `overrides` says otherwise. */
export function buildRound(
  body = 'one two three four',
  overrides: Partial<MaskOptions> = {},
): Round {
  const parsedText = parseText(body);
  return createRound({
    parsedText,
    locale: 'en-US',
    wordRanges: [getWholeWordRange(parsedText)],
    mode: 'firstLetter',
    densityPct: 30,
    round: 1,
    seed: 1,
    ...overrides,
  });
}
