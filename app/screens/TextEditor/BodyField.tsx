import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatCount, formatNumber } from '@/components/formatCount';
import {
  Button,
  Row,
  showErrorToast,
  Stack,
  Text,
  TextField,
  typography,
  useLayout,
} from '@/design-system';
import { MAX_BODY_LENGTH } from '@/domain/records/text';
import { formatDuration } from '@/domain/text/formatDuration';
import { useServices } from '@/services/ServicesContext';

import { getBodyLengthError } from './textFormSchema';
import type { BodySummary } from './useBodySummary';
import type { TextFormControl } from './useTextForm';

// The field scrolls inside a share of the window, so that all of it fits above the keyboard.
const PHONE_HEIGHT_SHARE = 0.22;
const TABLET_HEIGHT_SHARE = 0.42;
const MIN_HEIGHT = 104;

function formatSummary({ wordCount, speakingSeconds, cueCount }: BodySummary): string {
  const length = `${formatCount(wordCount, 'word')} · about ${formatDuration(speakingSeconds)}`;
  if (cueCount === 0) return length;
  return `${length} · ${formatCount(cueCount, "cue in [brackets] isn't", "cues in [brackets] aren't")} scored`;
}

export function BodyField({
  control,
  summary,
}: {
  control: TextFormControl;
  summary: BodySummary | null;
}) {
  const { readClipboardText } = useServices();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'body' });
  const { height } = useWindowDimensions();
  const heightShare = useLayout().isTablet ? TABLET_HEIGHT_SHARE : PHONE_HEIGHT_SHARE;

  const appendClipboardText = async () => {
    const clipboardText = await readClipboardText().catch(() => '');
    if (clipboardText.trim() === '')
      showErrorToast('Nothing to paste. Copy your text first, and allow pasting if asked.');
    else onChange(value.trim() === '' ? clipboardText : `${value}\n\n${clipboardText}`);
  };

  return (
    <Stack gap="sm">
      <TextField
        ref={ref}
        label="Text"
        labelAccessory={
          <Text
            variant="label"
            color={value.length > MAX_BODY_LENGTH ? 'danger' : 'secondary'}
            isTabular
          >
            {formatNumber(value.length)} / {formatNumber(MAX_BODY_LENGTH)}
          </Text>
        }
        placeholder="Paste or type your speech, pitch, toast or poem"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={getBodyLengthError(value) ?? fieldState.error?.message}
        multiline
        textAlignVertical="top"
        style={[styles.input, { height: Math.max(MIN_HEIGHT, height * heightShare) }]}
      />
      <Row gap="md" justify="space-between">
        <Text variant="caption" color="secondary">
          {summary ? formatSummary(summary) : "Cues in [brackets] are shown but aren't scored."}
        </Text>
        <Button
          label="Paste"
          icon="paste"
          variant="secondary"
          isCompact
          onPress={() => void appendClipboardText()}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ input: { lineHeight: typography.body.lineHeight } });
