import { convertDigitsToAscii } from './scripts';
import { MAX_SLOT_SECONDS, MIN_SLOT_SECONDS } from '../records/text';

/** `slotSeconds` is null for an empty input, because the time slot is optional. */
type SlotInputResult =
  | { isValid: true; slotSeconds: number | null }
  | { isValid: false; cause: 'invalidFormat' | 'tooShort' | 'tooLong' };

/** At most two decimals, so that `1,000` is rejected and not read as one minute. */
const MINUTES_PATTERN = /^(?:\d+(?:\.\d{0,2})?|\.\d{1,2})$/;
const CLOCK_PATTERN = /^\d+(?::[0-5]\d){1,2}$/;
const UNIT_PATTERN = /(?:m|mins?\.?|minutes?)$/i;

function parseSeconds(value: string): number | null {
  if (MINUTES_PATTERN.test(value)) return Math.round(Number(value) * 60);
  if (!CLOCK_PATTERN.test(value)) return null;
  return value.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

/** Reads a time slot typed as minutes (`2.5`, `2,5`, `5 min`) or as a clock (`2:30`, `1:15:00`). */
export function parseSlotInput(input: string): SlotInputResult {
  const trimmedInput = input.trim();
  if (trimmedInput === '') return { isValid: true, slotSeconds: null };

  const slotSeconds = parseSeconds(
    convertDigitsToAscii(trimmedInput)
      .replace(UNIT_PATTERN, '')
      .replace(/[,٫．]/g, '.')
      .replaceAll('：', ':')
      .trimEnd(),
  );
  if (slotSeconds === null) return { isValid: false, cause: 'invalidFormat' };
  if (slotSeconds < MIN_SLOT_SECONDS) return { isValid: false, cause: 'tooShort' };
  if (slotSeconds > MAX_SLOT_SECONDS) return { isValid: false, cause: 'tooLong' };
  return { isValid: true, slotSeconds };
}
