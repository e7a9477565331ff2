import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row, spacing, Stack, useScreenInsets } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { sortForLibrary, sortForStudy } from '@/domain/library/sortEntries';

import { FreePlanCounters } from './FreePlanCounters';
import { LapsedPlanNote } from './LapsedPlanNote';
import { LibraryCard } from './LibraryCard';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';
import { UpNextCard } from './UpNextCard';

const MIN_COLUMN_WIDTH = 310;

interface LibraryListProps {
  entries: readonly LibraryEntry[];
  now: Date;
  showsCounters: boolean;
}

/** One column on a phone, and a grid in a wider window. Only rendered cards parse their text. */
export const LibraryList = memo(function LibraryList({
  entries,
  now,
  showsCounters,
}: LibraryListProps) {
  const insets = useScreenInsets();
  const { width, fontScale } = useWindowDimensions();
  const listWidth = width - insets.left - insets.right;
  const columnCount = Math.max(
    1,
    Math.floor(listWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
  const sortedEntries = useMemo(() => sortForLibrary(entries, now), [entries, now]);
  const studyEntries = useMemo(() => sortForStudy(sortedEntries, now), [sortedEntries, now]);

  const renderRow = ({ item: row }: { item: GridRow }) => (
    <Row gap="md" align="stretch" style={styles.row}>
      {row.map((entry, columnIndex) => (
        <Stack key={columnIndex} flex={1}>
          {entry && <LibraryCard entry={entry} now={now} />}
        </Stack>
      ))}
    </Row>
  );

  return (
    <FlashList
      data={splitIntoRows(sortedEntries, columnCount)}
      renderItem={renderRow}
      ListHeaderComponent={
        <Stack gap="md" style={styles.row}>
          {showsCounters && <FreePlanCounters />}
          <LapsedPlanNote />
          <UnreadableRecordsNotice />
          {studyEntries.length > 0 && <UpNextCard entries={studyEntries} now={now} />}
        </Stack>
      }
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.tabBar }}
    />
  );
});

/** The last row is padded with undefined. */
type GridRow = (LibraryEntry | undefined)[];

// FlashList 2.0 keeps stale row heights when its own numColumns changes, as it does on rotation.
function splitIntoRows(entries: readonly LibraryEntry[], columnCount: number): GridRow[] {
  return Array.from({ length: Math.ceil(entries.length / columnCount) }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_cell, columnIndex) => entries[rowIndex * columnCount + columnIndex],
    ),
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
