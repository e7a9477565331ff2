import { splitWords } from '@/domain/text/splitWords';

/** Only this many leading characters are compared, so the cost is independent of the length. */
const HEAD_LENGTH = 80;

/** The first partial result of a segment rarely has more words than this. */
const FIRST_PARTIAL_WORD_COUNT = 3;

export interface NativeResult {
  transcript: string;
  isFinal: boolean;
}

interface StreamContext {
  /** The transcript had stopped growing for a while before `next` arrived. */
  hasPaused: boolean;
  /** The platform normally starts a new transcript after each final result. */
  resetsAfterFinal: boolean;
}

function splitHead({ transcript }: NativeResult): string[] {
  return splitWords(transcript.slice(0, HEAD_LENGTH).toLowerCase());
}

/** Whether `next` holds only new speech, as opposed to revising or extending `previous`. */
export function startsNewSegment(
  previous: NativeResult,
  next: NativeResult,
  { hasPaused, resetsAfterFinal }: StreamContext,
): boolean {
  const previousWords = splitHead(previous);
  const nextWords = splitHead(next);
  const isPreviousShort = previousWords.length <= FIRST_PARTIAL_WORD_COUNT;
  const isNextShortPartial = !next.isFinal && nextWords.length <= FIRST_PARTIAL_WORD_COUNT;
  const hasHalved =
    nextWords.length * 2 <= previousWords.length ||
    next.transcript.length * 2 <= previous.transcript.length;
  const keptWordCount = previousWords.filter((word) => nextWords.includes(word)).length;
  const hasLostPrefix = keptWordCount * 2 < previousWords.length;

  if (previous.isFinal && resetsAfterFinal) {
    return isPreviousShort || !next.transcript.startsWith(previous.transcript);
  }
  if (previous.isFinal) {
    // An equal word count is a short refrain that is spoken again.
    const isRegrowing = isNextShortPartial && nextWords.length <= previousWords.length;
    return isRegrowing || hasHalved || hasLostPrefix;
  }
  // A final result always follows a pause, so the pause is no evidence of a reset.
  if (hasPaused && !next.isFinal) {
    if (next.transcript.startsWith(previous.transcript)) return false;
    const isRegrowing = isNextShortPartial && nextWords.length < previousWords.length;
    return isRegrowing || hasHalved || hasLostPrefix;
  }
  // Number formatting can halve a short transcript: "one two three four" becomes "1234".
  const isNumberFormatting = previous.transcript.length < HEAD_LENGTH && /\d/.test(next.transcript);
  return hasHalved && !isPreviousShort && !isNumberFormatting;
}
