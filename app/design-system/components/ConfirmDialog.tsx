import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { Surface } from './Surface';
import { Text } from './Text';
import { radius, spacing } from '../tokens/scale';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that deletes or discards something. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Overlay isOpen={isOpen} onClose={onCancel} position="center">
      <Surface surface="sheet" style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Stack gap="sm">
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <Text color="secondary">{message}</Text>
          </Stack>
          <Stack gap="sm">
            <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </Stack>
        </ScrollView>
      </Surface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: radius.sheet },
  content: { gap: spacing.xl, padding: spacing.xl },
});
