import { ScrollView, StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '@/components/formatCount';
import { ProgressRing, size, spacing, Stack, Text, useLayout } from '@/design-system';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { findHint, formatHint } from '@/domain/recite/hints';
import { getRangeProgress } from '@/domain/recite/runProgress';
import { getWordRangeText } from '@/domain/text/getWordRangeText';
import { getRangeLength } from '@/domain/text/ranges';

import { usePosition, useRunState } from './RunContext';

const RING_DIAMETERS = { short: 170, phone: 240, tablet: 340 };
const CONTEXT_WORD_COUNT = 12;

/** Shows the speaker's progress and hints, and no other word of the passage. */
export function BlankView({ setup }: { setup: RunSetup }) {
  const { isShort, isTablet } = useLayout();
  const phoneDiameter = isShort ? RING_DIAMETERS.short : RING_DIAMETERS.phone;
  const { wordRange } = setup;
  const { nextWordIndex } = usePosition(setup);
  const passedCount = nextWordIndex - wordRange.start;
  const totalLabel = `of ${formatCount(getRangeLength(wordRange), 'word')}`;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View accessible role="progressbar" aria-label={`${passedCount} ${totalLabel}`}>
        <ProgressRing
          progress={getRangeProgress(wordRange, nextWordIndex)}
          diameter={isTablet ? RING_DIAMETERS.tablet : phoneDiameter}
          strokeWidth={spacing.md}
        >
          <Text variant="hero" isTabular>
            {formatNumber(passedCount)}
          </Text>
          <Text variant="small" color="secondary" allowFontScaling={false}>
            {totalLabel}
          </Text>
        </ProgressRing>
      </View>
      <Stack gap="xs" align="center" style={styles.cue}>
        <Cue setup={setup} nextWordIndex={nextWordIndex} />
      </Stack>
    </ScrollView>
  );
}

/** The hint for the next word, or else the words before a section run that has not begun. */
function Cue({ setup, nextWordIndex }: { setup: RunSetup; nextWordIndex: number }) {
  const { parsedText, wordRange } = setup;
  const hint = useRunState((state) => findHint(state.hints, nextWordIndex));
  if (hint) {
    return (
      <Text variant="cardTitle" color="accent" align="center">
        {formatHint(parsedText, hint)}
      </Text>
    );
  }

  const showsContext = wordRange.start > 0 && nextWordIndex === wordRange.start;
  const contextRange = {
    start: Math.max(0, wordRange.start - CONTEXT_WORD_COUNT),
    end: wordRange.start,
  };
  return (
    <Text color="secondary" align="center">
      {showsContext
        ? `Pick up after “…${getWordRangeText(parsedText, contextRange)}”`
        : 'All from memory. Hint is there if you need it.'}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  cue: { minHeight: size.control, maxWidth: size.column },
});
