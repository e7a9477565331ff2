import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/StoresContext';

import { navigationRef } from './navigationRef';

/** Opens the text of a tapped reminder, including the tap that launched the app. */
export function useReminderNavigation(isNavigationReady: boolean): void {
  const { reminderScheduler } = useServices();
  const { library } = useStores();

  useEffect(() => {
    if (!isNavigationReady) return;
    return reminderScheduler.subscribeToTaps((textId) => {
      if (library.getState().entries.has(textId)) navigationRef.navigate('TextDetail', { textId });
    });
  }, [isNavigationReady, library, reminderScheduler]);
}
