import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, ScreenScaffold, size, spacing, Stack, Text, useLayout } from '@/design-system';

import { WelcomeIllustration } from './WelcomeIllustration';
import { useWelcomeActions } from './useWelcomeActions';

/** The height of the text and buttons, which the illustration leaves free in portrait. */
const INTRODUCTION_HEIGHT = 390;
const MIN_ILLUSTRATION_SIZE = 170;
const MAX_ILLUSTRATION_SIZE = 560;

export function WelcomeScreen() {
  const { openSample, openTextEditor } = useWelcomeActions();
  const { width, height, fontScale } = useWindowDimensions();
  const { gutter, isShort } = useLayout();
  const isLandscape = width > height;
  const availableSize = isLandscape
    ? Math.min(width * 0.42, height * 0.8)
    : Math.min(width - 2 * gutter, height - INTRODUCTION_HEIGHT * fontScale);
  const illustrationSize = Math.min(
    Math.max(availableSize, MIN_ILLUSTRATION_SIZE),
    MAX_ILLUSTRATION_SIZE,
  );

  return (
    <ScreenScaffold>
      <Stack gap="lg" align="center" style={[styles.grow, isLandscape && styles.panes]}>
        <Stack align="center" justify="center" style={isLandscape ? styles.pane : styles.grow}>
          <WelcomeIllustration size={illustrationSize} />
        </Stack>
        <Stack
          gap={isShort ? 'sm' : 'md'}
          style={[styles.introduction, isLandscape && styles.pane]}
        >
          <Text variant="overline" color="accent">
            Heartsay
          </Text>
          <Text role="heading" variant="hero">
            {'Say it\nby heart.'}
          </Text>
          <Text color="secondary" style={styles.summary}>
            Recite aloud and see every word you dropped. Your voice stays on this device.
          </Text>
          <Button label="Try with a sample" onPress={openSample} />
          <Button label="Add my own talk" variant="secondary" onPress={openTextEditor} />
        </Stack>
      </Stack>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  panes: { flexDirection: 'row' },
  pane: { flex: 1 },
  introduction: { width: '100%', maxWidth: size.column },
  summary: { marginBottom: spacing.sm },
});
