import type { LocalDate } from '../records/fields';
import type { Mastery } from '../records/mastery';
import type { ReviewSchedule } from '../records/schedule';
import type { TextRecord } from '../records/text';
import type { RunHistory } from '../scheduling/wholeTextRuns';
import type { IndexRange, ParsedText } from '../text/types';

export type StudyStepKind = 'recall' | 'learn' | 'weakLines' | 'wholeRun';

export type StudyTool = 'practice' | 'typedRecall' | 'recite' | 'timer';

export interface StudyStep {
  kind: StudyStepKind;
  /** For `weakLines`, from the section of the first line to that of the last. */
  sectionRange: IndexRange;
  /** The lines to work on. Only `weakLines` can have several ranges. */
  lineRanges: IndexRange[];
  tool: StudyTool;
  minutes: number;
  isDone: boolean;
}

export interface StudyDay {
  date: LocalDate;
  steps: StudyStep[];
}

export interface StudyPlan {
  todaySteps: StudyStep[];
  /** A forecast that assumes every step is done without a miss. Days without steps are left out. */
  daysAhead: StudyDay[];
}

export interface ToolAvailability {
  /** Whether this device can transcribe the text's language. */
  canScore: boolean;
  /** Whether Practice offers typed recall for the text's script. */
  canTypeRecall: boolean;
  /** Infinity on a paid plan. */
  remainingRecitationCount: number;
}

export interface StudyPlanInput extends RunHistory {
  text: RunHistory['text'] & Pick<TextRecord, 'talkAt'>;
  parsedText: ParsedText;
  mastery: Mastery;
  schedule: ReviewSchedule;
  tools: ToolAvailability;
  now: Date;
}
