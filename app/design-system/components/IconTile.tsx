import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { TileColor } from '../theme/ColorRoles';
import { useColors } from '../theme/ThemeContext';
import type { IconName } from '../tokens/icons';
import { radius, size } from '../tokens/scale';

export function IconTile({ icon, color }: { icon: IconName; color: TileColor }) {
  const tileColors = useColors().tile[color];
  return (
    <View style={[styles.tile, { backgroundColor: tileColors.background }]}>
      <Icon name={icon} size={size.iconLarge} tint={tileColors.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
