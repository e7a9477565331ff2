import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PassageView } from '@/components/PassageView/PassageView';
import { Icon, Row, spacing, Stack, Text } from '@/design-system';
import { getMissRanges, type WordMarks } from '@/domain/result/markWords';
import { getRangeLength } from '@/domain/text/ranges';
import type { ParsedText } from '@/domain/text/types';

import { CorrectionSheet, type Substitution } from './CorrectionSheet';
import { NotReachedCard } from './NotReachedCard';
import { PassageFilters } from './PassageFilters';
import { getShownExtras, getWordDisplay } from './getWordDisplay';

interface MarkedPassageProps {
  parsedText: ParsedText;
  marks: WordMarks;
  isWholeText: boolean;
  /** Whether "I said this" applies, which is only in a text's latest run. */
  isCorrectable: boolean;
  onToggleCorrection: (wordIndex: number) => void;
  /** Scrolls with the passage, above the filters. */
  header: ReactNode;
}

/** The scored words, with their filters and the "I said this" sheet. */
export function MarkedPassage({
  parsedText,
  marks,
  isWholeText,
  isCorrectable,
  onToggleCorrection,
  header,
}: MarkedPassageProps) {
  const [filter, setFilter] = useState({ showsOnlyMisses: false, showsExtras: false });
  // The substitution outlasts `isSheetOpen`, so that the sheet keeps its content while it fades.
  const [substitution, setSubstitution] = useState<Substitution | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { reachedRange, notReachedRange } = marks;
  const displayOptions = { parsedText, marks, filter, isCorrectable };
  const wordRanges = useMemo(
    () =>
      filter.showsOnlyMisses ? getMissRanges(marks, filter.showsExtras) : [marks.reachedRange],
    [marks, filter],
  );

  const openSheet = (wordIndex: number) => {
    setSubstitution({
      wordIndex,
      word: parsedText.words[wordIndex]?.text ?? '',
      heard: marks.heardByIndex.get(wordIndex) ?? '',
      isCorrected: marks.correctedIndexes.has(wordIndex),
    });
    setIsSheetOpen(true);
  };

  const toggleCorrection = () => {
    // A second tap while the sheet fades would undo the first.
    if (isSheetOpen && substitution) onToggleCorrection(substitution.wordIndex);
    setIsSheetOpen(false);
  };

  return (
    <>
      <PassageView
        parsedText={parsedText}
        wordRanges={wordRanges}
        getWordDisplay={(wordIndex) => getWordDisplay(wordIndex, displayOptions)}
        onPressWord={openSheet}
        header={
          <Stack gap="lg" style={styles.header}>
            {header}
            <PassageFilters
              filter={filter}
              isWholeText={isWholeText}
              hasExtras={marks.extraCount > 0}
              hasCorrectableWords={isCorrectable && marks.substitutedIndexes.size > 0}
              onChange={setFilter}
            />
          </Stack>
        }
        footer={
          <Stack gap="lg" style={styles.footer}>
            {wordRanges.length === 0 && getRangeLength(reachedRange) > 0 && (
              <Row gap="sm">
                <Icon name="checkmarkCircle" color="success" />
                <Text>
                  {notReachedRange ? 'No misses before you stopped.' : 'Not a single miss.'}
                </Text>
              </Row>
            )}
            {notReachedRange && (
              <NotReachedCard
                parsedText={parsedText}
                wordRange={notReachedRange}
                extraWords={getShownExtras(reachedRange.end, displayOptions)}
              />
            )}
          </Stack>
        }
      />
      {substitution && (
        <CorrectionSheet
          isOpen={isSheetOpen}
          substitution={substitution}
          onToggle={toggleCorrection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
