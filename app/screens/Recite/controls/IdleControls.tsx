import { useState } from 'react';

import { LanguageSheet } from '@/components/LanguageSheet';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useLibraryStore } from '@/stores/StoresContext';

import type { HidingProps } from './HidingOptions';
import { ReadyToolbar } from './ReadyToolbar';
import { LanguageNotice } from '../notices/LanguageNotice';
import { PermissionNotice } from '../notices/PermissionNotice';
import { ReadyNotice } from '../notices/ReadyNotice';
import type { StartGate } from '../useStartGate';

interface IdleControlsProps extends HidingProps {
  setup: RunSetup;
  gate: StartGate;
  /** Whether this is the sample before its first run. */
  isFirstTry: boolean;
}

/** The controls before a run: Start, or the notice that says why a run cannot start. */
export function IdleControls({ setup, gate, isFirstTry, ...hidingProps }: IdleControlsProps) {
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
            <ReadyNotice isFirstTry={isFirstTry} />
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
