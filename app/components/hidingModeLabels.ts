import type { HidingMode } from '@/domain/records/fields';

export const HIDING_MODE_LABELS: Record<HidingMode, string> = {
  firstLetter: 'First letter',
  randomWords: 'Random words',
  wholeLines: 'Whole lines',
  fillBlanks: 'Fill in the blanks',
  progressive: 'Progressive',
};
