import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PassageOptions } from '@/components/PassageOptions';
import { SectionPicker } from '@/components/SectionPicker';
import { CompactHeader, ConfirmDialog, ScreenScaffold, useLayout } from '@/design-system';
import { getProgressiveLevel } from '@/domain/hiding/density';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useRehearsalEntry } from '@/hooks/useRehearsalEntry';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';
import { type RootScreenProps, useRootNavigation } from '@/routes';

import { PracticePanel } from './PracticePanel';
import { PracticePassage } from './PracticePassage';
import { useIsPanelCompact } from './useIsPanelCompact';
import { type PracticeParams, usePractice } from './usePractice';

export function PracticeScreen({ route }: RootScreenProps<'Practice'>) {
  const { entry, params } = useRehearsalEntry(route.params);
  return <PracticeContent key={entry.text.revisionId} entry={entry} params={params} />;
}

function PracticeContent({ entry, params }: { entry: LibraryEntry; params: PracticeParams }) {
  const { text, mastery } = entry;
  const navigation = useRootNavigation();
  const startLimitedAction = useStartLimitedAction();
  const { isTwoPane, isTablet, hasLargeText } = useLayout();
  const isCompact = useIsPanelCompact();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const practice = usePractice(text, params);
  const leaveConfirmation = useLeaveConfirmation(practice.hasFailedSave);
  useKeepAwakeWhileFocused();

  const { parsedText, mode, densityPct, round: roundNumber } = practice.round.options;
  const { sectionRange, weakLineRanges } = practice.selection;
  const showsWeakLines = weakLineRanges.length > 0;
  const selectionProps = {
    parsedText,
    mastery,
    sectionRange: showsWeakLines ? null : sectionRange,
    onChange: practice.selectSections,
  };

  const openRecite = () => {
    Keyboard.dismiss();
    const reciteParams = {
      textId: text.id,
      sectionRange: sectionRange ?? undefined,
      // After weak lines, Recite returns to the mode of the run that found them.
      hiding: showsWeakLines
        ? undefined
        : { mode, densityPct, round: getProgressiveLevel(roundNumber) },
    };
    // A scored run removes this screen. `replace` asks first when that would lose a round.
    const method = practice.hasFailedSave ? 'replace' : 'navigate';
    startLimitedAction({ type: 'recite', params: reciteParams }, method);
  };

  // The keyboard can leave too little height for both the header and the passage.
  const hidesHeader = isKeyboardVisible && (isCompact || (hasLargeText && !isTablet));
  const header = (
    <CompactHeader
      title="Practice"
      subtitle={isTwoPane ? `Round ${roundNumber} · ${text.title}` : `Round ${roundNumber}`}
      onBack={() => navigation.goBack()}
    >
      <PassageOptions {...selectionProps} label={showsWeakLines ? 'Weak lines' : undefined} />
    </CompactHeader>
  );

  return (
    <ScreenScaffold
      isScrollable={false}
      header={hidesHeader ? undefined : header}
      panel={
        <PracticePanel
          practice={practice}
          isKeyboardVisible={isKeyboardVisible}
          onRecite={openRecite}
        />
      }
      panelAccessory={<SectionPicker {...selectionProps} />}
    >
      <PracticePassage practice={practice} onRecite={openRecite} />
      <ConfirmDialog
        {...leaveConfirmation}
        title="Leave without saving?"
        message="Your latest practice couldn't be saved. You can come back and try again until you close Heartsay."
        confirmLabel="Leave"
        cancelLabel="Stay"
      />
    </ScreenScaffold>
  );
}
