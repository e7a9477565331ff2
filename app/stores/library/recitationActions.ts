import type { RecitationResult } from '@/domain/library/LibraryEntry';
import { type RecitationInput, recordRecitation } from '@/domain/library/recordRecitation';
import { toggleWordCorrection } from '@/domain/library/toggleWordCorrection';
import type { Recitation } from '@/domain/records/recitation';

import {
  commitChanges,
  countRemainingRecitations,
  getEntry,
  type LibraryContext,
} from './LibraryContext';
import { addStudyPlanGrade } from './addStudyPlanGrade';
import { getParsedText } from '../getParsedText';

export async function saveRecitation(
  context: LibraryContext,
  input: RecitationInput,
): Promise<Recitation> {
  const entry = getEntry(context, input.textId);
  const savedRecitation = entry.recitations.find(({ id }) => id === input.id);
  if (savedRecitation) return savedRecitation;

  // A run that outlasts the paid plan is saved even when no free recitation is left.
  const { freeRecitationsUsed } = context.usage.getState();
  const { isPaid } = context.entitlement.getState();
  const counted = !isPaid && countRemainingRecitations(context, { freeRecitationsUsed }) > 0;
  const { recitation, changes } = recordRecitation(entry, input, {
    parsedText: getParsedText(entry.text),
    counted,
  });
  const usage = counted ? { freeRecitationsUsed: freeRecitationsUsed + 1 } : undefined;
  const gradedChanges = await addStudyPlanGrade(context, entry, { ...changes, usage });
  await commitChanges(context, entry, gradedChanges);
  return recitation;
}

export async function loadRecitationDetail(
  context: LibraryContext,
  textId: string,
  recitationId: string,
): Promise<RecitationResult> {
  const { text, recitations } = getEntry(context, textId);
  const recitation = recitations.find(({ id }) => id === recitationId);
  const result = recitation && (await context.storage.library.readResult(text, recitation));
  if (!result) throw new Error(`recitationId ${recitationId} is missing or unreadable`);
  return result;
}

export async function toggleCorrection(
  context: LibraryContext,
  textId: string,
  recitationId: string,
  wordIndex: number,
): Promise<RecitationResult> {
  const entry = getEntry(context, textId);
  const storedResult = await loadRecitationDetail(context, textId, recitationId);
  const { result, changes } = toggleWordCorrection(entry, {
    result: storedResult,
    parsedText: getParsedText(storedResult),
    wordIndex,
  });
  await commitChanges(context, entry, changes);
  return result;
}
