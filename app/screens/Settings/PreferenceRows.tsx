import { useState } from 'react';

import { LanguageSheet } from '@/components/LanguageSheet';
import { TEXT_SIZE_LABELS } from '@/components/TextSizeControl';
import { IconTile, ListGroup, ListRow } from '@/design-system';
import { getLanguageName } from '@/domain/languages/getLanguageName';
import type { Settings } from '@/domain/records/settings';
import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useRecognizerAvailability } from '@/hooks/useRecognizerAvailability';
import { useSettingsStore } from '@/stores/StoresContext';

import { AppearanceSheet, THEME_LABELS } from './AppearanceSheet';
import { formatHour, ReminderTimeSheet } from './ReminderTimeSheet';

const AVAILABILITY_SUFFIXES = {
  available: ' · ready on this device',
  downloadNeeded: ' · needs a download',
  unavailable: ' · not on this device',
  checking: '',
  checkFailed: '',
};

export function PreferenceRows() {
  const { locale, theme, passageTextSize, reminderHour } = useSettingsStore(
    (state) => state.settings,
  );
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { availability } = useRecognizerAvailability(locale);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | 'reminderTime' | null>(
    null,
  );

  const closeSheet = () => setOpenSheet(null);
  const applyChanges = (changes: Partial<Settings>) => {
    closeSheet();
    runWithSaveErrorToast(() => updateSettings(changes));
  };

  return (
    <ListGroup>
      <ListRow
        title="Recognition language"
        subtitle={getLanguageName(locale) + AVAILABILITY_SUFFIXES[availability]}
        leading={<IconTile icon="language" color="blue" />}
        onPress={() => setOpenSheet('language')}
      />
      <ListRow
        title="Appearance"
        subtitle={`${THEME_LABELS[theme]} · ${TEXT_SIZE_LABELS[passageTextSize].toLowerCase()} text`}
        leading={<IconTile icon="appearance" color="purple" />}
        onPress={() => setOpenSheet('appearance')}
      />
      <ListRow
        title="Reminder time"
        subtitle={formatHour(reminderHour)}
        leading={<IconTile icon="alert" color="yellow" />}
        onPress={() => setOpenSheet('reminderTime')}
      />
      <LanguageSheet
        isOpen={openSheet === 'language'}
        description="The default for new texts. Each text keeps its own language."
        selectedLocale={locale}
        onSelect={(selectedLocale) => applyChanges({ locale: selectedLocale })}
        onClose={closeSheet}
      />
      <AppearanceSheet
        isOpen={openSheet === 'appearance'}
        selectedTheme={theme}
        onSelect={(selectedTheme) => applyChanges({ theme: selectedTheme })}
        onClose={closeSheet}
      />
      <ReminderTimeSheet
        isOpen={openSheet === 'reminderTime'}
        selectedHour={reminderHour}
        onSelect={(hour) => applyChanges({ reminderHour: hour })}
        onClose={closeSheet}
      />
    </ListGroup>
  );
}
