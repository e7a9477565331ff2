import { listWeakIndexes, type WordMarks } from './markWords';
import { getLineRangesOfWords, getWeakLineRanges } from '../mastery/weakLines';
import type { Mastery } from '../records/mastery';
import type { Recitation } from '../records/recitation';
import type { TextRecord } from '../records/text';
import type { IndexRange, ParsedText } from '../text/types';

/** The passage to practice. With neither range, it is the whole text. */
interface NextPractice {
  kind: 'weakLines' | 'notReached' | 'passage';
  weakLineRanges?: IndexRange[];
  /** With `weakLineRanges`, the sections to recite afterwards. */
  sectionRange?: IndexRange;
}

interface ScoredRun {
  entry: { text: Pick<TextRecord, 'revisionId'>; mastery: Mastery };
  /** The current revision, which may be newer than that of `recitation`. */
  parsedText: ParsedText;
  recitation: Recitation;
  marks: WordMarks;
}

export function getNextPractice({ entry, parsedText, recitation, marks }: ScoredRun): NextPractice {
  // The indexes of an older revision do not apply, but mastery follows the unchanged lines.
  const isCurrentRevision = recitation.revisionId === entry.text.revisionId;
  const weakLineRanges = isCurrentRevision
    ? getLineRangesOfWords(parsedText, listWeakIndexes(marks))
    : getWeakLineRanges(entry.mastery, parsedText);
  const sectionRange = isCurrentRevision ? (recitation.sectionRange ?? undefined) : undefined;
  if (weakLineRanges.length > 0) return { kind: 'weakLines', weakLineRanges, sectionRange };
  if (!isCurrentRevision) return { kind: 'passage' };

  const { sections } = parsedText;
  const { start, end } = sectionRange ?? { start: 0, end: sections.length };
  const stopIndex = sections.findIndex(({ wordRange }) => marks.reachedRange.end < wordRange.end);
  if (marks.notReachedRange && stopIndex > start) {
    return { kind: 'notReached', sectionRange: { start: stopIndex, end } };
  }
  return { kind: 'passage', sectionRange };
}
