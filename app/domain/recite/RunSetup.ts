import type { ReciteMode } from '../records/recitation';
import type { Passage } from '../scoring/createTextLattice';
import type { IndexRange } from '../text/types';

/** What is chosen before a run starts. It does not change until the run ends. */
export interface RunSetup extends Passage {
  textId: string;
  /** Null for the whole text. */
  sectionRange: IndexRange | null;
  mode: ReciteMode;
  hiddenIndexes: ReadonlySet<number>;
}
