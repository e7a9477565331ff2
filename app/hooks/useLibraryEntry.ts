import { useState } from 'react';

import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { useLibraryStore } from '@/stores/StoresContext';

/** Returns a text's entry. After a deletion it returns the last one, so the screen can slide out. */
export function useLibraryEntry(textId: string): LibraryEntry {
  const storedEntry = useLibraryStore((state) => state.entries.get(textId));
  const [lastEntry, setLastEntry] = useState(storedEntry);
  if (storedEntry && storedEntry !== lastEntry) setLastEntry(storedEntry);

  const entry = storedEntry ?? lastEntry;
  if (!entry) throw new Error(`No text has textId ${textId}`);
  return entry;
}
