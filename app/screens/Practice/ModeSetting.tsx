import { StyleSheet } from 'react-native';

import { DensitySlider } from '@/components/DensitySlider';
import {
  Icon,
  IconButton,
  Row,
  SegmentedBar,
  size,
  spacing,
  Stack,
  Text,
  typography,
} from '@/design-system';
import {
  getProgressiveLevel,
  getProgressivePct,
  PROGRESSIVE_ROUND_COUNT,
} from '@/domain/hiding/density';

import { useIsPanelCompact } from './useIsPanelCompact';
import type { Practice } from './usePractice';

const INSTRUCTIONS = {
  firstLetter: 'Say it from the first letters. Stuck? Tap a word to reveal it.',
  wholeLines: 'Say the hidden lines. They swap each round. Stuck? Tap a word.',
};

/** The current mode's control, or its instruction when it has none. */
export function ModeSetting({ practice }: { practice: Practice }) {
  const isCompact = useIsPanelCompact();
  const { mode, densityPct, round } = practice.round.options;
  const rowStyle = isCompact ? styles.inlineRow : styles.row;

  switch (mode) {
    case 'randomWords':
    case 'fillBlanks':
      return (
        <DensitySlider
          densityPct={densityPct}
          isInline={isCompact}
          onChange={practice.setDensity}
        />
      );
    case 'progressive':
      return (
        <Row gap="md" style={rowStyle}>
          <ProgressiveLevel level={getProgressiveLevel(round)} />
          <IconButton
            icon="undo"
            label="Step back"
            disabled={round === 1}
            onPress={practice.lowerProgressiveLevel}
          />
        </Row>
      );
    case 'firstLetter':
    case 'wholeLines':
      if (practice.isTypedRecallOn) return null;
      return (
        <Row gap="md" style={rowStyle}>
          <Icon name="personVoice" size={size.iconLarge} color="secondary" />
          <Text variant="small" color="secondary">
            {INSTRUCTIONS[mode]}
          </Text>
        </Row>
      );
  }
}

function ProgressiveLevel({ level }: { level: number }) {
  const segments = Array.from({ length: PROGRESSIVE_ROUND_COUNT }, (_, index) => ({
    weight: 1,
    fill: index < level ? ('primary' as const) : null,
  }));
  return (
    <Stack flex={1} gap="sm">
      <Row justify="space-between" wraps style={styles.levelLabels}>
        <Text variant="label" color="secondary">
          Level {level} of {PROGRESSIVE_ROUND_COUNT}
        </Text>
        <Text variant="label" isTabular>
          {getProgressivePct(level)}% hidden
        </Text>
      </Row>
      <SegmentedBar segments={segments} />
    </Stack>
  );
}

// Each row is as high as the slider, so the mode picker does not move when the mode changes.
const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget + typography.label.lineHeight },
  inlineRow: { minHeight: size.touchTarget },
  levelLabels: { columnGap: spacing.sm },
});
