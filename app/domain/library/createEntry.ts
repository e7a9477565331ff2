import type { LibraryEntry } from './LibraryEntry';
import { createMastery } from '../mastery/createMastery';
import type { TextRecord } from '../records/text';
import { createSchedule } from '../scheduling/createSchedule';
import { toLocalDate } from '../scheduling/localDate';

/** Returns the entry of a text that has no history. */
export function createEntry(text: TextRecord): LibraryEntry {
  return {
    text,
    schedule: createSchedule(text.id, toLocalDate(text.createdAt)),
    mastery: createMastery(text.id),
    recitations: [],
    timedRuns: [],
  };
}
