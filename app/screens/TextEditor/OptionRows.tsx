import { useWatch } from 'react-hook-form';

import { ListGroup, ListRow, SwitchRow } from '@/design-system';
import { getLanguageName } from '@/domain/languages/getLanguageName';
import { useReminderStore, useSettingsStore } from '@/stores/StoresContext';

import type { TextFormControl } from './useTextForm';

interface OptionRowsProps {
  control: TextFormControl;
  onRemindersChange: (remindersOn: boolean) => void;
  onPressLanguage: () => void;
}

export function OptionRows({ control, onRemindersChange, onPressLanguage }: OptionRowsProps) {
  const remindersOn = useWatch({ control, name: 'remindersOn' });
  const locale = useWatch({ control, name: 'locale' });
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
      <ListRow title="Language" subtitle={getLanguageName(locale)} onPress={onPressLanguage} />
    </ListGroup>
  );
}
