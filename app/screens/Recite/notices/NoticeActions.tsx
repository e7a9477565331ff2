import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, spacing } from '@/design-system';

type Action = ComponentProps<typeof Button>;

/** Compact buttons that share a row, and wrap when they do not fit. */
export function NoticeActions({ actions }: { actions: readonly Action[] }) {
  return (
    <Row gap="sm" wraps>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="secondary"
          {...action}
          isCompact
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
