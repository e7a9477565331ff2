import { Button, NoticeCard, showErrorToast } from '@/design-system';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { useServices } from '@/services/ServicesContext';

import { NoticeActions } from './NoticeActions';
import { usePracticeInstead } from './usePracticeInstead';
import type { StartGate } from '../useStartGate';

export function PermissionNotice({ setup, gate }: { setup: RunSetup; gate: StartGate }) {
  const { openSystemSettings } = useServices();
  const practiceInstead = usePracticeInstead(setup);
  const tryAgain = { label: 'Try again', onPress: gate.startRun };
  const openSettings = () => {
    openSystemSettings().catch(() => showErrorToast("Couldn't open your device's settings."));
  };

  return (
    <NoticeCard
      icon="micOff"
      title="Heartsay can't hear you"
      message="Allow the microphone, and speech recognition if it's listed, in your device's settings. Your voice stays on this device."
    >
      <Button label="Open settings" icon="settings" onPress={openSettings} />
      <NoticeActions
        actions={gate.canRequestPermission ? [tryAgain, practiceInstead] : [practiceInstead]}
      />
    </NoticeCard>
  );
}
