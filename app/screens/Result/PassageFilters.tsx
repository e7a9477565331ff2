import { Chip, Icon, Row, size, Stack, Text } from '@/design-system';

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
  return (
    <Stack gap="md">
      <Row gap="sm" wraps>
        <Chip
          role="radio"
          label={isWholeText ? 'Whole text' : 'All words'}
          isSelected={!showsOnlyMisses}
          onPress={() => onChange({ ...filter, showsOnlyMisses: false })}
        />
        <Chip
          role="radio"
          label="Only misses"
          isSelected={showsOnlyMisses}
          onPress={() => onChange({ ...filter, showsOnlyMisses: true })}
        />
        {hasExtras && (
          <Chip
            role="checkbox"
            label="Extras"
            icon={showsExtras ? 'checkmark' : 'add'}
            isSelected={showsExtras}
            onPress={() => onChange({ ...filter, showsExtras: !showsExtras })}
          />
        )}
      </Row>
      {hasCorrectableWords && (
        <Row gap="sm">
          <Icon name="info" size={size.iconSmall} color="secondary" />
          <Text variant="small" color="secondary">
            Did we mishear? Tap a swapped word to fix it.
          </Text>
        </Row>
      )}
    </Stack>
  );
}
