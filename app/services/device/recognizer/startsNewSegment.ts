import { splitWords } from '@/domain/text/splitWords';

/** Only this many leading characters are compared, so the cost is independent of the length. */
const PREFIX_LENGTH = 80;

/** The first partial result of a segment is short, unless a busy recognizer sends it late. */
const TYPICAL_FIRST_PARTIAL_WORD_COUNT = 3;
const MAX_FIRST_PARTIAL_WORD_COUNT = 8;

export interface NativeResult {
  transcript: string;
  isFinal: boolean;
}

interface SplitResult extends NativeResult {
  /** The lower-case words within `PREFIX_LENGTH`. */
  words: string[];
}

interface StreamContext {
  /** The transcript had stopped growing for a while before `next` arrived. */
  hasPaused: boolean;
  /** An earlier final result of this run was followed by a new transcript. */
  hasResetAfterFinal: boolean;
  isAndroid: boolean;
}

/** Whether `nextResult` holds only new speech, as opposed to revising or extending the previous. */
export function startsNewSegment(
  previousResult: NativeResult,
  nextResult: NativeResult,
  { hasPaused, hasResetAfterFinal, isAndroid }: StreamContext,
): boolean {
  const previous = splitResult(previousResult);
  const next = splitResult(nextResult);
  if (previous.isFinal) {
    if (hasResetAfterFinal && canBeFirstPartial(next)) return true;
    return isAndroid
      ? isResetAfterAndroidFinal(previous, next)
      : isResetAfterIosFinal(previous, next);
  }
  // A final result always follows a pause, so the pause is no evidence of a reset.
  return hasPaused && !next.isFinal
    ? isResetAfterPause(previous, next)
    : isResetDuringSpeech(previous, next);
}

/** Android normally starts a new transcript after each final result. */
function isResetAfterAndroidFinal(previous: SplitResult, next: SplitResult): boolean {
  const isRefrain = !next.isFinal && next.transcript === previous.transcript;
  return isShort(previous) || isRefrain || !next.transcript.startsWith(previous.transcript);
}

function isResetAfterIosFinal(previous: SplitResult, next: SplitResult): boolean {
  const addedWordCount = next.words.length - previous.words.length;
  const isShortRefrain = addedWordCount === 0 && isShort(next);
  if (canBeFirstPartial(next) && (addedWordCount < 0 || isShortRefrain)) return true;
  return hasHalved(previous, next) || hasLostPrefix(previous, next);
}

function isResetAfterPause(previous: SplitResult, next: SplitResult): boolean {
  if (next.transcript.startsWith(previous.transcript)) return false;
  const hasShrunk = next.words.length < previous.words.length;
  // A revision changes words, whereas a repeated opening leaves them as they were.
  const repeatsOpening = next.words.every((word, index) => word === previous.words[index]);
  if (canBeFirstPartial(next) && hasShrunk && (isShort(next) || repeatsOpening)) return true;
  return hasHalved(previous, next) || hasLostPrefix(previous, next);
}

function isResetDuringSpeech(previous: SplitResult, next: SplitResult): boolean {
  // Number formatting can halve a short transcript: "one two three four" becomes "1234".
  const isNumberFormatting =
    previous.transcript.length < PREFIX_LENGTH && /\d/.test(next.transcript);
  return hasHalved(previous, next) && !isShort(previous) && !isNumberFormatting;
}

function splitResult(result: NativeResult): SplitResult {
  return { ...result, words: splitWords(result.transcript.slice(0, PREFIX_LENGTH).toLowerCase()) };
}

function isShort({ words }: SplitResult): boolean {
  return words.length <= TYPICAL_FIRST_PARTIAL_WORD_COUNT;
}

function canBeFirstPartial({ transcript, isFinal, words }: SplitResult): boolean {
  return (
    !isFinal && transcript.length <= PREFIX_LENGTH && words.length <= MAX_FIRST_PARTIAL_WORD_COUNT
  );
}

function hasHalved(previous: SplitResult, next: SplitResult): boolean {
  return (
    next.words.length * 2 <= previous.words.length ||
    next.transcript.length * 2 <= previous.transcript.length
  );
}

function hasLostPrefix(previous: SplitResult, next: SplitResult): boolean {
  const keptWordCount = previous.words.filter((word) => next.words.includes(word)).length;
  return keptWordCount * 2 < previous.words.length;
}
