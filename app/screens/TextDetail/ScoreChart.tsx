import { StyleSheet, View } from 'react-native';

import { radius, Row, spacing, Stack, Text, Touchable, useColors } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { Recitation } from '@/domain/records/recitation';

import { describeRun } from './describeRun';

const CHART_RUN_COUNT = 5;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 44;
/** Five columns share one row, so their text scales less than other text. */
const MAX_FONT_SCALE = 1.2;
/** Holds the tallest bar under a score at `MAX_FONT_SCALE`. */
const PLOT_HEIGHT = 66;

interface ScoreChartProps {
  entry: LibraryEntry;
  now: Date;
  onOpenRun: (recitationId: string) => void;
}

/** The latest scores, oldest first. Each bar opens its result. */
export function ScoreChart({ entry, now, onOpenRun }: ScoreChartProps) {
  const runs = entry.recitations.slice(-CHART_RUN_COUNT);
  return (
    <Stack>
      <Text variant="caption" color="secondary">
        {getChartTitle(runs.length)}
      </Text>
      <Row align="flex-start" style={styles.columns}>
        {runs.map((run, index) => (
          <Touchable
            key={run.id}
            aria-label={describeRun(run, entry.text, now).accessibleName}
            onPress={() => onOpenRun(run.id)}
            style={styles.column}
          >
            <ScoreBar run={run} isLatest={index === runs.length - 1} />
          </Touchable>
        ))}
        {Array.from({ length: CHART_RUN_COUNT - runs.length }, (_, index) => (
          <EmptyColumn key={index} />
        ))}
      </Row>
    </Stack>
  );
}

function getChartTitle(runCount: number): string {
  if (runCount === 0) return 'Recite to get your first score';
  return runCount === 1 ? 'Last recitation' : `Last ${runCount} recitations`;
}

function ScoreBar({ run, isLatest }: { run: Recitation; isLatest: boolean }) {
  const colors = useColors();
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * run.scorePct) / 100);
  const backgroundColor = isLatest ? colors.fill.primary : colors.track;
  return (
    <>
      <Stack gap="xxs" style={styles.plot}>
        <BarLabel label={String(run.scorePct)} />
        <View style={[styles.bar, { height, backgroundColor }]} />
      </Stack>
      {run.sectionRange && <BarLabel label="Part" />}
      {run.isAdjusted && <BarLabel label="Adj." />}
    </>
  );
}

/** An outline for a run still to come. */
function EmptyColumn() {
  const borderColor = useColors().track;
  return (
    <View style={[styles.column, styles.plot]}>
      <View style={[styles.bar, styles.emptyBar, { borderColor }]} />
    </View>
  );
}

function BarLabel({ label }: { label: string }) {
  return (
    <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  columns: { marginHorizontal: -spacing.xxs },
  column: { flex: 1 },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { marginHorizontal: spacing.xxs, borderRadius: radius.word },
  emptyBar: { height: MAX_BAR_HEIGHT, borderWidth: 1 },
});
