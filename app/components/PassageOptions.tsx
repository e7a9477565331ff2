import { useState } from 'react';
import { View } from 'react-native';

import { BottomSheet, Button, IconButton, RadioRow, useLayout } from '@/design-system';
import { normalizeSectionRange } from '@/domain/practice/passageSelection';
import type { Mastery } from '@/domain/records/mastery';
import type { IndexRange, ParsedText } from '@/domain/text/types';

import { SectionRows } from './SectionList';
import { TextSizeControl } from './TextSizeControl';
import { formatSectionRange, toggleSection } from './sectionSelection';

interface PassageOptionsProps {
  parsedText: ParsedText;
  mastery: Mastery;
  /** Null is the whole text. */
  sectionRange: IndexRange | null;
  /** Replaces the range as the button's label, such as "Weak lines". */
  label?: string;
  onChange: (sectionRange: IndexRange | null) => void;
}

/** The header button of a rehearsal screen. Its sheet sets the sections and the text size. */
export function PassageOptions({
  parsedText,
  mastery,
  sectionRange,
  label,
  onChange,
}: PassageOptionsProps) {
  const { isNarrow, hasLargeText } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  // Undefined until the user changes the selection.
  const [draftRange, setDraftRange] = useState<IndexRange | null>();
  const selectedRange = draftRange === undefined ? sectionRange : draftRange;
  const isWholeTextSelected =
    selectedRange === null && (label === undefined || draftRange === null);
  const buttonLabel = label ?? formatSectionRange(sectionRange);
  const hasSections = parsedText.sections.length > 1;

  const applySelection = () => {
    setIsOpen(false);
    setDraftRange(undefined);
    if (draftRange !== undefined) onChange(normalizeSectionRange(parsedText, draftRange));
  };

  return (
    <>
      {hasLargeText ? (
        <IconButton icon="book" label={`Passage: ${buttonLabel}`} onPress={() => setIsOpen(true)} />
      ) : (
        <Button
          label={buttonLabel}
          aria-label={`Passage: ${buttonLabel}`}
          variant="secondary"
          isCompact
          trailingIcon={isNarrow ? undefined : 'chevronDown'}
          onPress={() => setIsOpen(true)}
        />
      )}
      <BottomSheet
        isOpen={isOpen}
        title="Passage"
        onClose={applySelection}
        footer={<Button label="Done" onPress={applySelection} />}
      >
        <TextSizeControl />
        <View>
          <RadioRow
            title="Whole text"
            subtitle={hasSections ? 'Or tap one section, or a first and a last' : undefined}
            isSelected={isWholeTextSelected}
            onPress={() => setDraftRange(null)}
          />
          {hasSections && (
            <SectionRows
              parsedText={parsedText}
              mastery={mastery}
              selectedRange={selectedRange}
              onPressSection={(sectionIndex) =>
                setDraftRange(toggleSection(selectedRange, sectionIndex))
              }
            />
          )}
        </View>
      </BottomSheet>
    </>
  );
}
