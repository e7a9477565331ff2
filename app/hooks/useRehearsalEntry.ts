import { useState } from 'react';

import type { LibraryEntry } from '@/domain/library/LibraryEntry';

import { useLibraryEntry } from './useLibraryEntry';

/**
 * Returns the entry of a rehearsal screen and its route's `params`. The body can be edited while
 * the screen is covered, which invalidates every index: `params` is empty from then on, and the
 * screen resets its own state by using `revisionId` as a key.
 */
export function useRehearsalEntry<Params extends { textId: string }>(
  params: Params,
): { entry: LibraryEntry; params: Partial<Params> } {
  const entry = useLibraryEntry(params.textId);
  const [initialRevisionId] = useState(entry.text.revisionId);
  return { entry, params: entry.text.revisionId === initialRevisionId ? params : {} };
}
