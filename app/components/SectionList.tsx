import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  ListGroup,
  radius,
  size,
  spacing,
  Stack,
  Text,
  type TextColor,
  Touchable,
  useColors,
  useLayout,
} from '@/design-system';
import { getSectionLevels, type MasteryLevel } from '@/domain/mastery/masteryLevels';
import type { Mastery } from '@/domain/records/mastery';
import { getRangeLength } from '@/domain/text/ranges';
import type { IndexRange, ParsedText, Section } from '@/domain/text/types';

import { formatCount } from './formatCount';

/** The rows of the first render. The others follow in the background, so a screen opens at once. */
const INITIAL_ROW_COUNT = 8;

const LEVEL_LABELS: Record<MasteryLevel, { label: string; color: TextColor }> = {
  new: { label: 'New', color: 'secondary' },
  learning: { label: 'Learning', color: 'accent' },
  mastered: { label: 'Solid', color: 'success' },
};

interface SectionListProps {
  parsedText: ParsedText;
  mastery: Mastery;
  /** When it is given, null included, the rows are checkboxes instead of buttons. */
  selectedRange?: IndexRange | null;
  onPressSection: (sectionIndex: number) => void;
}

/** The sections of a text with their mastery, on a card. */
export const SectionList = memo(function SectionList(props: SectionListProps) {
  return (
    <ListGroup>
      <SectionRows {...props} />
    </ListGroup>
  );
});

export function SectionRows({
  parsedText,
  mastery,
  selectedRange,
  onPressSection,
}: SectionListProps): ReactNode {
  const levels = getSectionLevels(mastery, parsedText);
  const isSelected = (index: number) =>
    selectedRange != null && index >= selectedRange.start && index < selectedRange.end;
  const rowCount = useDeferredValue(parsedText.sections.length, INITIAL_ROW_COUNT);
  return parsedText.sections
    .slice(0, rowCount)
    .map((section, index) => (
      <SectionRow
        key={index}
        section={section}
        sectionNumber={index + 1}
        level={levels[index]?.level ?? 'new'}
        isSelected={selectedRange === undefined ? undefined : isSelected(index)}
        onPress={() => onPressSection(index)}
      />
    ));
}

interface SectionRowProps {
  section: Section;
  sectionNumber: number;
  level: MasteryLevel;
  isSelected: boolean | undefined;
  onPress: () => void;
}

function SectionRow({ section, sectionNumber, level, isSelected, onPress }: SectionRowProps) {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const { label, color } = LEVEL_LABELS[level];
  const wordCountLabel = formatCount(getRangeLength(section.wordRange), 'word');
  const levelLabel = (
    <Text variant="label" color={color}>
      {label}
    </Text>
  );
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`Section ${sectionNumber}, ${section.title}, ${wordCountLabel}, ${label}`}
      onPress={onPress}
      style={[styles.row, hasLargeText && styles.largeTextRow]}
    >
      <View
        style={[
          styles.number,
          { backgroundColor: isSelected ? colors.fill.primary : colors.control },
        ]}
      >
        <Text variant="label" color={isSelected ? 'onFill' : 'primary'} isTabular>
          {sectionNumber}
        </Text>
      </View>
      <Stack flex={1}>
        <Text variant="bodyStrong" numberOfLines={hasLargeText ? 2 : 1}>
          {section.title}
        </Text>
        <Text variant="caption" color="secondary">
          {wordCountLabel}
        </Text>
        {hasLargeText && levelLabel}
      </Stack>
      {!hasLargeText && levelLabel}
      {isSelected === undefined && <Icon name="chevronRight" color="secondary" />}
      {isSelected && <Icon name="checkmark" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.control,
    paddingVertical: spacing.xs,
  },
  largeTextRow: { paddingVertical: spacing.md },
  number: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
