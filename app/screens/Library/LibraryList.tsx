import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, Stack, useScreenInsets } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { sortForLibrary, sortForStudy } from '@/domain/library/sortEntries';

import { FreePlanCounters } from './FreePlanCounters';
import { LibraryCard } from './LibraryCard';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';
import { UpNextCard } from './UpNextCard';

const MIN_CARD_WIDTH = 310;
const CELL_PADDING = spacing.md / 2;

interface LibraryListProps {
  entries: readonly LibraryEntry[];
  now: Date;
}

/** One column on a phone, and a grid in a wider window. Only rendered cards parse their text. */
export const LibraryList = memo(function LibraryList({ entries, now }: LibraryListProps) {
  const insets = useScreenInsets();
  const { width, fontScale } = useWindowDimensions();
  const listWidth = width - insets.left - insets.right;
  const columnCount = Math.max(1, Math.floor(listWidth / (MIN_CARD_WIDTH * fontScale)));
  const sortedEntries = useMemo(() => sortForLibrary(entries, now), [entries, now]);
  const studyEntries = useMemo(() => sortForStudy(sortedEntries, now), [sortedEntries, now]);

  return (
    <View style={styles.list}>
      <FlashList
        data={sortedEntries}
        numColumns={columnCount}
        keyExtractor={({ text }) => text.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <LibraryCard entry={item} now={now} />
          </View>
        )}
        ListHeaderComponent={
          <Stack gap="lg" style={styles.header}>
            <FreePlanCounters />
            <UnreadableRecordsNotice />
            {studyEntries.length > 0 && <UpNextCard entries={studyEntries} now={now} />}
          </Stack>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.tabBar }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
});
