import { useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { durationMs, radius, spacing, Stack, useLayout } from '@/design-system';
import type { LibraryEntry, RecitationResult } from '@/domain/library/LibraryEntry';
import { isWordPerfect, markWords } from '@/domain/result/markWords';
import type { RootStackParamList } from '@/routes';
import { useServices } from '@/services/ServicesContext';
import { getParsedText } from '@/stores/getParsedText';

import { Celebration } from './Celebration';
import { MarkedPassage } from './MarkedPassage';
import { ResultActions } from './ResultActions';
import { SectionScores } from './SectionScores';
import { SummaryCard } from './SummaryCard';

interface ResultContentProps extends Pick<RootStackParamList['Result'], 'isNewRun' | 'hiding'> {
  entry: LibraryEntry;
  result: RecitationResult;
  onToggleCorrection: (wordIndex: number) => void;
}

export function ResultContent({
  entry,
  result,
  isNewRun,
  hiding,
  onToggleCorrection,
}: ResultContentProps) {
  const { isTwoPane, sidePaneWidth } = useLayout();
  const { recitation } = result;
  const parsedText = getParsedText(result);
  const marks = useMemo(() => markWords(result), [result]);
  useOutcomeHaptic(isNewRun);

  const summary = (
    <SummaryCard entry={entry} recitation={recitation} marks={marks} isNewRun={isNewRun} />
  );
  const actions = (
    <ResultActions entry={entry} recitation={recitation} marks={marks} hiding={hiding} />
  );

  return (
    <Stack flex={1} gap={isTwoPane ? 'xl' : 'sm'} style={isTwoPane && styles.row}>
      {isTwoPane && (
        <Stack gap="md" style={{ width: sidePaneWidth }}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.sideScroll}
            contentContainerStyle={styles.sideContent}
          >
            {summary}
            <SectionScores
              parsedText={parsedText}
              sectionRange={recitation.sectionRange}
              marks={marks}
            />
          </ScrollView>
          {actions}
        </Stack>
      )}
      <Stack flex={1}>
        <MarkedPassage
          parsedText={parsedText}
          marks={marks}
          isWholeText={recitation.sectionRange === null}
          isCorrectable={entry.recitations.at(-1)?.id === recitation.id}
          onToggleCorrection={onToggleCorrection}
          header={!isTwoPane && summary}
        />
      </Stack>
      {!isTwoPane && actions}
      {isNewRun && isWordPerfect(marks) && <Celebration />}
    </Stack>
  );
}

/** Plays as the count-up ends, well after the stop haptic. */
function useOutcomeHaptic(isNewRun: boolean): void {
  const { haptics } = useServices();
  useEffect(() => {
    if (!isNewRun) return;
    const timeoutId = setTimeout(() => haptics.play('success'), durationMs.countUp);
    return () => clearTimeout(timeoutId);
  }, [haptics, isNewRun]);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  sideScroll: { flexGrow: 0, borderRadius: radius.card },
  sideContent: { gap: spacing.md },
});
