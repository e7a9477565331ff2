import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { PassageView } from '@/components/PassageView/PassageView';
import { VISIBLE_WORD, type WordDisplay } from '@/components/PassageView/WordDisplay';
import { radius, Row, spacing, Stack, Text, useColors } from '@/design-system';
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
    <Row accessible gap="xs" style={styles.legend}>
      <Stack style={[styles.sample, { backgroundColor: colors.accentTint }]}>
        <Text variant="small" color="accent">
          Tinted
        </Text>
      </Stack>
      <Text variant="small" color="secondary">
        words are ones you often miss.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingBottom: spacing.sm },
  sample: { paddingHorizontal: spacing.xs, borderRadius: radius.word },
});
