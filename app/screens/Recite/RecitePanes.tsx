import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing, Stack, useLayout } from '@/design-system';

/** Puts `controls` below or beside `children`, in one element tree so that rotation keeps state. */
export function RecitePanes({ controls, children }: { controls: ReactNode; children: ReactNode }) {
  const { isTwoPane, sidePaneWidth } = useLayout();
  return (
    <Stack flex={1} gap={isTwoPane ? 'xl' : 'xs'} style={isTwoPane && styles.row}>
      <Stack flex={1} gap="md">
        {children}
      </Stack>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.controls, isTwoPane ? { width: sidePaneWidth } : styles.docked]}
        contentContainerStyle={styles.controlsContent}
      >
        {controls}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  controls: { flexGrow: 0, flexShrink: 0 },
  docked: { maxHeight: '80%' },
  controlsContent: { gap: spacing.md },
});
