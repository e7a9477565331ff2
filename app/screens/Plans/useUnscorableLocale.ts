import { useEffect, useState } from 'react';

import type { LimitedAction } from '@/routes';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore, useSettingsStore } from '@/stores/StoresContext';

/**
 * Returns the locale of the blocked recitation, or else the default locale, when this device cannot
 * transcribe it. Returns null otherwise.
 */
export function useUnscorableLocale(blockedAction: LimitedAction | undefined): string | null {
  const { recognizer } = useServices();
  const textLocale = useLibraryStore(({ entries }) =>
    blockedAction?.type === 'recite' ? entries.get(blockedAction.params.textId)?.text.locale : null,
  );
  const defaultLocale = useSettingsStore((state) => state.settings.locale);
  const locale = textLocale ?? defaultLocale;
  const [unscorableLocale, setUnscorableLocale] = useState<string | null>(null);

  useEffect(() => {
    void recognizer.getAvailability(locale).then((availability) => {
      setUnscorableLocale(availability === 'unavailable' ? locale : null);
    });
  }, [recognizer, locale]);

  return unscorableLocale;
}
