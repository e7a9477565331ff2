import type { RunSetup } from '@/domain/recite/RunSetup';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { useRecognizerAvailability } from '@/hooks/useRecognizerAvailability';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useRootNavigation } from '@/routes';
import type { RecognizerAvailability } from '@/services/Recognizer';
import { useLimits } from '@/stores/StoresContext';

import { useRunController, useRunState } from './RunContext';
import { useMicrophonePermission } from './useMicrophonePermission';

export interface StartGate {
  status: RecognizerAvailability | 'checking' | 'permissionDenied';
  canRequestPermission: boolean;
  checkAgain: () => void;
  startRun: () => void;
}

/** Decides whether a run can start: the language, the permission, then the free limit. */
export function useStartGate(setup: RunSetup): StartGate {
  const navigation = useRootNavigation();
  const controller = useRunController();
  const { remainingRecitationCount } = useLimits();
  const { availability, checkAgain } = useRecognizerAvailability(setup.locale);
  const permission = useMicrophonePermission();

  // A start can fail after a positive check. That failure stands until the next check.
  const failureCause = useRunState((state) => (state.phase === 'failed' ? state.errorCause : null));
  const clearFailure = () => {
    if (failureCause !== null) controller.discard();
  };
  useLifecycleEvent('active', clearFailure);

  const getStatus = (): StartGate['status'] => {
    if (availability !== 'available') return availability;
    if (failureCause === 'languageUnavailable') return 'unavailable';
    if (permission.isDenied || failureCause === 'permissionDenied') return 'permissionDenied';
    return permission.status === 'checking' ? 'checking' : 'available';
  };

  const startIfGranted = useStableCallback((isGranted: boolean) => {
    if (isGranted && navigation.isFocused()) controller.start(setup);
  });

  return {
    status: getStatus(),
    canRequestPermission: permission.status !== 'blocked',
    checkAgain: () => {
      clearFailure();
      checkAgain();
    },
    startRun: () => {
      if (remainingRecitationCount > 0) void permission.requestPermission().then(startIfGranted);
      else navigation.navigate('Plans', { limit: 'recitations' });
    },
  };
}
