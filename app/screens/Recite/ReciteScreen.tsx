import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { PassageOptions } from '@/components/PassageOptions';
import { SectionPicker } from '@/components/SectionPicker';
import { ScreenScaffold, useLayout } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { ReciteHiding } from '@/domain/recite/reciteHiding';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useRehearsalEntry } from '@/hooks/useRehearsalEntry';
import type { RootScreenProps } from '@/routes';

import { BlankView } from './BlankView';
import { LeaveDialog } from './LeaveDialog';
import { LivePassage } from './LivePassage';
import { ReciteHeader } from './ReciteHeader';
import { RecitePanes } from './RecitePanes';
import { useRunState } from './RunContext';
import { CurrentSectionCard, RunProgressBar } from './RunProgress';
import { RunProvider } from './RunProvider';
import { IdleControls } from './controls/IdleControls';
import { RunControls } from './controls/RunControls';
import { isIdle } from './runState';
import { useReplaceRehearsal } from './useReplaceRehearsal';
import { type ReciteParams, useRunSetup } from './useRunSetup';
import { useStartGate } from './useStartGate';

export function ReciteScreen({ route }: RootScreenProps<'Recite'>) {
  const { entry, params } = useRehearsalEntry(route.params);
  useKeepAwakeWhileFocused();

  return (
    <RunProvider key={entry.text.revisionId}>
      <ReciteContent entry={entry} params={params} />
    </RunProvider>
  );
}

interface ReciteContentProps {
  entry: LibraryEntry;
  params: ReciteParams;
}

function ReciteContent({ entry, params }: ReciteContentProps) {
  const { isTwoPane } = useLayout();
  const { setup, hiding, setHiding, setSectionRange } = useRunSetup(entry, params);
  const { parsedText, sectionRange } = setup;
  const gate = useStartGate(setup);
  const isRunning = useRunState((state) => !isIdle(state.phase));
  useOpenResultWhenSaved(setup.textId, hiding);
  const selectionProps = {
    parsedText,
    mastery: entry.mastery,
    sectionRange,
    onChange: setSectionRange,
  };

  const idleControls = (
    <>
      <IdleControls
        setup={setup}
        gate={gate}
        isFirstTry={entry.text.isSample && entry.recitations.length === 0}
        hiding={hiding}
        onChangeHiding={setHiding}
      />
      {isTwoPane && <SectionPicker {...selectionProps} />}
    </>
  );
  const runControls = (
    <>
      <RunControls setup={setup} />
      {isTwoPane && <CurrentSectionCard setup={setup} />}
    </>
  );

  return (
    <ScreenScaffold
      isScrollable={false}
      header={
        <ReciteHeader textTitle={entry.text.title}>
          <PassageOptions {...selectionProps} />
        </ReciteHeader>
      }
    >
      <RecitePanes controls={isRunning ? runControls : idleControls}>
        {isRunning && <RunProgressBar setup={setup} />}
        {setup.mode === 'none' ? <BlankView setup={setup} /> : <LivePassage setup={setup} />}
      </RecitePanes>
      <LeaveDialog />
    </ScreenScaffold>
  );
}

/** Waits for focus, because `replaceRehearsal` acts on the top screen of the stack. */
function useOpenResultWhenSaved(textId: string, hiding: ReciteHiding): void {
  const replaceRehearsal = useReplaceRehearsal();
  const recitationId = useRunState((state) => state.savedRecitationId);
  useFocusEffect(
    useCallback(() => {
      if (recitationId === null) return;
      replaceRehearsal('Result', { textId, recitationId, isNewRun: true, hiding });
    }, [replaceRehearsal, textId, recitationId, hiding]),
  );
}
