import { useState } from 'react';

import { LanguageSheet } from '@/components/LanguageSheet';
import { NoticeCard } from '@/design-system';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useLibraryStore } from '@/stores/StoresContext';

import type { HidingProps } from './HidingOptions';
import { ReadyToolbar } from './ReadyToolbar';
import { useRunState } from '../RunContext';
import { LanguageNotice } from '../notices/LanguageNotice';
import { PermissionNotice } from '../notices/PermissionNotice';
import type { StartGate } from '../useStartGate';

interface IdleControlsProps extends HidingProps {
  setup: RunSetup;
  gate: StartGate;
}

/** The controls before a run: Start, or the notice that says why a run cannot start. */
export function IdleControls({ setup, gate, ...hidingProps }: IdleControlsProps) {
  const updateText = useLibraryStore((state) => state.updateText);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  const changeLanguage = (locale: string) =>
    runWithSaveErrorToast(() => updateText(setup.textId, { locale }).then(gate.checkAgain));

  const renderControls = () => {
    switch (gate.status) {
      case 'checking':
      case 'available':
        return (
          <>
            <LastRunNotice />
            <ReadyToolbar gate={gate} {...hidingProps} />
          </>
        );
      case 'permissionDenied':
        return <PermissionNotice setup={setup} gate={gate} />;
      default:
        return (
          <LanguageNotice
            setup={setup}
            gate={gate}
            onChangeLanguage={() => setIsLanguageSheetOpen(true)}
          />
        );
    }
  };

  return (
    <>
      {renderControls()}
      <LanguageSheet
        isOpen={isLanguageSheetOpen}
        selectedLocale={setup.locale}
        onSelect={changeLanguage}
        onClose={() => setIsLanguageSheetOpen(false)}
      />
    </>
  );
}

function LastRunNotice() {
  const phase = useRunState((state) => state.phase);
  if (phase === 'silent') {
    return (
      <NoticeCard
        icon="micOff"
        color="blue"
        title="Nothing to score"
        message="Didn't hear anything — this one doesn't count."
      />
    );
  }
  if (phase === 'failed') {
    return (
      <NoticeCard
        icon="error"
        color="red"
        title="Couldn't listen"
        message="This one doesn't count. Close any app that's using the microphone, then start again."
      />
    );
  }
  return null;
}
