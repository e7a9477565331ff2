import { useCallback, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/services/ServicesContext';
import { supportsScoring } from '@/services/supportsScoring';
import { useLibraryStore } from '@/stores/StoresContext';
import type { LibraryState } from '@/stores/libraryStore';

import { useLifecycleEvent } from './useLifecycleEvent';

function selectLocales({ entries }: LibraryState): string[] {
  return [...new Set([...entries.values()].map(({ text }) => text.locale))];
}

/**
 * Returns whether this device can score a locale, for a list of texts. One native query covers
 * every language in the library. A screen with one text uses `useRecognizerAvailability`.
 */
export function useCanScore(): (locale: string) => boolean {
  const { recognizer } = useServices();
  const locales = useLibraryStore(useShallow(selectLocales));
  const [unsupportedLocales, setUnsupportedLocales] = useState<readonly string[]>([]);
  const [foregroundCount, setForegroundCount] = useState(0);
  useLifecycleEvent('active', () => setForegroundCount((count) => count + 1));

  useEffect(() => {
    if (locales.length === 0) return;
    let isCurrent = true;
    void recognizer.listAvailabilities(locales).then((availabilities) => {
      if (!isCurrent) return;
      const result = locales.filter(
        (_, index) => !supportsScoring(availabilities[index] ?? 'checkFailed'),
      );
      setUnsupportedLocales((previous) => (shallow(previous, result) ? previous : result));
    });
    return () => {
      isCurrent = false;
    };
  }, [recognizer, locales, foregroundCount]);

  return useCallback((locale) => !unsupportedLocales.includes(locale), [unsupportedLocales]);
}
