import { alignWords } from './alignWords';
import { buildOps } from './buildOps';
import { computeScorePct } from './computeScorePct';
import type { Passage } from './createTextLattice';
import { findDisfluencies } from './findDisfluencies';
import { matchJoinedDigits } from './matchJoinedDigits';
import { preparePassage, restoreMatch, type PreparedTranscript } from './preparePassage';
import { rejectNumerators } from './rejectNumerators';
import { rejectOtherCurrencies } from './rejectOtherCurrencies';
import { rejectPartialNumbers } from './rejectPartialNumbers';
import { countTextWords, fillGaps, getWholeSpan } from './spans';
import { trimNotReached } from './trimNotReached';
import type { WordOp } from '../records/recitation';
import { findNumberPhrases } from '../spokenForms/findNumberPhrases';
import type { Lattice } from '../spokenForms/types';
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

function alignTranscript(text: Lattice, prepared: PreparedTranscript) {
  const pair = { text, heard: prepared.heard, comparisonCount: 0 };
  return { prepared, pair, matches: alignWords(pair) };
}

/** Aligns the transcript, and once more without its fillers and restarts if they may matter. */
function alignFluentWords(text: Lattice, prepared: PreparedTranscript) {
  const alignment = alignTranscript(text, prepared);
  const disfluencies = findDisfluencies(alignment.pair, alignment.matches);
  return disfluencies.size === 0
    ? alignment
    : alignTranscript(text, prepared.omitWords(disfluencies));
}

/** Scores `transcript` against the words in `wordRange`. docs/scoring.md describes the rules. */
export function scoreRecitation({
  transcript,
  ...passage
}: Passage & { transcript: string }): RecitationScore {
  const heardWords = splitWords(transcript);
  const { text, prepareTranscript } = preparePassage(passage);
  const alignment = alignFluentWords(text, prepareTranscript(heardWords));
  const { prepared, pair } = alignment;
  const whole = getWholeSpan(pair);
  const numberPhrases = findNumberPhrases(pair.heard);

  const wholeNumbers = rejectPartialNumbers(pair, alignment.matches, numberPhrases);
  const aligned = rejectOtherCurrencies(pair, rejectNumerators(pair, wholeNumbers));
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
    fluentIndexes: new Set(prepared.indexes),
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
