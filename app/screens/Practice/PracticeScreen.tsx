import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PassageOptions } from '@/components/PassageOptions';
import { SectionList } from '@/components/SectionList';
import { toggleSection } from '@/components/sectionSelection';
import { CompactHeader, ConfirmDialog, ScreenScaffold, useLayout } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getRangeLength } from '@/domain/text/ranges';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useLibraryEntry } from '@/hooks/useLibraryEntry';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';
import { type RootScreenProps, useRootNavigation } from '@/routes';

import { PracticePanel } from './PracticePanel';
import { PracticePassage } from './PracticePassage';
import { useIsPanelCompact } from './useIsPanelCompact';
import { type PracticeParams, usePractice } from './usePractice';

export function PracticeScreen({ route }: RootScreenProps<'Practice'>) {
  const entry = useLibraryEntry(route.params.textId);
  // The body can be edited while this screen is covered, which invalidates every index.
  const { revisionId } = entry.text;
  const [initialRevisionId] = useState(revisionId);
  const params = revisionId === initialRevisionId ? route.params : {};
  return <PracticeLayout key={revisionId} entry={entry} params={params} />;
}

function PracticeLayout({ entry, params }: { entry: LibraryEntry; params: PracticeParams }) {
  const { text, mastery } = entry;
  const navigation = useRootNavigation();
  const startLimitedAction = useStartLimitedAction();
  const { isTwoPane } = useLayout();
  const isCompact = useIsPanelCompact();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const practice = usePractice(text, params);
  const leaveConfirmation = useLeaveConfirmation(practice.hasFailedSave);
  useKeepAwakeWhileFocused();

  const { parsedText, round: roundNumber } = practice.round.options;
  const { sectionRange, weakLineRanges } = practice.selection;
  const showsWeakLines = weakLineRanges.length > 0;
  const selectedRange = showsWeakLines ? null : sectionRange;

  const openRecite = () => {
    Keyboard.dismiss();
    const reciteParams = { textId: text.id, sectionRange: sectionRange ?? undefined };
    startLimitedAction({ type: 'recite', params: reciteParams });
  };

  const pressSection = useStableCallback((sectionIndex: number) => {
    const range = toggleSection(selectedRange, sectionIndex);
    const isPartial = range !== null && getRangeLength(range) < parsedText.sections.length;
    practice.selectSections(isPartial ? range : null);
  });

  const header = (
    <CompactHeader
      title="Practice"
      subtitle={isTwoPane ? `Round ${roundNumber} · ${text.title}` : `Round ${roundNumber}`}
      onBack={() => navigation.goBack()}
    >
      <PassageOptions
        parsedText={parsedText}
        mastery={mastery}
        sectionRange={selectedRange}
        label={showsWeakLines ? 'Weak lines' : undefined}
        onChange={practice.selectSections}
      />
    </CompactHeader>
  );

  return (
    <ScreenScaffold
      isScrollable={false}
      // In a short window, the keyboard leaves no height for both the header and the passage.
      header={isCompact && isKeyboardVisible ? undefined : header}
      panel={
        <PracticePanel
          practice={practice}
          isKeyboardVisible={isKeyboardVisible}
          onRecite={openRecite}
        />
      }
      panelAccessory={
        parsedText.sections.length > 1 && (
          <SectionList
            parsedText={parsedText}
            mastery={mastery}
            selectedRange={selectedRange}
            onPressSection={pressSection}
          />
        )
      }
    >
      <PracticePassage practice={practice} onRecite={openRecite} />
      <ConfirmDialog
        {...leaveConfirmation}
        title="Leave without saving?"
        message="Your latest practice couldn't be saved. If you leave now, it won't count."
        confirmLabel="Leave"
        cancelLabel="Stay"
      />
    </ScreenScaffold>
  );
}
