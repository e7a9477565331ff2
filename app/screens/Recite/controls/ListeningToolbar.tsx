import { StyleSheet } from 'react-native';

import { IconButton, Row, size, spacing, useLayout } from '@/design-system';
import type { RunSetup } from '@/domain/recite/RunSetup';

import { ElapsedClock } from './ElapsedClock';
import { HintButton } from './HintButton';
import { Toolbar } from './Toolbar';
import { Waveform } from './Waveform';
import { useRunController, useRunState } from '../RunContext';
import { useIsSilentFor } from '../useIsSilentFor';

const NOT_HEARING_DELAY_MS = 12_000;

export function ListeningToolbar({ setup }: { setup: RunSetup }) {
  const { hasLargeText } = useLayout();
  const { stop } = useRunController();
  const isListening = useRunState((state) => state.phase === 'listening');
  const isAtEnd = useRunState((state) => state.position?.nextWordIndex === setup.wordRange.end);
  const isNotHearing = useIsSilentFor(NOT_HEARING_DELAY_MS);

  const getCaption = () => {
    if (!isListening) return 'One moment…';
    if (isAtEnd) return "That's the end. Stop to see your score.";
    if (isNotHearing) return 'Not hearing anything. Try moving closer.';
    return 'Go at your own pace.';
  };

  return (
    <Toolbar
      caption={getCaption()}
      isCaptionEmphasized={isAtEnd || isNotHearing}
      isOutlined={isListening}
    >
      <HintButton setup={setup} />
      {/* With `flexGrow` alone, Yoga gives this row the capsule's whole width. */}
      <Row flex={1} gap="md" justify="center" style={styles.meter}>
        <ElapsedClock />
        {!hasLargeText && <Waveform />}
      </Row>
      <IconButton
        icon="stop"
        label="Stop"
        variant="primary"
        diameter={size.control}
        onPress={stop}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({ meter: { paddingHorizontal: spacing.xs } });
