import { splitWords } from '../text/splitWords';

export interface TranscriptUpdate {
  /** The open segment so far. After a final update, a new segment starts. */
  transcript: string;
  isFinal: boolean;
}

interface WordBuffer {
  /** Applies `update` and returns the buffered words. */
  update: (update: TranscriptUpdate) => string[];
  /** Removes the oldest `wordCount` words. Later updates do not return them again. */
  removeFirst: (wordCount: number) => void;
}

/** Enough characters before the buffered words to find their start again in a revised segment. */
const MARKER_LENGTH = 24;
/** How far a revision of earlier words may move the marker, in characters. */
const MAX_MARKER_SHIFT = 200;

/** Returns the offset in `transcript` that corresponds to `offset` in `previousTranscript`. */
function translateOffset(previousTranscript: string, offset: number, transcript: string): number {
  const markerStart = Math.max(0, offset - MARKER_LENGTH);
  const marker = previousTranscript.slice(markerStart, offset);
  for (let shift = 0; shift <= MAX_MARKER_SHIFT; shift += 1) {
    if (transcript.startsWith(marker, markerStart + shift)) return offset + shift;
    if (shift <= markerStart && transcript.startsWith(marker, markerStart - shift))
      return offset - shift;
  }
  return offset;
}

/** Buffers the latest heard words across segments, reading only the end of each transcript. */
export function createWordBuffer(): WordBuffer {
  let finalWords: string[] = [];
  let openWords: string[] = [];
  let openTranscript = '';
  /** The offset in `openTranscript` at which `openWords` start. */
  let openOffset = 0;

  function closeSegment(): void {
    finalWords = [...finalWords, ...openWords];
    openWords = [];
    openTranscript = '';
    openOffset = 0;
  }

  return {
    update: ({ transcript, isFinal }) => {
      openOffset = translateOffset(openTranscript, openOffset, transcript);
      // A transcript that ends before the buffered words is a new segment without a final update.
      if (transcript.length <= openOffset) closeSegment();
      openTranscript = transcript;
      openWords = splitWords(transcript.slice(openOffset));
      if (isFinal) closeSegment();
      return [...finalWords, ...openWords];
    },
    removeFirst: (wordCount) => {
      const finalCount = finalWords.splice(0, wordCount).length;
      for (const word of openWords.splice(0, wordCount - finalCount)) {
        openOffset = Math.max(openOffset, openTranscript.indexOf(word, openOffset)) + word.length;
      }
    },
  };
}
