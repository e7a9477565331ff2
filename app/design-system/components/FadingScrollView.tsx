import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { BottomFade } from './BottomFade';
import { spacing } from '../tokens/scale';

const FADE_HEIGHT = spacing.lg;

/** As tall as its content. When that does not fit, it scrolls, and a fade shows there is more. */
export function FadingScrollView({ contentContainerStyle, ...props }: ScrollViewProps) {
  return (
    <View style={styles.frame}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        {...props}
        contentContainerStyle={[styles.content, contentContainerStyle]}
      />
      <BottomFade height={FADE_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  content: { paddingBottom: FADE_HEIGHT },
});
