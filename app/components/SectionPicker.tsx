import { normalizeSectionRange } from '@/domain/practice/passageSelection';
import type { Mastery } from '@/domain/records/mastery';
import type { IndexRange, ParsedText } from '@/domain/text/types';
import { useStableCallback } from '@/hooks/useStableCallback';

import { SectionList } from './SectionList';
import { toggleSection } from './sectionSelection';

interface SectionPickerProps {
  parsedText: ParsedText;
  mastery: Mastery;
  /** Null is the whole text. */
  sectionRange: IndexRange | null;
  onChange: (sectionRange: IndexRange | null) => void;
}

/** Selects adjacent sections in a side pane. It renders nothing for a text with one section. */
export function SectionPicker({ parsedText, mastery, sectionRange, onChange }: SectionPickerProps) {
  const pressSection = useStableCallback((sectionIndex: number) =>
    onChange(normalizeSectionRange(parsedText, toggleSection(sectionRange, sectionIndex))),
  );
  if (parsedText.sections.length < 2) return null;

  return (
    <SectionList
      parsedText={parsedText}
      mastery={mastery}
      selectedRange={sectionRange}
      onPressSection={pressSection}
    />
  );
}
