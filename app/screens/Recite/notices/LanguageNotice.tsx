import { Platform } from 'react-native';

import { Button, NoticeCard, Text } from '@/design-system';
import type { RunSetup } from '@/domain/recite/RunSetup';

import { DownloadNotice } from './DownloadNotice';
import { NoticeActions } from './NoticeActions';
import { usePracticeInstead } from './usePracticeInstead';
import type { StartGate } from '../useStartGate';

interface LanguageNoticeProps {
  setup: RunSetup;
  gate: StartGate;
  onChangeLanguage: () => void;
}

/** Explains why the text's language cannot be transcribed now. */
export function LanguageNotice({ setup, gate, onChangeLanguage }: LanguageNoticeProps) {
  const practiceInstead = usePracticeInstead(setup);
  const changeLanguage = { label: 'Change language', onPress: onChangeLanguage };

  if (gate.status === 'downloadNeeded') {
    return (
      <DownloadNotice locale={setup.locale} onCheckAgain={gate.checkAgain}>
        <NoticeActions actions={[changeLanguage, practiceInstead]} />
      </DownloadNotice>
    );
  }

  if (gate.status === 'checkFailed') {
    return (
      <NoticeCard
        icon="warning"
        title="Couldn't check this device"
        message="It didn't say whether it can transcribe this language. A second try usually works."
      >
        <Button label="Check again" onPress={gate.checkAgain} />
        <NoticeActions actions={[practiceInstead]} />
      </NoticeCard>
    );
  }

  return (
    <NoticeCard
      icon="micOff"
      title="Scoring is off"
      message="On-device transcription isn't available for this language on this device; scoring is off"
    >
      {Platform.OS === 'ios' && (
        <Text variant="caption" color="secondary">
          Turning on Dictation for it can help: Settings › General › Keyboard.
        </Text>
      )}
      <NoticeActions actions={[changeLanguage, { ...practiceInstead, variant: 'primary' }]} />
      <NoticeActions
        actions={[
          { label: 'Check again', onPress: gate.checkAgain },
          { label: 'Start', icon: 'mic', disabled: true, onPress: gate.startRun },
        ]}
      />
    </NoticeCard>
  );
}
