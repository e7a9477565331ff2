import { StyleSheet } from 'react-native';

import { Button, Row, spacing } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getDefaultHiding, type ReciteHiding } from '@/domain/recite/reciteHiding';
import type { Recitation } from '@/domain/records/recitation';
import { getNextPractice } from '@/domain/result/getNextPractice';
import type { WordMarks } from '@/domain/result/markWords';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';
import { useRootNavigation } from '@/routes';
import { useLimits } from '@/stores/StoresContext';
import { getParsedText } from '@/stores/getParsedText';

const PRACTICE_LABELS = {
  weakLines: 'Practice weak lines',
  notReached: 'Practice the rest',
  passage: 'Keep practicing',
};

interface ResultActionsProps {
  entry: LibraryEntry;
  recitation: Recitation;
  marks: WordMarks;
  hiding: ReciteHiding | undefined;
}

export function ResultActions({ entry, recitation, marks, hiding }: ResultActionsProps) {
  const navigation = useRootNavigation();
  const startLimitedAction = useStartLimitedAction();
  const { remainingRecitationCount } = useLimits();
  const { id: textId, revisionId } = entry.text;
  const parsedText = getParsedText(entry.text);
  const { kind, ...practiceRanges } = getNextPractice({ entry, parsedText, recitation, marks });

  const retryRun = () => {
    // The sections of an older revision may no longer exist.
    const sectionRange = recitation.revisionId === revisionId ? recitation.sectionRange : null;
    const params = {
      textId,
      sectionRange: sectionRange ?? undefined,
      hiding: hiding ?? { ...getDefaultHiding(entry), mode: recitation.mode },
    };
    // Plans opens on top, so that closing it returns to this result.
    startLimitedAction(
      { type: 'recite', params },
      remainingRecitationCount > 0 ? 'replace' : 'navigate',
    );
  };

  return (
    <Row gap="sm" wraps>
      <Button label="Retry" variant="secondary" onPress={retryRun} style={styles.retry} />
      <Button
        label={PRACTICE_LABELS[kind]}
        onPress={() => navigation.navigate('Practice', { textId, ...practiceRanges })}
        style={styles.practice}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  retry: { flexGrow: 1 },
  practice: { flexGrow: 4, paddingHorizontal: spacing.lg },
});
