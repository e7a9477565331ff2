import { useMemo, useState } from 'react';

import { Button, CompactHeader, ConfirmDialog } from '@/design-system';
import { formatDuration } from '@/domain/text/formatDuration';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useLibraryEntry } from '@/hooks/useLibraryEntry';
import type { RootScreenProps } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

import { MarkToggles } from './MarkToggles';
import { NoSlotCard } from './NoSlotCard';
import { PaceCard } from './PaceCard';
import { PaceSchedule } from './PaceSchedule';
import { RunOutcome } from './RunOutcome';
import { SlotSheet } from './SlotSheet';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';
import { TimerLayout } from './TimerLayout';
import { listPacedParts } from './pacing';
import { type TimerRun, useTimerRun } from './useTimerRun';
import { useWarningMarks } from './useWarningMarks';

export function TimerScreen({ route, navigation }: RootScreenProps<'Timer'>) {
  const { text } = useLibraryEntry(route.params.textId);
  const run = useTimerRun(text);
  const { enabledMarks, activeMark, toggleMark } = useWarningMarks(run);
  const leaveConfirmation = useLeaveConfirmation(run.isInProgress || run.hasSaveFailed);
  const [isSlotSheetOpen, setIsSlotSheetOpen] = useState(false);
  const openSlotSheet = () => setIsSlotSheetOpen(true);
  useKeepAwakeWhileFocused();

  const parts = useMemo(
    () =>
      text.slotSeconds === null ? null : listPacedParts(getParsedText(text), text.slotSeconds),
    [text],
  );

  const renderSummary = () => {
    if (run.status === 'finished') return <RunOutcome run={run} wordCount={text.wordCount} />;
    if (!parts) return <NoSlotCard onSetSlot={openSlotSheet} />;
    return (
      <>
        <PaceCard parts={parts} elapsedSeconds={run.elapsedSeconds} />
        <MarkToggles enabledMarks={enabledMarks} onToggle={toggleMark} />
      </>
    );
  };

  return (
    <>
      <TimerLayout
        header={
          <CompactHeader title="Timer" subtitle={text.title} onBack={() => navigation.goBack()}>
            {!run.isInProgress && (
              <Button
                label={
                  text.slotSeconds === null ? 'No slot' : `${formatDuration(text.slotSeconds)} slot`
                }
                variant="secondary"
                isCompact
                trailingIcon="chevronDown"
                onPress={openSlotSheet}
              />
            )}
          </CompactHeader>
        }
        dial={<TimerDial run={run} activeMark={activeMark} />}
        summary={renderSummary()}
        schedule={parts && <PaceSchedule parts={parts} elapsedSeconds={run.elapsedSeconds} />}
        controls={<TimerControls run={run} />}
      />
      <SlotSheet isOpen={isSlotSheetOpen} text={text} onClose={() => setIsSlotSheetOpen(false)} />
      <ConfirmDialog
        {...leaveConfirmation}
        title="Leave the timer?"
        message={getLeaveMessage(run)}
        confirmLabel="Leave"
        cancelLabel={run.hasSaveFailed ? 'Stay' : 'Keep timing'}
      />
    </>
  );
}

function getLeaveMessage({ hasSaveFailed, isOvertime }: TimerRun): string {
  if (hasSaveFailed) return "This run couldn't be saved. If you leave now, its time will be lost.";
  if (isOvertime) return 'This run is past its slot, so it will be saved with its overtime.';
  return "This run isn't finished, so it won't be saved.";
}
