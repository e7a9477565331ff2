import { StyleSheet, View } from 'react-native';

import { HeartLogo } from '@/components/HeartLogo';
import { Badge, radius, useColors, useLayout } from '@/design-system';

const LOGO_SHARE = 0.48;
const MIN_SIZE_FOR_LARGE_BADGES = 280;

export function WelcomeIllustration({ size }: { size: number }) {
  const haloColor = { backgroundColor: useColors().accentTint };
  const { hasLargeText } = useLayout();
  const hasLargeBadges = size >= MIN_SIZE_FOR_LARGE_BADGES;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={[styles.halo, styles.outerHalo, haloColor]} />
      <View style={[styles.halo, styles.innerHalo, haloColor]} />
      <HeartLogo size={size * LOGO_SHARE} />
      {!hasLargeText && (
        <>
          <Badge
            label="Wedding toasts"
            fill="lime"
            isLarge={hasLargeBadges}
            style={styles.toasts}
          />
          <Badge label="Pitches" fill="purple" isLarge={hasLargeBadges} style={styles.pitches} />
          <Badge label="Poems" fill="blue" isLarge={hasLargeBadges} style={styles.poems} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: radius.pill },
  outerHalo: { width: '100%', height: '100%', opacity: 0.4 },
  innerHalo: { width: '78%', height: '78%' },
  toasts: { position: 'absolute', top: '5%', left: 0 },
  pitches: { position: 'absolute', top: '62%', right: 0 },
  poems: { position: 'absolute', top: '79%', left: '6%' },
});
