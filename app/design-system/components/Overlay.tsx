import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Stack } from './Stack';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useColors } from '../theme/ThemeContext';

interface OverlayProps {
  isOpen: boolean;
  /** Called for a tap on the scrim, Android's back button, VoiceOver's escape and a screen change. */
  onClose: () => void;
  position: 'center' | 'bottom';
  children: ReactNode;
}

/** A native modal over a scrim. Open one at a time: two at once freeze touch on iOS. */
export function Overlay({ isOpen, onClose, position, children }: OverlayProps) {
  const colors = useColors();
  const insets = useScreenInsets();
  const isCentered = position === 'center';

  // A native modal would stay in front of a screen that a notification tap pushes over its owner.
  const navigation = useNavigation();
  useEffect(() => {
    if (!isOpen) return;
    return navigation.addListener('blur', () => onClose());
  }, [navigation, isOpen, onClose]);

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
