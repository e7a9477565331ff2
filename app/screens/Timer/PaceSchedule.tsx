import { StyleSheet } from 'react-native';

import { Card, Row, Stack, Text } from '@/design-system';
import { formatDuration } from '@/domain/text/formatDuration';

import { findDuePartIndex, type PacedPart } from './pacing';

const MAX_ROW_COUNT = 5;

interface PaceScheduleProps {
  parts: readonly PacedPart[];
  elapsedSeconds: number;
}

/** Lists the due part and the next ones, each with what the countdown reads when it starts. */
export function PaceSchedule({ parts, elapsedSeconds }: PaceScheduleProps) {
  const slotSeconds = parts.at(-1)?.endSeconds ?? 0;
  const dueIndex = findDuePartIndex(parts, elapsedSeconds);
  const firstIndex = Math.max(0, Math.min(dueIndex, parts.length - MAX_ROW_COUNT));
  return (
    <Card gap="md" style={styles.card}>
      <Row justify="space-between" gap="md">
        <Text variant="overline" color="secondary">
          Running order
        </Text>
        <Text variant="overline" color="secondary">
          Time left
        </Text>
      </Row>
      {parts.slice(firstIndex, firstIndex + MAX_ROW_COUNT).map((part, rowIndex) => {
        const partIndex = firstIndex + rowIndex;
        const isDue = partIndex === dueIndex;
        const variant = isDue ? 'bodyStrong' : 'body';
        const color = isDue ? 'accent' : 'secondary';
        return (
          <Row key={partIndex} accessible gap="md">
            <Stack flex={1}>
              <Text variant={variant} color={color} numberOfLines={1}>
                {partIndex + 1}. {part.title}
              </Text>
            </Stack>
            <Text variant={variant} color={color} isTabular>
              {formatDuration(slotSeconds - part.startSeconds)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
