import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from '../tokens/scale';

interface CenteredMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error or success state that fills the space that it is given. */
export function CenteredMessage({ illustration, title, message, children }: CenteredMessageProps) {
  return (
    <Stack gap="xl" justify="center" style={styles.container}>
      <Stack align="center">{illustration}</Stack>
      <Stack gap="sm">
        <Text role="heading" variant="cardTitle" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      {children !== undefined && <Stack gap="md">{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    padding: spacing.lg,
  },
});
