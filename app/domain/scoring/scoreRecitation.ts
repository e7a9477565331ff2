import { alignWords } from './alignWords';
import { buildOps } from './buildOps';
import { computeScorePct } from './computeScorePct';
import type { Passage } from './createTextLattice';
import { matchJoinedDigits } from './matchJoinedDigits';
import { preparePassage, restoreMatch } from './preparePassage';
import { rejectPartialNumbers } from './rejectPartialNumbers';
import { countTextWords, fillGaps, getWholeSpan } from './spans';
import { trimNotReached } from './trimNotReached';
import type { WordOp } from '../records/recitation';
import { findNumberPhrases } from '../spokenForms/findNumberPhrases';
import { splitWords } from '../text/splitWords';

/** All indexes refer to the whole text. */
export interface RecitationScore {
  scorePct: number;
  /** One op for each word of `wordRange`, matches included, and one for each extra word. */
  ops: WordOp[];
  heardWords: string[];
  /** The first word of the stretch that the speaker did not reach, if there is one. */
  notReachedIndex: number | null;
  /** Whether a word in the last line of `wordRange` was matched. */
  reachedLastLine: boolean;
}

/** Scores `transcript` against the words in `wordRange`. docs/scoring.md describes the rules. */
export function scoreRecitation({
  transcript,
  ...passage
}: Passage & { transcript: string }): RecitationScore {
  const heardWords = splitWords(transcript);
  const { text, isHesitation, prepareTranscript } = preparePassage(passage);
  const prepared = prepareTranscript(heardWords);
  const pair = { text, heard: prepared.heard, comparisonCount: 0 };
  const whole = getWholeSpan(pair);
  const numberPhrases = findNumberPhrases(pair.heard);

  const aligned = rejectPartialNumbers(pair, alignWords(pair), numberPhrases);
  const withDigits = fillGaps(whole, aligned, (gap) => matchJoinedDigits(pair, gap));
  const { matches, notReachedIndex } = trimNotReached(pair, withDigits);
  const ops = buildOps({
    whole: { ...whole, heardEnd: heardWords.length },
    matches: matches.map((match) => restoreMatch(match, prepared)),
    notReachedIndex,
    heardWords,
    numberRanges: numberPhrases
      .filter(({ isDigitSequence }) => !isDigitSequence)
      .map(prepared.restoreRange),
    isHesitation,
  });

  const { start } = passage.wordRange;
  const getLineIndex = (textEnd: number) =>
    passage.parsedText.words[start + textEnd - 1]?.lineIndex;
  const lastMatch = matches.at(-1);
  return {
    scorePct: computeScorePct(countTextWords(matches), whole.textEnd),
    ops: ops.map(({ index, type, heard }) => ({ index: start + index, type, heard })),
    heardWords,
    notReachedIndex: notReachedIndex === null ? null : start + notReachedIndex,
    reachedLastLine:
      lastMatch !== undefined && getLineIndex(lastMatch.textEnd) === getLineIndex(whole.textEnd),
  };
}
