import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Capsule, Stack, Text, useLayout } from '@/design-system';

interface ToolbarProps {
  caption: string;
  isCaptionEmphasized?: boolean;
  isOutlined?: boolean;
  children: ReactNode;
}

/** The recording capsule. Its caption grows away from the edge at which the capsule is pinned. */
export function Toolbar({ caption, isCaptionEmphasized, isOutlined, children }: ToolbarProps) {
  const { isTwoPane, hasLargeText } = useLayout();
  return (
    <Stack gap="sm" style={isTwoPane && styles.captionBelow}>
      <Text variant="caption" color={isCaptionEmphasized ? 'accent' : 'secondary'} align="center">
        {caption}
      </Text>
      <Capsule isOutlined={isOutlined} justify="center" style={hasLargeText && styles.wrapped}>
        {children}
      </Capsule>
    </Stack>
  );
}

const styles = StyleSheet.create({
  captionBelow: { flexDirection: 'column-reverse' },
  wrapped: { flexWrap: 'wrap' },
});
