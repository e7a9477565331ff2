import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatCount, formatNumber } from '@/components/formatCount';
import {
  LargeHeader,
  Row,
  ScreenScaffold,
  spacing,
  Stack,
  useLayout,
  useScreenInsets,
} from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getReviewQueue } from '@/domain/scheduling/reviewQueue';
import { sumBy } from '@/domain/sumBy';
import { useLibrarySnapshot } from '@/hooks/useLibrarySnapshot';

import { EmptyQueue } from './EmptyQueue';
import { ReviewList } from './ReviewList';
import { WeekAhead } from './WeekAhead';
import { estimateReviewMinutes } from './estimateReviewMinutes';

export function ReviewScreen() {
  const { isTwoPane, isTablet, sidePaneWidth } = useLayout();
  const insets = useScreenInsets();
  const { entries, now } = useLibrarySnapshot();
  const queue = useMemo(() => getReviewQueue(entries, now), [entries, now]);

  const hasTexts = entries.length > 0;
  const weekAhead = hasTexts ? <WeekAhead entries={entries} now={now} /> : null;
  const queueFooter = isTwoPane ? null : weekAhead;
  const scrollContentStyle = [styles.scrollContent, { paddingBottom: insets.tabBar }];

  return (
    <ScreenScaffold
      hasTabBar
      isScrollable={false}
      header={<LargeHeader title="Review" subtitle={summarizeQueue(queue)} />}
    >
      <Row flex={1} align="stretch" gap={isTablet ? 'xxl' : 'lg'}>
        <Stack flex={1}>
          {queue.length > 0 ? (
            <ReviewList queue={queue} now={now} footer={queueFooter} />
          ) : (
            <ScrollView contentContainerStyle={scrollContentStyle}>
              <EmptyQueue hasTexts={hasTexts} />
              {queueFooter}
            </ScrollView>
          )}
        </Stack>
        {isTwoPane && weekAhead && (
          <Stack style={{ width: sidePaneWidth }}>
            <ScrollView contentContainerStyle={scrollContentStyle}>{weekAhead}</ScrollView>
          </Stack>
        )}
      </Row>
    </ScreenScaffold>
  );
}

function summarizeQueue(queue: readonly LibraryEntry[]): string | undefined {
  if (queue.length === 0) return undefined;
  const minutes = formatNumber(sumBy(queue, estimateReviewMinutes));
  return `${formatCount(queue.length, 'talk')} due today · about ${minutes} min`;
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1, gap: spacing.lg } });
