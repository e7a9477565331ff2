import { useCallback, useEffect, useState } from 'react';

import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import type { PermissionStatus } from '@/services/PermissionStatus';
import { useServices } from '@/services/ServicesContext';

/** Reads the permission on mount and on foreground. Only `requestPermission` prompts. */
export function useMicrophonePermission() {
  const { recognizer } = useServices();
  const [status, setStatus] = useState<PermissionStatus | 'checking'>('checking');
  const [wasRequested, setWasRequested] = useState(false);

  const readPermission = useCallback(() => {
    recognizer.getPermission().then(setStatus, () => setStatus('askable'));
  }, [recognizer]);
  useEffect(readPermission, [readPermission]);
  useLifecycleEvent('active', readPermission);

  /** Resolves to whether the permission is granted. */
  const requestPermission = async () => {
    if (status === 'granted') return true;
    const newStatus = await recognizer.requestPermission().catch(() => 'askable' as const);
    setStatus(newStatus);
    setWasRequested(true);
    return newStatus === 'granted';
  };

  return {
    status,
    // Android keeps a permission askable after its first refusal.
    isDenied: status === 'blocked' || (status === 'askable' && wasRequested),
    requestPermission,
  };
}
