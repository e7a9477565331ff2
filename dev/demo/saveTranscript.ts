import type { Recitation } from '@/domain/records/recitation';
import { scoreRecitation } from '@/domain/scoring/scoreRecitation';
import { estimateSpeakingSeconds } from '@/domain/text/estimateSpeakingSeconds';
import { getSectionWordRange, listIndexes } from '@/domain/text/ranges';
import type { IndexRange } from '@/domain/text/types';
import type { Stores } from '@/stores/createStores';
import { getParsedText } from '@/stores/getParsedText';

export interface TranscriptInput {
  textId: string;
  transcript: string;
  startedAt?: Date;
  durationSec?: number;
  sectionRange?: IndexRange | null;
  hintedIndexes?: number[];
}

/** Scores `transcript` and stores it as a run in the blank view, without the Recite screen. */
export async function saveTranscript(
  { library }: Stores,
  input: TranscriptInput,
): Promise<Recitation> {
  const {
    textId,
    transcript,
    startedAt = new Date(),
    sectionRange = null,
    hintedIndexes = [],
  } = input;
  const entry = library.getState().entries.get(textId);
  if (!entry) throw new Error(`No text has textId ${textId}`);

  const { locale, acceptedSpellings } = entry.text;
  const parsedText = getParsedText(entry.text);
  const wordRange = getSectionWordRange(parsedText, sectionRange);
  const score = scoreRecitation({ parsedText, wordRange, transcript, locale, acceptedSpellings });
  return library.getState().saveRecitation({
    id: `${textId}-run-${entry.recitations.length + 1}`,
    textId,
    startedAt: startedAt.toISOString(),
    durationSec: input.durationSec ?? estimateSpeakingSeconds(score.heardWords.length),
    mode: 'none',
    sectionRange,
    wordRange,
    score,
    hiddenIndexes: listIndexes(wordRange),
    hintedIndexes,
  });
}
