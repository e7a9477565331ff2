import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Stack } from './Stack';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useColors } from '../theme/ThemeContext';

interface OverlayProps {
  isOpen: boolean;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  position: 'center' | 'bottom';
  children: ReactNode;
}

/** A native modal over a scrim. Open one at a time: two at once freeze touch on iOS. */
export function Overlay({ isOpen, onClose, position, children }: OverlayProps) {
  const colors = useColors();
  const insets = useScreenInsets();
  const isCentered = position === 'center';
  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <Stack
          align="center"
          justify={isCentered ? 'center' : 'flex-end'}
          onAccessibilityEscape={onClose}
          style={[
            styles.passThrough,
            { paddingTop: insets.top },
            isCentered && {
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          {children}
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
});
