import type { LibraryEntry } from './LibraryEntry';
import { compareTalkDates, isTalkDone } from '../scheduling/countdown';
import { compareIsoValues } from '../scheduling/localDate';
import { isReviewDue } from '../scheduling/reviewQueue';

/** Lists upcoming talks soonest first, undated texts newest first, then done talks latest first. */
export function sortForLibrary(entries: readonly LibraryEntry[], now: Date): LibraryEntry[] {
  const sortedEntries = [...entries].sort(
    (first, second) =>
      compareTalkDates(first.text.talkAt, second.text.talkAt) ||
      compareIsoValues(second.text.createdAt, first.text.createdAt),
  );
  const isDone = ({ text }: LibraryEntry) => isTalkDone(text.talkAt, now);
  return [
    ...sortedEntries.filter((entry) => !isDone(entry)),
    ...sortedEntries.filter(isDone).reverse(),
  ];
}

/** Leaves out done talks, and orders the rest by talk date, then due texts first. */
export function sortForStudy(entries: readonly LibraryEntry[], now: Date): LibraryEntry[] {
  const dueEntries = new Set(entries.filter((entry) => isReviewDue(entry, now)));
  return entries
    .filter(({ text }) => !isTalkDone(text.talkAt, now))
    .sort(
      (first, second) =>
        compareTalkDates(first.text.talkAt, second.text.talkAt) ||
        Number(dueEntries.has(second)) - Number(dueEntries.has(first)),
    );
}
