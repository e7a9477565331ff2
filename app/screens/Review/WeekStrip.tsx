import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/components/formatCount';
import { Card, Icon, radius, Row, size, spacing, Stack, Text, useColors } from '@/design-system';
import { toInstant } from '@/domain/scheduling/localDate';
import type { WeekDay } from '@/domain/scheduling/reviewQueue';

const MARK_DIAMETER = 36;
const SHARED_MARK_ICON_SIZE = 11;
/** Seven columns share one row, so their text scales less than other text. */
const MAX_FONT_SCALE = 1.2;

/** Seven days from today, each with its review count and a star for a talk. */
export function WeekStrip({ days }: { days: readonly WeekDay[] }) {
  return (
    <Card style={styles.card}>
      <Row>
        {days.map((day, index) => (
          <DayColumn key={day.date} day={day} isToday={index === 0} />
        ))}
      </Row>
    </Card>
  );
}

function DayColumn({ day, isToday }: { day: WeekDay; isToday: boolean }) {
  const colors = useColors();
  const { date, reviewCount, talkCount } = day;
  const contentColor = isToday ? 'onFill' : 'primary';
  const accessibleName = [
    isToday ? 'Today' : format(toInstant(date), 'EEEE'),
    reviewCount === 0 ? 'no reviews' : formatCount(reviewCount, 'review'),
    ...(talkCount > 0 ? [formatCount(talkCount, 'talk')] : []),
  ].join(', ');

  return (
    <Stack accessible aria-label={accessibleName} flex={1} gap="sm" align="center">
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format(toInstant(date), 'EEE')}
      </Text>
      <Row
        justify="center"
        style={[styles.mark, { backgroundColor: isToday ? colors.fill.primary : colors.control }]}
      >
        {isToday && reviewCount + talkCount === 0 && (
          <Icon name="checkmark" size={size.iconSmall} color={contentColor} />
        )}
        {talkCount > 0 && (
          <Icon
            name="star"
            size={reviewCount > 0 ? SHARED_MARK_ICON_SIZE : size.iconSmall}
            color={contentColor}
          />
        )}
        {reviewCount > 0 && (
          <Text variant="smallStrong" color={contentColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {reviewCount}
          </Text>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  mark: { width: MARK_DIAMETER, height: MARK_DIAMETER, borderRadius: radius.pill },
});
