import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { useServices } from '@/services/ServicesContext';

/** A covered stack screen stays mounted, so the wake lock follows focus instead of mounting. */
export function useKeepAwakeWhileFocused(): void {
  const { keepAwake } = useServices();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate(tag);
      return () => keepAwake.deactivate(tag);
    }, [keepAwake, tag]),
  );
}
