import type { LibraryEntry } from './LibraryEntry';
import { isSameRecord } from './isSameRecord';
import type { ReviewSchedule } from '../records/schedule';
import { type TalkAt, type TextRecord, textSchema } from '../records/text';
import { applyTalkDateChange } from '../scheduling/applyTalkDateChange';
import { parseText } from '../text/parseText';

/** The fields of a text that the user enters. */
export type TextInput = Pick<
  TextRecord,
  'title' | 'body' | 'locale' | 'talkAt' | 'slotSeconds' | 'remindersOn'
>;

/** Throws when `body` has no speakable word. */
export function countWords(body: string): number {
  const { words } = parseText(body);
  if (words.length === 0) throw new RangeError('body must have at least one speakable word');
  return words.length;
}

function createRevisionFields(text: TextRecord, body: string, revisionId: string) {
  return {
    revisionId,
    earlierRevisionIds: [...(text.earlierRevisionIds ?? []), text.revisionId],
    wordCount: countWords(body),
    // A sample whose body was edited is the user's own text.
    isSample: false,
  };
}

/** Returns `text` itself when no field differs. `revisionId` is used only if the body changes. */
export function editText(
  text: TextRecord,
  changes: Partial<TextInput>,
  { revisionId, now }: { revisionId: string; now: Date },
): TextRecord {
  const editedText = textSchema.parse({ ...text, ...changes });
  if (isSameRecord(editedText, text)) return text;

  // `updatedAt` increases even if the clock went back, so an older backup never wins a merge.
  const updatedAtMs = Math.max(now.getTime(), Date.parse(text.updatedAt) + 1);
  const isBodyChanged = editedText.body !== text.body;
  return textSchema.parse({
    ...editedText,
    ...(isBodyChanged ? createRevisionFields(text, editedText.body, revisionId) : {}),
    updatedAt: new Date(updatedAtMs).toISOString(),
  });
}

/** Returns the schedule that `entry` has once its talk date is `talkAt`. */
export function rescheduleForTalk(
  { text, schedule }: LibraryEntry,
  talkAt: TalkAt | null,
  now: Date,
): ReviewSchedule {
  if (isSameRecord(text.talkAt, talkAt)) return schedule;
  return applyTalkDateChange(schedule, { previousTalkAt: text.talkAt, talkAt, now });
}
