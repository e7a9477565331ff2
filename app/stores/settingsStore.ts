import { createStore } from 'zustand/vanilla';

import { LANGUAGES } from '@/domain/languages/languages';
import { resolveLocale } from '@/domain/languages/resolveLocale';
import { localeSchema } from '@/domain/records/fields';
import type { Settings } from '@/domain/records/settings';
import type { AppStorage } from '@/storage/createStorage';

import { createTaskQueue } from './createTaskQueue';

const FALLBACK_LOCALE = 'en-US';

export interface SettingsState {
  settings: Settings;
  load: () => Promise<void>;
  /** Rejects and changes nothing when the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

function createDefaultSettings(preferredLocale: string): Settings {
  const listedLocales = LANGUAGES.map((language) => language.locale);
  const locale = resolveLocale(preferredLocale, listedLocales) ?? preferredLocale;
  return {
    locale: localeSchema.catch(FALLBACK_LOCALE).parse(locale),
    theme: 'system',
    reminderHour: 18,
    passageTextSize: 'medium',
    hasSeenWelcome: false,
    hasRequestedNotifications: false,
  };
}

export function createSettingsStore(storage: AppStorage, preferredLocale: string) {
  const enqueueTask = createTaskQueue();

  return createStore<SettingsState>()((set, get) => ({
    settings: createDefaultSettings(preferredLocale),

    load: async () => set({ settings: (await storage.settings.read()) ?? get().settings }),

    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = { ...get().settings, ...changes };
        await storage.settings.write(settings);
        set({ settings });
      }),
  }));
}
