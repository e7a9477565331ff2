import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';
import type { SurfaceName } from '../theme/ColorRoles';
import { SurfaceProvider, useColors, useSurfaceColors } from '../theme/ThemeContext';
import { radius, size, spacing } from '../tokens/scale';

const CAPSULE_BORDER_WIDTH = 2;

/** Paints a background and gives its children the colours that belong on it. */
export function Surface({ surface, style, ...props }: StackProps & { surface: SurfaceName }) {
  const { background } = useSurfaceColors(surface);
  return (
    <SurfaceProvider surface={surface}>
      <Stack {...props} style={[{ backgroundColor: background }, style]} />
    </SurfaceProvider>
  );
}

export function Card({
  surface = 'card',
  style,
  ...props
}: StackProps & { surface?: SurfaceName }) {
  return <Surface surface={surface} {...props} style={[styles.card, style]} />;
}

/** A card for `ListRow` children, which bring their own vertical padding. */
export function ListGroup({ style, ...props }: StackProps) {
  return <Card {...props} style={[styles.listGroup, style]} />;
}

/** The floating dark bar that holds the tabs, and the recording and timer controls. */
export function Capsule({ isOutlined, style, ...props }: StackProps & { isOutlined?: boolean }) {
  const colors = useColors();
  const { background } = useSurfaceColors('capsule');
  const borderColor = isOutlined ? colors.fill.primary : background;
  return (
    <Surface
      surface="capsule"
      gap="sm"
      align="center"
      {...props}
      style={[styles.capsule, { borderColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
  listGroup: { paddingVertical: spacing.xs },
  capsule: {
    flexDirection: 'row',
    minHeight: size.capsule,
    padding: (size.capsule - size.control) / 2 - CAPSULE_BORDER_WIDTH,
    borderWidth: CAPSULE_BORDER_WIDTH,
    borderRadius: radius.sheet,
  },
});
