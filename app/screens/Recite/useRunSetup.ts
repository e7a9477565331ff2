import { useMemo, useState } from 'react';

import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { createReciteMask, getDefaultHiding, SAMPLE_SEED } from '@/domain/recite/reciteHiding';
import { getSectionWordRange } from '@/domain/text/ranges';
import type { RootStackParamList } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

export type ReciteParams = Omit<RootStackParamList['Recite'], 'textId'>;

/** Holds the chosen sections and hiding, and derives the run's passage and mask from them. */
export function useRunSetup(entry: LibraryEntry, params: ReciteParams) {
  const { id: textId, locale, acceptedSpellings, isSample } = entry.text;
  const parsedText = getParsedText(entry.text);
  const [sectionRange, setSectionRange] = useState(params.sectionRange ?? null);
  const [hiding, setHiding] = useState(params.hiding ?? getDefaultHiding(entry));
  const [seed] = useState(() => (isSample ? SAMPLE_SEED : Date.now()));

  const setup = useMemo((): RunSetup => {
    const wordRange = getSectionWordRange(parsedText, sectionRange);
    const passage = { parsedText, wordRange, locale, acceptedSpellings };
    const hiddenIndexes = createReciteMask(passage, hiding, seed);
    return { ...passage, textId, sectionRange, mode: hiding.mode, hiddenIndexes };
  }, [parsedText, sectionRange, locale, acceptedSpellings, hiding, seed, textId]);

  return { setup, hiding, setHiding, setSectionRange };
}
