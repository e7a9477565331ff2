import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { LanguageSheet } from '@/components/LanguageSheet';
import { ListGroup, ListRow, SwitchRow } from '@/design-system';
import { getLanguageName } from '@/domain/languages/getLanguageName';
import { useReminderStore, useSettingsStore } from '@/stores/StoresContext';

import type { TextFormControl } from './useTextForm';

interface OptionRowsProps {
  control: TextFormControl;
  onRemindersChange: (remindersOn: boolean) => void;
}

export function OptionRows({ control, onRemindersChange }: OptionRowsProps) {
  const remindersOn = useWatch({ control, name: 'remindersOn' });
  const { value: locale, onChange: setLocale } = useController({ control, name: 'locale' }).field;
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const isPermissionGranted = useReminderStore((state) => state.permission === 'granted');
  const wasPermissionRequested = useSettingsStore(
    (state) => state.settings.hasRequestedNotifications,
  );
  const areRemindersBlocked = remindersOn && wasPermissionRequested && !isPermissionGranted;

  return (
    <ListGroup>
      <SwitchRow
        title="Reminders"
        subtitle={
          areRemindersBlocked
            ? 'Notifications are off. You can allow them in Settings.'
            : 'Review days, and 7, 3, 1 days before'
        }
        value={remindersOn}
        onValueChange={onRemindersChange}
      />
      <ListRow
        title="Language"
        subtitle={getLanguageName(locale)}
        onPress={() => {
          Keyboard.dismiss();
          setIsLanguageSheetOpen(true);
        }}
      />
      <LanguageSheet
        isOpen={isLanguageSheetOpen}
        selectedLocale={locale}
        onSelect={setLocale}
        onClose={() => setIsLanguageSheetOpen(false)}
      />
    </ListGroup>
  );
}
