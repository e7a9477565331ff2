import { TextLimitError } from '@/domain/library/TextLimitError';
import { createEntry } from '@/domain/library/createEntry';
import { countWords, editText, rescheduleForTalk, type TextInput } from '@/domain/library/editText';
import { getSampleLocale, SAMPLE_TEXT } from '@/domain/library/sampleText';
import type { HidingMode } from '@/domain/records/fields';
import { type TextRecord, textSchema } from '@/domain/records/text';

import {
  commitChanges,
  countRemainingTexts,
  getEntry,
  type LibraryContext,
} from './LibraryContext';

async function insertText(
  context: LibraryContext,
  fields: TextInput & Pick<TextRecord, 'revisionId' | 'isSample'>,
): Promise<TextRecord> {
  if (countRemainingTexts(context) === 0) throw new TextLimitError();
  const createdAt = new Date().toISOString();
  const text = textSchema.parse({
    ...fields,
    id: context.createId(),
    wordCount: countWords(textSchema.shape.body.parse(fields.body)),
    createdAt,
    updatedAt: createdAt,
    acceptedSpellings: [],
    lastHidingMode: null,
  } satisfies TextRecord);
  const entry = createEntry(text);
  await commitChanges(context, entry, entry);
  return text;
}

export function addText(context: LibraryContext, input: TextInput): Promise<TextRecord> {
  return insertText(context, { ...input, revisionId: context.createId(), isSample: false });
}

export async function addSampleText(context: LibraryContext): Promise<TextRecord> {
  const sampleEntry = [...context.getEntries().values()].find(({ text }) => text.isSample);
  if (sampleEntry) return sampleEntry.text;
  return insertText(context, {
    ...SAMPLE_TEXT,
    locale: getSampleLocale(context.getDefaultLocale()),
    talkAt: null,
    slotSeconds: null,
    remindersOn: false,
    isSample: true,
  });
}

export async function updateText(
  context: LibraryContext,
  textId: string,
  changes: Partial<TextInput>,
): Promise<void> {
  const entry = getEntry(context, textId);
  const now = new Date();
  const text = editText(entry.text, changes, { revisionId: context.createId(), now });
  if (text === entry.text) return;
  await commitChanges(context, entry, {
    text,
    schedule: rescheduleForTalk(entry, text.talkAt, now),
  });
}

export async function setLastHidingMode(
  context: LibraryContext,
  textId: string,
  lastHidingMode: HidingMode,
): Promise<void> {
  const entry = getEntry(context, textId);
  if (entry.text.lastHidingMode === lastHidingMode) return;
  await commitChanges(context, entry, { text: { ...entry.text, lastHidingMode } });
}

export async function deleteText(context: LibraryContext, textId: string): Promise<void> {
  const entries = new Map(context.getEntries());
  if (!entries.delete(textId)) return;
  await context.storage.library.deleteText(textId);
  context.setEntries(entries);
}
