import { ActivityIndicator, StyleSheet } from 'react-native';

import { HeartLogo } from '@/components/HeartLogo';
import { formatStudyStep } from '@/components/formatStudyStep';
import {
  Button,
  Card,
  Row,
  spacing,
  Stack,
  Text,
  TouchArea,
  useColors,
  useLayout,
} from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { TextRecord } from '@/domain/records/text';
import type { StudyStep } from '@/domain/studyPlan/types';
import { useStartStudyStep } from '@/hooks/useStartStudyStep';
import { getParsedText } from '@/stores/getParsedText';

import { useUpNext } from './useUpNext';

const LOGO_SIZE = 80;
const COMPACT_LOGO_SIZE = 64;

export function UpNextCard({ entries, now }: { entries: readonly LibraryEntry[]; now: Date }) {
  const upNext = useUpNext(entries, now);
  if (upNext.status === 'found') return <StepCard text={upNext.text} step={upNext.step} />;
  return <DayStatusCard isFinished={upNext.status === 'finished'} />;
}

function StepCard({ text, step }: { text: TextRecord; step: StudyStep }) {
  const { isTwoPane, isNarrow, hasLargeText } = useLayout();
  const startStudyStep = useStartStudyStep();
  const startStep = () => startStudyStep(text, step);
  const title = formatStudyStep(step, getParsedText(text));
  const logo = !hasLargeText && !isNarrow && (
    <HeartLogo size={isTwoPane ? COMPACT_LOGO_SIZE : LOGO_SIZE} variant="onPrimary" />
  );
  const startButton = (
    <Button
      label="Start"
      aria-label={`Start: ${title}, ${text.title}`}
      icon="play"
      isCompact={!isTwoPane}
      onPress={startStep}
      style={[styles.startButton, !isTwoPane && styles.stackedStartButton]}
    />
  );

  return (
    <TouchArea onPress={startStep}>
      <Card surface="primary">
        <Row gap={isTwoPane ? 'lg' : 'sm'}>
          {isTwoPane && logo}
          <Stack flex={1} gap="xxs">
            <Text variant="overline" color="secondary">
              {`Up next · ${step.minutes} min`}
            </Text>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={2}>
              {text.title}
            </Text>
            {!isTwoPane && startButton}
          </Stack>
          {isTwoPane ? startButton : logo}
        </Row>
      </Card>
    </TouchArea>
  );
}

function DayStatusCard({ isFinished }: { isFinished: boolean }) {
  const colors = useColors();
  return (
    <Card style={{ backgroundColor: colors.accentTint }}>
      <Row gap="md">
        <Stack flex={1} gap="xxs">
          <Text variant="overline" color="accent">
            Today
          </Text>
          <Text role="heading" variant="cardTitle">
            {isFinished ? "You're all set" : 'One moment'}
          </Text>
          <Text variant="small" color="secondary">
            {isFinished ? 'Nothing left to do. Let it sink in.' : 'Looking for your next step.'}
          </Text>
        </Stack>
        {isFinished ? (
          <HeartLogo size={COMPACT_LOGO_SIZE} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.text.accent} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  startButton: { paddingHorizontal: spacing.xxl },
  stackedStartButton: { alignSelf: 'flex-start', marginTop: spacing.md },
});
