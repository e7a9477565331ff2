import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useScreenInsets } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { useCanScore } from '@/hooks/useCanScore';
import { useLimits } from '@/stores/StoresContext';

import { ReviewCard } from './ReviewCard';

interface ReviewListProps {
  queue: readonly LibraryEntry[];
  now: Date;
  footer: ReactElement | null;
}

export function ReviewList({ queue, now, footer }: ReviewListProps) {
  const insets = useScreenInsets();
  const canScore = useCanScore();
  const { remainingRecitationCount } = useLimits();
  return (
    <FlashList
      data={queue}
      keyExtractor={({ text }) => text.id}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <ReviewCard
            entry={item}
            now={now}
            canRecite={remainingRecitationCount > 0 && canScore(item.text.locale)}
            isFirst={index === 0}
          />
        </View>
      )}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.tabBar }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
