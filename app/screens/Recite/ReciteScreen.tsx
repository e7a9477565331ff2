import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { PassageOptions } from '@/components/PassageOptions';
import { SectionList } from '@/components/SectionList';
import { toggleSection } from '@/components/sectionSelection';
import { ScreenScaffold, useLayout } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { ReciteHiding } from '@/domain/recite/reciteHiding';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLibraryEntry } from '@/hooks/useLibraryEntry';
import { type RootScreenProps, type RootStackParamList, useRootNavigation } from '@/routes';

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
import { useRunSetup } from './useRunSetup';
import { useStartGate } from './useStartGate';

export function ReciteScreen({ route: { params } }: RootScreenProps<'Recite'>) {
  const entry = useLibraryEntry(params.textId);
  const { id: textId, revisionId } = entry.text;
  const [openedRevisionId] = useState(revisionId);
  useKeepAwakeWhileFocused();

  // The body can be edited while this screen is covered, which invalidates its run and sections.
  return (
    <RunProvider key={revisionId}>
      <ReciteContent entry={entry} params={revisionId === openedRevisionId ? params : { textId }} />
    </RunProvider>
  );
}

interface ReciteContentProps {
  entry: LibraryEntry;
  params: RootStackParamList['Recite'];
}

function ReciteContent({ entry, params }: ReciteContentProps) {
  const { isTwoPane } = useLayout();
  const { setup, hiding, setHiding, setSectionRange } = useRunSetup(entry, params);
  const { parsedText, sectionRange } = setup;
  const gate = useStartGate(setup);
  const isRunning = useRunState((state) => !isIdle(state.phase));
  useOpenResultWhenSaved(params.textId, hiding);

  const idleControls = (
    <>
      <IdleControls
        setup={setup}
        gate={gate}
        isFirstTry={entry.text.isSample && entry.recitations.length === 0}
        hiding={hiding}
        onChangeHiding={setHiding}
      />
      {isTwoPane && parsedText.sections.length > 1 && (
        <SectionList
          parsedText={parsedText}
          mastery={entry.mastery}
          selectedRange={sectionRange}
          onPressSection={(index) => setSectionRange(toggleSection(sectionRange, index))}
        />
      )}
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
          <PassageOptions
            parsedText={parsedText}
            mastery={entry.mastery}
            sectionRange={sectionRange}
            onChange={setSectionRange}
          />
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

/** Waits for focus, because `replace` acts on the top screen of the stack. */
function useOpenResultWhenSaved(textId: string, hiding: ReciteHiding): void {
  const navigation = useRootNavigation();
  const recitationId = useRunState((state) => state.savedRecitationId);
  useFocusEffect(
    useCallback(() => {
      if (recitationId === null) return;
      navigation.replace('Result', { textId, recitationId, isNewRun: true, hiding });
    }, [navigation, textId, recitationId, hiding]),
  );
}
