import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { FadingScrollView } from './FadingScrollView';
import { Overlay } from './Overlay';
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
      <Surface surface="sheet" gap="sm" style={styles.dialog}>
        <FadingScrollView contentContainerStyle={styles.text}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </FadingScrollView>
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </Surface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  text: { gap: spacing.sm },
});
