import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  FieldFrame,
  Icon,
  Row,
  size,
  Stack,
  Text,
  TextField,
  Touchable,
  useLayout,
} from '@/design-system';
import { formatDuration } from '@/domain/text/formatDuration';
import { parseSlotInput } from '@/domain/text/parseSlotInput';

import { formatTalkAt } from './formatTalkAt';
import type { TextFormControl } from './useTextForm';

const DATE_LABEL = 'When is your talk?';

interface TimingFieldsProps {
  control: TextFormControl;
  speakingSeconds: number;
  onPressDate: () => void;
}

/** The talk date, the time slot, and a warning when the text does not fit the slot. */
export function TimingFields({ control, speakingSeconds, onPressDate }: TimingFieldsProps) {
  const { hasLargeText } = useLayout();
  const talkAt = useWatch({ control, name: 'talkAt' });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'slot' });
  const slot = parseSlotInput(value);
  const slotSeconds = slot.isValid ? slot.slotSeconds : null;
  const dateText = talkAt ? formatTalkAt(talkAt) : 'Add a date';

  return (
    <Stack gap="sm">
      <Row gap="sm" align="flex-start" wraps>
        <Touchable
          aria-label={`${DATE_LABEL} ${dateText}`}
          onPress={onPressDate}
          style={hasLargeText ? styles.fullWidth : styles.date}
        >
          <FieldFrame label={DATE_LABEL} icon="calendar">
            <Text color={talkAt ? 'primary' : 'secondary'}>{dateText}</Text>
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
            error={fieldState.error?.message}
            // The number pads have no colon for "2:30". Android shows its default keyboard for this type.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Stack>
      </Row>
      {slotSeconds !== null && speakingSeconds > slotSeconds && (
        <Row gap="sm">
          <Icon name="warning" size={size.iconSmall} color="warning" />
          <Text variant="small" color="warning">
            This runs about {formatDuration(speakingSeconds - slotSeconds)} over your{' '}
            {formatDuration(slotSeconds)} slot.
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  date: { flex: 5 },
  slot: { flex: 3 },
  fullWidth: { width: '100%' },
  unit: { flexShrink: 0 },
});
