import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from '../tokens/scale';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

/** Lays out its children vertically. */
export function Stack({ gap, align, justify, flex, style, ...props }: StackProps) {
  const layoutStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...props} style={[layoutStyle, style]} />;
}

/** Lays out its children horizontally, centred on the cross axis by default. */
export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Stack align="center" {...props} style={[rowStyle, style]} />;
}
