import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { hasScriptMismatch } from '@/domain/languages/hasScriptMismatch';
import { MAX_BODY_LENGTH } from '@/domain/records/text';
import { countBracketCues } from '@/domain/text/countBracketCues';
import { estimateSpeakingSeconds } from '@/domain/text/estimateSpeakingSeconds';
import { parseText } from '@/domain/text/parseText';

import type { TextFormControl } from './useTextForm';

export interface BodySummary {
  wordCount: number;
  speakingSeconds: number;
  cueCount: number;
  hasScriptMismatch: boolean;
}

/** Returns null for a body that cannot be saved. Parsing is deferred, so typing never waits for it. */
export function useBodySummary(control: TextFormControl): BodySummary | null {
  const body = useDeferredValue(useWatch({ control, name: 'body' }));
  const locale = useWatch({ control, name: 'locale' });
  return useMemo(() => {
    if (body.length > MAX_BODY_LENGTH) return null;
    const parsedText = parseText(body);
    const wordCount = parsedText.words.length;
    if (wordCount === 0) return null;
    return {
      wordCount,
      speakingSeconds: estimateSpeakingSeconds(wordCount),
      cueCount: countBracketCues(parsedText),
      hasScriptMismatch: hasScriptMismatch(parsedText.words, locale),
    };
  }, [body, locale]);
}
