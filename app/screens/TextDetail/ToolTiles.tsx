import { StyleSheet } from 'react-native';

import { Card, IconTile, spacing, Stack, Text, Touchable, useLayout } from '@/design-system';
import { useRootNavigation } from '@/routes';

import { TOOL_DISPLAYS, type ToolDisplay } from './toolDisplays';

/** Three tiles in a row. With large text they become rows, so that no label is broken. */
export function ToolTiles({ textId }: { textId: string }) {
  const navigation = useRootNavigation();
  const { hasLargeText } = useLayout();
  return (
    <Stack gap="sm" style={!hasLargeText && styles.row}>
      <ToolTile
        {...TOOL_DISPLAYS.practice}
        onPress={() => navigation.navigate('Practice', { textId })}
      />
      <ToolTile
        {...TOOL_DISPLAYS.readBack}
        onPress={() => navigation.navigate('ReadBack', { textId })}
      />
      <ToolTile {...TOOL_DISPLAYS.timer} onPress={() => navigation.navigate('Timer', { textId })} />
    </Stack>
  );
}

function ToolTile({ label, icon, color, onPress }: ToolDisplay & { onPress: () => void }) {
  const { hasLargeText } = useLayout();
  return (
    <Touchable aria-label={label} onPress={onPress} style={!hasLargeText && styles.column}>
      <Card
        gap={hasLargeText ? 'md' : 'sm'}
        align="center"
        style={hasLargeText ? styles.row : styles.tile}
      >
        <IconTile icon={icon} color={color} />
        <Text variant="smallStrong" align="center">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: { flexGrow: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
