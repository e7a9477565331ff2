import { StyleSheet } from 'react-native';

import { Chip, InlineNote, Row, spacing, Stack, useLayout } from '@/design-system';

export interface PassageFilter {
  showsOnlyMisses: boolean;
  showsExtras: boolean;
}

interface PassageFiltersProps {
  filter: PassageFilter;
  isWholeText: boolean;
  hasExtras: boolean;
  hasCorrectableWords: boolean;
  onChange: (filter: PassageFilter) => void;
}

export function PassageFilters({
  filter,
  isWholeText,
  hasExtras,
  hasCorrectableWords,
  onChange,
}: PassageFiltersProps) {
  const { showsOnlyMisses, showsExtras } = filter;
  const { isNarrow } = useLayout();
  const chipStyle = isNarrow && styles.narrowChip;
  const extrasIcon = showsExtras ? 'checkmark' : 'add';
  return (
    <Stack gap="md">
      <Row gap="sm" wraps>
        <Chip
          role="radio"
          label={isWholeText ? 'Whole text' : 'All words'}
          isSelected={!showsOnlyMisses}
          onPress={() => onChange({ ...filter, showsOnlyMisses: false })}
          style={chipStyle}
        />
        <Chip
          role="radio"
          label="Only misses"
          isSelected={showsOnlyMisses}
          onPress={() => onChange({ ...filter, showsOnlyMisses: true })}
          style={chipStyle}
        />
        {hasExtras && (
          <Chip
            role="checkbox"
            label="Extras"
            icon={isNarrow ? undefined : extrasIcon}
            isSelected={showsExtras}
            onPress={() => onChange({ ...filter, showsExtras: !showsExtras })}
            style={chipStyle}
          />
        )}
      </Row>
      {hasCorrectableWords && (
        <InlineNote tone="info" message="Did we mishear? Tap a swapped word." />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ narrowChip: { paddingHorizontal: spacing.sm + spacing.xxs } });
