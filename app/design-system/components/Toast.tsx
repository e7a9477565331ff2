import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Card } from './Surface';
import { Text } from './Text';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { size, spacing } from '../tokens/scale';

const TOAST_DURATION_MS = 6000;

const toastConfig: ToastConfig = {
  error: ({ text1 }) => (
    <View style={styles.frame}>
      <Card surface="capsule">
        <Row gap="md">
          <Icon name="error" size={size.iconLarge} color="danger" />
          <Text role="alert" variant="smallStrong">
            {text1}
          </Text>
        </Row>
      </Card>
    </View>
  ),
};

export function ToastHost() {
  const insets = useScreenInsets();
  return <Toast config={toastConfig} topOffset={insets.top} visibilityTime={TOAST_DURATION_MS} />;
}

/** A toast is not drawn over an open sheet or dialog, so close that first. */
export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  // Without a width, Yoga gives the text the whole row and the icon pushes the card off screen.
  frame: { width: '100%', maxWidth: size.column, paddingHorizontal: spacing.lg },
});
