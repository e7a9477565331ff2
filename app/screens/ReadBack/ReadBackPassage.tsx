import { useMemo } from 'react';

import { PassageView } from '@/components/PassageView/PassageView';
import { getRangeLength, getSectionLineRange, getSectionWordRange } from '@/domain/text/ranges';
import type { IndexRange, ParsedText } from '@/domain/text/types';

import type { Playback } from './usePlayback';

/** Following every word would undo a manual scroll before the user could tap a sentence. */
const SCROLL_STEP_WORD_COUNT = 10;

interface ReadBackPassageProps {
  parsedText: ParsedText;
  sectionRange: IndexRange | null;
  playback: Playback;
  hasVoice: boolean;
}

export function ReadBackPassage({
  parsedText,
  sectionRange,
  playback,
  hasVoice,
}: ReadBackPassageProps) {
  const wordRanges = useMemo(
    () => [getSectionWordRange(parsedText, sectionRange)],
    [parsedText, sectionRange],
  );
  const firstLineIndex = getSectionLineRange(parsedText, sectionRange).start;
  const currentLine = parsedText.lines[firstLineIndex + playback.sentenceIndex];
  const getSentenceIndex = (wordIndex: number) =>
    (parsedText.words[wordIndex]?.lineIndex ?? firstLineIndex) - firstLineIndex;

  return (
    <PassageView
      parsedText={parsedText}
      wordRanges={wordRanges}
      showsContextLine
      getWordDisplay={(wordIndex) => ({
        appearance:
          getSentenceIndex(wordIndex) === playback.sentenceIndex ? 'highlighted' : 'dimmed',
        actionLabel: hasVoice ? 'Read from here' : undefined,
      })}
      onPressWord={(wordIndex) => playback.playFrom(getSentenceIndex(wordIndex))}
      scrollWordIndex={
        currentLine && getScrollWordIndex(currentLine.wordRange, playback.spokenShare)
      }
    />
  );
}

/** Returns the word to keep in view, so that a sentence taller than the screen scrolls too. */
function getScrollWordIndex(wordRange: IndexRange, spokenShare: number): number {
  const spokenWordCount = Math.floor(getRangeLength(wordRange) * spokenShare);
  return wordRange.start + spokenWordCount - (spokenWordCount % SCROLL_STEP_WORD_COUNT);
}
