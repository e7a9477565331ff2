import { useMemo, useState } from 'react';

import type { TextRecord } from '@/domain/records/text';
import { getSpokenText } from '@/domain/text/getSpokenText';
import { getSectionLineRange } from '@/domain/text/ranges';
import type { IndexRange } from '@/domain/text/types';
import { getParsedText } from '@/stores/getParsedText';

import { usePlayback } from './usePlayback';
import { useVoiceCheck } from './useVoiceCheck';

/** Holds the selected sections, the voice and the playback of one text. */
export function useReadBack(text: TextRecord, initialSectionRange: IndexRange | null) {
  const parsedText = getParsedText(text);
  const [sectionRange, setSectionRange] = useState(initialSectionRange);

  const sentences = useMemo(() => {
    const { start, end } = getSectionLineRange(parsedText, sectionRange);
    return parsedText.lines
      .slice(start, end)
      .map(({ tokenRange }) => getSpokenText(parsedText, tokenRange));
  }, [parsedText, sectionRange]);

  const { voiceCheck, retryVoiceCheck } = useVoiceCheck(text.locale);
  const voice = voiceCheck?.status === 'available' ? voiceCheck.voice : null;
  const playback = usePlayback(sentences, voice);

  return {
    parsedText,
    sectionRange,
    sentenceCount: sentences.length,
    voiceStatus: voiceCheck?.status ?? ('checking' as const),
    playback,
    selectSections: (nextRange: IndexRange | null) => {
      playback.reset();
      setSectionRange(nextRange);
    },
    retry: () => {
      playback.stop();
      retryVoiceCheck();
    },
  };
}
