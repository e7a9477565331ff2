import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from './Surface';
import { useLayout } from '../hooks/useLayout';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { radius, spacing } from '../tokens/scale';

/** Both arrangements share one element tree, so rotation keeps the state and focus of `children`. */
export function ControlPanel({
  accessory,
  children,
}: {
  accessory: ReactNode;
  children: ReactNode;
}) {
  const { isTwoPane, isShort, sidePaneWidth } = useLayout();
  const insets = useScreenInsets();
  const bottomPadding = { paddingBottom: insets.bottom };
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="always"
      style={[
        styles.scroll,
        isTwoPane ? { width: sidePaneWidth, marginRight: insets.right } : styles.dockedScroll,
      ]}
      contentContainerStyle={isTwoPane && [styles.sideContent, bottomPadding]}
    >
      <Card gap={isShort ? 'sm' : 'md'} style={!isTwoPane && [styles.dockedCard, bottomPadding]}>
        {children}
      </Card>
      {isTwoPane && accessory}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  dockedScroll: { maxHeight: '62%' },
  sideContent: { gap: spacing.md },
  dockedCard: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
