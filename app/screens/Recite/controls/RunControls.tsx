import { ActivityIndicator } from 'react-native';

import { Button, NoticeCard, Text, useColors } from '@/design-system';
import type { RunSetup } from '@/domain/recite/RunSetup';

import { ListeningToolbar } from './ListeningToolbar';
import { Toolbar } from './Toolbar';
import { useRunController, useRunState } from '../RunContext';
import { InterruptedNotice } from '../notices/InterruptedNotice';
import { NoticeActions } from '../notices/NoticeActions';

/** The controls from Start until the run is saved or discarded. */
export function RunControls({ setup }: { setup: RunSetup }) {
  const { score, discard } = useRunController();
  const phase = useRunState((state) => state.phase);
  switch (phase) {
    case 'starting':
    case 'listening':
      return <ListeningToolbar setup={setup} />;
    case 'interrupted':
      return <InterruptedNotice />;
    case 'saveFailed':
      return (
        <NoticeCard
          icon="error"
          color="red"
          title="Couldn't save this run"
          message="It's still here. Free up some space on this device and try again."
        >
          <Button label="Try again" onPress={score} />
          <NoticeActions actions={[{ label: 'Discard', onPress: discard }]} />
        </NoticeCard>
      );
    default:
      return <ScoringToolbar />;
  }
}

/** Not announced: the microphone can still be open, and Result announces the score. */
function ScoringToolbar() {
  const colors = useColors();
  return (
    <Toolbar caption="Checking every word.">
      <ActivityIndicator aria-hidden color={colors.fill.primary} />
      <Text variant="bodyStrong">Scoring…</Text>
    </Toolbar>
  );
}
