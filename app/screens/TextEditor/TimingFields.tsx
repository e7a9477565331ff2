import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { formatTalkAt } from '@/components/formatTalkAt';
import {
  FieldError,
  FieldFrame,
  InlineNote,
  Row,
  spacing,
  Stack,
  Text,
  TextField,
  Touchable,
  useLayout,
} from '@/design-system';
import { isTalkDone } from '@/domain/scheduling/countdown';
import { formatDuration } from '@/domain/text/formatDuration';
import { parseSlotInput } from '@/domain/text/parseSlotInput';
import { useNow } from '@/hooks/useNow';

import type { TextFormControl } from './useTextForm';

const DATE_LABEL = 'When is your talk?';

interface TimingFieldsProps {
  control: TextFormControl;
  speakingSeconds: number;
  onPressDate: () => void;
}

/** The talk date and the time slot. Their messages go below both, where they have room. */
export function TimingFields({ control, speakingSeconds, onPressDate }: TimingFieldsProps) {
  const { hasLargeText } = useLayout();
  const now = useNow();
  const talkAt = useWatch({ control, name: 'talkAt' });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'slot' });
  const slot = parseSlotInput(value);
  const slotSeconds = slot.isValid ? slot.slotSeconds : null;
  const dateText = talkAt ? formatTalkAt(talkAt, now) : 'Add a date';

  return (
    <Stack gap="sm">
      <Row gap="sm" align="flex-start" wraps>
        <Touchable
          aria-label={`${DATE_LABEL} ${dateText}`}
          onPress={onPressDate}
          style={hasLargeText ? styles.fullWidth : styles.date}
        >
          <FieldFrame label={DATE_LABEL} icon="calendar">
            <Text color={talkAt ? 'primary' : 'secondary'} style={styles.dateText}>
              {dateText}
            </Text>
          </FieldFrame>
        </Touchable>
        <Stack style={hasLargeText ? styles.fullWidth : styles.slot}>
          <TextField
            ref={ref}
            label="Time slot"
            aria-label="Time slot in minutes"
            placeholder="None"
            suffix={
              value !== '' && (
                <Text variant="small" color="secondary" style={styles.unit}>
                  min
                </Text>
              )
            }
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            isInvalid={fieldState.invalid}
            // The number pads have no colon for "2:30". Android shows its default keyboard for this type.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Stack>
      </Row>
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
      {isTalkDone(talkAt, now) && (
        <InlineNote tone="info" message="That time has passed, so reviews and reminders are off." />
      )}
      {slotSeconds !== null && speakingSeconds > slotSeconds && (
        <InlineNote
          tone="warning"
          message={`This runs about ${formatDuration(speakingSeconds - slotSeconds)} over your ${formatDuration(slotSeconds)} slot.`}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
  dateText: { paddingVertical: spacing.xxs },
  slot: { width: 112 },
  fullWidth: { width: '100%' },
  unit: { flexShrink: 0 },
});
