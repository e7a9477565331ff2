import type { StoreApi } from 'zustand/vanilla';

import { getRemainingRecitationCount, getRemainingTextCount } from '@/domain/entitlement/limits';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { applyRecordChanges } from '@/domain/library/applyRecordChanges';
import type { Usage } from '@/domain/records/usage';
import type { Recognizer } from '@/services/Recognizer';
import type { AppStorage } from '@/storage/createStorage';
import type { StoredChanges } from '@/storage/encodeChanges';

import type { EntitlementStore } from '../entitlementStore';
import type { UsageState } from '../usageStore';

export interface LibraryDependencies {
  storage: AppStorage;
  usage: StoreApi<UsageState>;
  entitlement: EntitlementStore;
  recognizer: Pick<Recognizer, 'getAvailability'>;
  createId: () => string;
  getDefaultLocale: () => string;
}

/** What the library's actions work with. Only one action runs at a time. */
export interface LibraryContext extends LibraryDependencies {
  getEntries: () => ReadonlyMap<string, LibraryEntry>;
  setEntries: (entries: ReadonlyMap<string, LibraryEntry>) => void;
}

export function getEntry(context: LibraryContext, textId: string): LibraryEntry {
  const entry = context.getEntries().get(textId);
  if (!entry) throw new Error(`The library has no text with textId ${textId}`);
  return entry;
}

/** Stores `changes` atomically, and only then applies them to the state. */
export async function commitChanges(
  context: LibraryContext,
  entry: LibraryEntry,
  changes: StoredChanges,
): Promise<void> {
  const textId = entry.text.id;
  await context.storage.library.writeChanges(textId, changes);
  context.setEntries(new Map(context.getEntries()).set(textId, applyRecordChanges(entry, changes)));
  if (changes.usage) context.usage.setState(changes.usage);
}

export function countRemainingTexts(context: LibraryContext): number {
  const { isPaid } = context.entitlement.getState();
  return getRemainingTextCount({ isPaid, textCount: context.getEntries().size });
}

export function countRemainingRecitations(
  context: LibraryContext,
  { freeRecitationsUsed }: Usage,
): number {
  const { isPaid } = context.entitlement.getState();
  return getRemainingRecitationCount({ isPaid, freeRecitationsUsed });
}
