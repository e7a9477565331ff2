import { StyleSheet } from 'react-native';

import { formatClockTime } from '@/components/formatClockTime';
import { BottomSheet, Chip, Row, spacing, Stack, Text, useLayout } from '@/design-system';

const DAY_PARTS = [
  { name: 'Morning', hours: [6, 7, 8, 9, 10, 11] },
  { name: 'Afternoon', hours: [12, 13, 14, 15, 16, 17] },
  { name: 'Evening', hours: [18, 19, 20, 21, 22, 23] },
  { name: 'Night', hours: [0, 1, 2, 3, 4, 5] },
];

export function formatHour(hour: number): string {
  return formatClockTime(new Date(2000, 0, 1, hour));
}

interface HourGridProps {
  selectedHour: number;
  onSelect: (hour: number) => void;
}

/** Reminders come on the hour, which the platforms' time pickers cannot enforce. */
export function ReminderTimeSheet({
  isOpen,
  onClose,
  ...props
}: HourGridProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <BottomSheet isOpen={isOpen} title="Reminder time" onClose={onClose}>
      <HourGrid {...props} />
    </BottomSheet>
  );
}

function HourGrid({ selectedHour, onSelect }: HourGridProps) {
  const { hasLargeText } = useLayout();
  return DAY_PARTS.map(({ name, hours }) => (
    <Stack key={name} gap="sm">
      <Text variant="label" color="secondary">
        {name}
      </Text>
      <Row gap="sm" wraps>
        {hours.map((hour) => (
          <Chip
            key={hour}
            role="radio"
            label={formatHour(hour)}
            isSelected={hour === selectedHour}
            onPress={() => onSelect(hour)}
            style={[styles.hour, { flexBasis: hasLargeText ? '45%' : '30%' }]}
          />
        ))}
      </Row>
    </Stack>
  ));
}

const styles = StyleSheet.create({ hour: { flexGrow: 1, paddingHorizontal: spacing.xs } });
