import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  durationMs,
  FadingScrollView,
  spacing,
  Stack,
  useAnnouncement,
  useLayout,
} from '@/design-system';
import type { LibraryEntry, RecitationResult } from '@/domain/library/LibraryEntry';
import { getHeadline } from '@/domain/result/getHeadline';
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
  const headline = getHeadline(recitation, marks, entry.recitations);
  // A rotation remounts the summary, which must not repeat the announcement or the count-up.
  useAnnouncement(`${recitation.scorePct}%. ${headline}`);
  const isCountingUp = useIsCountingUp(isNewRun);

  const summary = (
    <SummaryCard
      entry={entry}
      recitation={recitation}
      marks={marks}
      isNewRun={isNewRun}
      headline={headline}
      isCountingUp={isCountingUp}
    />
  );
  const actions = (
    <ResultActions entry={entry} recitation={recitation} marks={marks} hiding={hiding} />
  );

  return (
    <Stack flex={1} gap={isTwoPane ? 'xl' : 'sm'} style={isTwoPane && styles.row}>
      {isTwoPane && (
        <Stack style={{ width: sidePaneWidth }}>
          <FadingScrollView contentContainerStyle={styles.sideContent}>
            {summary}
            <SectionScores
              parsedText={parsedText}
              sectionRange={recitation.sectionRange}
              marks={marks}
            />
          </FadingScrollView>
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

/** A new run's score counts up once, and the outcome haptic plays as it ends. */
function useIsCountingUp(isNewRun: boolean): boolean {
  const { haptics } = useServices();
  const [isCountingUp, setIsCountingUp] = useState(isNewRun);
  useEffect(() => {
    if (!isCountingUp) return;
    const timeoutId = setTimeout(() => {
      haptics.play('success');
      setIsCountingUp(false);
    }, durationMs.countUp);
    return () => clearTimeout(timeoutId);
  }, [haptics, isCountingUp]);
  return isCountingUp;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  sideContent: { gap: spacing.md },
});
