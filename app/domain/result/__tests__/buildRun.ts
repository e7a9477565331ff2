import type { Recitation, RecitationDetail } from '../../records/recitation';
import { markWords } from '../markWords';

/** Builds a run of words 0 to 8 that dropped `droppedIndexes`. */
export function buildRun(
  droppedIndexes: number[],
  overrides: Partial<Recitation> = {},
  detailOverrides: Partial<RecitationDetail> = {},
) {
  const recitation: Recitation = {
    id: 'run',
    textId: 'text',
    revisionId: 'revision',
    startedAt: '2027-01-08T10:00:00.000Z',
    durationSec: 10,
    mode: 'none',
    sectionRange: null,
    wordRange: { start: 0, end: 8 },
    scorePct: 80,
    reachedLastLine: true,
    counted: true,
    isAdjusted: false,
    ...overrides,
  };
  const detail: RecitationDetail = {
    id: 'run',
    textId: 'text',
    ops: droppedIndexes.map((index) => ({ index, type: 'drop', heard: null })),
    heardWords: null,
    notReachedIndex: null,
    hintedIndexes: [],
    correctedIndexes: [],
    ...detailOverrides,
  };
  return { recitation, marks: markWords({ recitation, detail }) };
}
