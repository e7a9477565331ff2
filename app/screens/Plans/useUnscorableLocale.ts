import { useRecognizerAvailability } from '@/hooks/useRecognizerAvailability';
import type { LimitedAction } from '@/routes';
import { supportsScoring } from '@/services/supportsScoring';
import { useLibraryStore, useSettingsStore } from '@/stores/StoresContext';

/**
 * Returns the locale of the blocked recitation, or else the default locale, when this device cannot
 * transcribe it. Returns null otherwise.
 */
export function useUnscorableLocale(blockedAction: LimitedAction | undefined): string | null {
  const textLocale = useLibraryStore(({ entries }) =>
    blockedAction?.type === 'recite' ? entries.get(blockedAction.params.textId)?.text.locale : null,
  );
  const defaultLocale = useSettingsStore((state) => state.settings.locale);
  const locale = textLocale ?? defaultLocale;
  return supportsScoring(useRecognizerAvailability(locale).availability) ? null : locale;
}
