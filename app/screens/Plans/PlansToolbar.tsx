import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, spacing } from '@/design-system';

import type { Checkout } from './useCheckout';

export function PlansToolbar({ checkout, onClose }: { checkout: Checkout; onClose: () => void }) {
  const isRestoring = checkout.status === 'restoring';
  return (
    <Row justify="space-between" style={styles.toolbar}>
      <Button
        label="Restore purchases"
        variant="plain"
        isCompact
        isLoading={isRestoring}
        disabled={checkout.isBusy && !isRestoring}
        style={styles.shrink}
        onPress={() => void checkout.restore()}
      />
      <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the two buttons, so that their content aligns with the hero.
  toolbar: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
  shrink: { flexShrink: 1 },
});
