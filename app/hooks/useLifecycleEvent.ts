import { useEffect, useEffectEvent } from 'react';

import type { LifecycleState } from '@/services/AppLifecycle';
import { useServices } from '@/services/ServicesContext';

/** Calls `onEnter` each time the app enters `expectedState`. */
export function useLifecycleEvent(expectedState: LifecycleState, onEnter: () => void): void {
  const { appLifecycle } = useServices();
  const handleState = useEffectEvent((state: LifecycleState) => {
    if (state === expectedState) onEnter();
  });
  useEffect(() => appLifecycle.subscribe((state) => handleState(state)), [appLifecycle]);
}
