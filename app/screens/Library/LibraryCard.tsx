import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ScoreRing } from '@/components/ScoreRing';
import { formatCount } from '@/components/formatCount';
import {
  Badge,
  Card,
  type FillColor,
  Row,
  SegmentedBar,
  spacing,
  Stack,
  Text,
  Touchable,
  useLayout,
} from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getSectionLevels, type MasteryLevel } from '@/domain/mastery/masteryLevels';
import { computeReadiness } from '@/domain/scheduling/computeReadiness';
import { formatCountdown, getCountdown } from '@/domain/scheduling/countdown';
import { toLocalDate } from '@/domain/scheduling/localDate';
import { isReviewDue } from '@/domain/scheduling/reviewQueue';
import { getWordRangeText } from '@/domain/text/getWordRangeText';
import type { ParsedText } from '@/domain/text/types';
import { useRootNavigation } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

const LEVEL_FILLS: Record<MasteryLevel, FillColor | null> = {
  new: null,
  learning: 'primary',
  mastered: 'success',
};

/** More words than the excerpt's lines can hold, so that a longer text ends in an ellipsis. */
const EXCERPT_WORD_COUNT = 60;

function getExcerpt(parsedText: ParsedText): string {
  const end = Math.min(parsedText.words.length, EXCERPT_WORD_COUNT);
  return getWordRangeText(parsedText, { start: 0, end });
}

interface LibraryCardProps {
  entry: LibraryEntry;
  now: Date;
}

export const LibraryCard = memo(function LibraryCard({ entry, now }: LibraryCardProps) {
  const navigation = useRootNavigation();
  const { isTablet } = useLayout();
  const { text, mastery } = entry;
  const parsedText = getParsedText(text);
  const isDue = isReviewDue(entry, now);
  const countdown = formatCountdown(getCountdown(text.talkAt, now));
  const wordCountLabel = formatCount(text.wordCount, 'word');
  const readinessPct =
    computeReadiness({ ...entry, today: toLocalDate(now) })?.readinessPct ?? null;
  const levels = getSectionLevels(mastery, parsedText);
  const masteredCount = levels.filter(({ level }) => level === 'mastered').length;
  const segments = levels.map(({ level, wordCount }) => ({
    weight: wordCount,
    fill: LEVEL_FILLS[level],
  }));

  const accessibleName = [
    text.title,
    countdown,
    wordCountLabel,
    ...(isDue ? ['review due'] : []),
    readinessPct === null ? 'not scored yet' : `${readinessPct}% ready`,
    `${masteredCount} of ${formatCount(levels.length, 'section')} solid`,
  ].join(', ');

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => navigation.navigate('TextDetail', { textId: text.id })}
      style={styles.grow}
    >
      <Card gap="sm" justify="space-between" style={styles.grow}>
        <Row gap="md">
          <Stack flex={1} gap="xs">
            <Text variant="section" numberOfLines={2}>
              {text.title}
            </Text>
            <Row gap="sm" wraps>
              {isDue && <Badge label="Review due" fill="primary" />}
              <Text variant="small" color="secondary">
                {`${countdown} · ${wordCountLabel}`}
              </Text>
            </Row>
          </Stack>
          <Stack aria-hidden>
            <ScoreRing valuePct={readinessPct} label="Readiness" size="small" />
          </Stack>
        </Row>
        {isTablet && (
          <Stack style={styles.excerpt}>
            <Text color="secondary" numberOfLines={3}>
              {getExcerpt(parsedText)}
            </Text>
          </Stack>
        )}
        <Row gap="md">
          <Stack flex={1}>
            <SegmentedBar segments={segments} />
          </Stack>
          <Text variant="caption" color="secondary" isTabular>
            {`${masteredCount}/${levels.length} solid`}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Cards in one row of the grid have the same height.
  grow: { flexGrow: 1 },
  excerpt: { flexGrow: 1, paddingVertical: spacing.xs },
});
