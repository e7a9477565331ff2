import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PassageView } from '@/components/PassageView/PassageView';
import { VISIBLE_WORD, type WordDisplay } from '@/components/PassageView/WordDisplay';
import { radius, Row, spacing, Text, useColors } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getOftenMissedIndexes } from '@/domain/mastery/weakLines';
import type { IndexRange } from '@/domain/text/types';
import { getParsedText } from '@/stores/getParsedText';

const WEAK_WORD: WordDisplay = { appearance: 'weak' };
const NO_WORD_RANGES: readonly IndexRange[] = [];

interface FullTextProps {
  entry: LibraryEntry;
  /** Scrolls with the text. */
  header?: ReactElement;
  /** Shows only `header`. The list stays mounted, so it keeps its scroll offset. */
  isCollapsed?: boolean;
}

/** The whole text with its often-missed words tinted. It fills its parent and scrolls. */
export function FullText({ entry: { text, mastery }, header, isCollapsed = false }: FullTextProps) {
  const parsedText = getParsedText(text);
  const oftenMissedIndexes = useMemo(
    () => getOftenMissedIndexes(mastery, parsedText),
    [mastery, parsedText],
  );
  return (
    <PassageView
      parsedText={parsedText}
      wordRanges={isCollapsed ? NO_WORD_RANGES : undefined}
      getWordDisplay={(wordIndex) => (oftenMissedIndexes.has(wordIndex) ? WEAK_WORD : VISIBLE_WORD)}
      header={
        <>
          {header}
          {!isCollapsed && oftenMissedIndexes.size > 0 && <TintLegend />}
        </>
      }
    />
  );
}

function TintLegend() {
  const colors = useColors();
  return (
    <Row gap="sm" style={styles.legend}>
      <View style={[styles.swatch, { backgroundColor: colors.accentTint }]} />
      <Text variant="caption" color="secondary">
        Words you often miss
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingBottom: spacing.sm },
  swatch: { width: spacing.xxl, height: spacing.lg, borderRadius: radius.word },
});
