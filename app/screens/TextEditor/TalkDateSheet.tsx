import { format } from 'date-fns/format';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, Row, SwitchRow, Text } from '@/design-system';
import type { TalkAt } from '@/domain/records/text';
import { addDays, getEarlierDate, toInstant, toLocalDate } from '@/domain/scheduling/localDate';
import { useNow } from '@/hooks/useNow';

import { DateTimeControl } from './DateTimeControl';
import type { TextFormControl } from './useTextForm';

const SUGGESTED_DAYS_AHEAD = 7;
const SUGGESTED_TIME = '12:00';

interface TalkDateSheetProps {
  control: TextFormControl;
  isOpen: boolean;
  /** Whether Save opened the sheet, in which case both buttons go on to save. */
  isPrompt: boolean;
  onApply: (talkAt: TalkAt | null) => void;
  onClose: () => void;
}

export function TalkDateSheet({ control, isOpen, isPrompt, onApply, onClose }: TalkDateSheetProps) {
  const today = toLocalDate(useNow());
  const formTalkAt = useWatch({ control, name: 'talkAt' });
  const [draftTalkAt, setDraftTalkAt] = useState<TalkAt | null>(null);
  const talkAt = draftTalkAt ??
    formTalkAt ?? { date: addDays(today, SUGGESTED_DAYS_AHEAD), time: null };
  const instant = toInstant(talkAt.date, talkAt.time ?? SUGGESTED_TIME);

  const discardDraft = () => {
    setDraftTalkAt(null);
    onClose();
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      title="When is your talk?"
      onClose={discardDraft}
      footer={
        <Row gap="sm" wraps>
          <Button label="No date" variant="secondary" onPress={() => onApply(null)} />
          <Button
            label={isPrompt ? 'Save date' : 'Set date'}
            onPress={() => onApply(talkAt)}
            style={styles.mainButton}
          />
        </Row>
      }
    >
      <Text variant="small" color="secondary">
        With a date, you get a countdown and a day-by-day plan to be ready in time.
      </Text>
      <DateTimeControl
        mode="date"
        value={instant}
        minimumDate={toInstant(getEarlierDate(today, talkAt.date))}
        onChange={(value) => setDraftTalkAt({ ...talkAt, date: toLocalDate(value) })}
      />
      <SwitchRow
        title="Add a time"
        value={talkAt.time !== null}
        onValueChange={(hasTime) =>
          setDraftTalkAt({ ...talkAt, time: hasTime ? SUGGESTED_TIME : null })
        }
      />
      {talkAt.time !== null && (
        <DateTimeControl
          mode="time"
          value={instant}
          onChange={(value) => setDraftTalkAt({ ...talkAt, time: format(value, 'HH:mm') })}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1 } });
