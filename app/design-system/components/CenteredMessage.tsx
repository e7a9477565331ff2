import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { useLayout } from '../hooks/useLayout';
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
  const { isTwoPane, isShort } = useLayout();
  // A phone in landscape has no height for buttons below the message.
  const hasSideButtons = isTwoPane && isShort && children !== undefined;
  const columnFlex = hasSideButtons ? 1 : undefined;
  return (
    <Stack gap="xl" justify="center" style={[styles.container, hasSideButtons && styles.columns]}>
      <Stack gap={isShort ? 'lg' : 'xl'} flex={columnFlex}>
        <Stack align="center">{illustration}</Stack>
        <Stack gap="sm">
          <Text role="heading" variant="cardTitle" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </Stack>
      </Stack>
      {children !== undefined && (
        <Stack gap="md" flex={columnFlex}>
          {children}
        </Stack>
      )}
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
  columns: { flexDirection: 'row', alignItems: 'center', maxWidth: 640 },
});
