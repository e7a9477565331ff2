import { StyleSheet } from 'react-native';

import { Chip, IconButton, LabeledSlider, Row, size, spacing, useLayout } from '@/design-system';
import { MAX_RATE, MIN_RATE } from '@/services/Reader';

import type { Playback } from './usePlayback';

const RATE_STEP_PCT = 10;
const PLAY_BUTTON_DIAMETER = 64;

export function PlaybackControls({
  playback,
  hasVoice,
}: {
  playback: Playback;
  hasVoice: boolean;
}) {
  const { isShort } = useLayout();
  const { isPlaying, options, updateOptions } = playback;
  return (
    <>
      <LabeledSlider
        label="Speed"
        valueLabel={`${options.rate.toFixed(1)}×`}
        value={Math.round(options.rate * 100)}
        minimumValue={MIN_RATE * 100}
        maximumValue={MAX_RATE * 100}
        step={RATE_STEP_PCT}
        isInline={isShort}
        onValueChange={(ratePct) => updateOptions({ rate: ratePct / 100 })}
      />
      <Row gap="sm" wraps>
        <Chip
          role="checkbox"
          label="Loop"
          icon="repeat"
          isSelected={options.isLooping}
          onPress={() => updateOptions({ isLooping: !options.isLooping })}
          style={styles.chip}
        />
        <Chip
          role="checkbox"
          label="Pause to repeat"
          icon="personVoice"
          isSelected={options.hasRepeatGap}
          onPress={() => updateOptions({ hasRepeatGap: !options.hasRepeatGap })}
          style={styles.chip}
        />
      </Row>
      <Row gap="xl" justify="center">
        <IconButton
          icon="previous"
          label="Previous sentence"
          disabled={!playback.hasPrevious}
          onPress={() => playback.skipSentence(-1)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="primary"
          diameter={isShort ? size.control : PLAY_BUTTON_DIAMETER}
          disabled={!hasVoice && !isPlaying}
          onPress={playback.togglePlaying}
        />
        <IconButton
          icon="next"
          label="Next sentence"
          disabled={!playback.hasNext}
          onPress={() => playback.skipSentence(1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.md } });
