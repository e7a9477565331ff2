import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { BottomFade } from './BottomFade';
import { Icon } from './Icon';
import { Capsule } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useColors } from '../theme/ThemeContext';
import type { IconName } from '../tokens/icons';
import { durationMs, easeOut } from '../tokens/motion';
import { radius, size, spacing } from '../tokens/scale';

const PILL_HEIGHT = 48;
const SIDE_MARGIN = 20;
const ACTIVE_EXTRA_FLEX = 0.5;
/** The bar's height is fixed, so its text scales less than other text, as in a system tab bar. */
const MAX_LABEL_FONT_SCALE = 1.3;
const PILL_TIMING = { duration: durationMs.move, easing: easeOut };

export interface Tab<Name extends string> {
  name: Name;
  icon: IconName;
  badge?: { count: number; description: string };
}

interface FloatingTabBarProps<Name extends string> {
  tabs: readonly Tab<Name>[];
  activeIndex: number;
  onSelect: (name: Name) => void;
}

export function FloatingTabBar<Name extends string>({
  tabs,
  activeIndex,
  onSelect,
}: FloatingTabBarProps<Name>) {
  const insets = useScreenInsets();
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <BottomFade height={insets.tabBar} />
      <Capsule role="tablist" gap="xs" style={styles.capsule}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            {...tab}
            isActive={index === activeIndex}
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </Capsule>
    </View>
  );
}

function TabButton({
  name,
  icon,
  badge,
  isActive,
  onPress,
}: Tab<string> & { isActive: boolean; onPress: () => void }) {
  const colors = useColors();
  const progress = useDerivedValue<number>(() => withTiming(isActive ? 1 : 0, PILL_TIMING));
  const widthStyle = useAnimatedStyle(() => ({ flexGrow: 1 + ACTIVE_EXTRA_FLEX * progress.get() }));
  const pillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const primaryFill = { backgroundColor: colors.fill.primary };
  return (
    <Animated.View style={[styles.slot, widthStyle]}>
      <Touchable
        role="tab"
        aria-label={badge ? `${name}, ${badge.description}` : name}
        aria-selected={isActive}
        onPress={onPress}
        style={styles.tab}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.pill, primaryFill, pillStyle]} />
        <View>
          <Icon name={icon} size={size.iconLarge} color={isActive ? 'onFill' : 'secondary'} />
          {badge && !isActive && (
            <View style={styles.badgeAnchor}>
              <View style={[styles.badge, primaryFill]}>
                <Text
                  variant="label"
                  color="onFill"
                  align="center"
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {badge.count}
                </Text>
              </View>
            </View>
          )}
        </View>
        {isActive && (
          <Text
            variant="smallStrong"
            color="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {name}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    paddingHorizontal: SIDE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: { width: '100%', maxWidth: 400, paddingHorizontal: 9 },
  slot: { flexBasis: 0 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    height: PILL_HEIGHT,
  },
  pill: { borderRadius: radius.pill },
  badgeAnchor: {
    position: 'absolute',
    top: -spacing.sm,
    left: spacing.lg,
    width: size.touchTarget,
    alignItems: 'flex-start',
  },
  badge: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
