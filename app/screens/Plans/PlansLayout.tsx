import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

import {
  radius,
  Row,
  ScreenScaffold,
  spacing,
  Surface,
  useLayout,
  useScreenInsets,
} from '@/design-system';

interface PlansLayoutProps {
  /** Pinned above `hero`, so that Close is always visible. */
  toolbar: ReactNode;
  hero: ReactNode;
  /** Gives the spare height of a one-pane window to `hero` instead of `children`. */
  stretchesHero: boolean;
  /** Keeps the end of `children` in view when a notice makes them taller than the window. */
  scrollsToEnd: boolean;
  children: ReactNode;
}

/** An orange header above the children, or an orange pane beside them in a two-pane window. */
export function PlansLayout({
  toolbar,
  hero,
  stretchesHero,
  scrollsToEnd,
  children,
}: PlansLayoutProps) {
  const { isTwoPane, isTablet, gutter } = useLayout();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const handleContentSizeChange = () => {
    if (scrollsToEnd) scrollRef.current?.scrollToEnd();
  };

  if (isTwoPane) {
    return (
      <ScreenScaffold isScrollable={false}>
        <Row flex={1} gap={isTablet ? 'xxl' : 'lg'} align="stretch">
          <Surface surface="primary" flex={1} style={styles.heroPane}>
            <View style={{ paddingHorizontal: gutter, paddingTop: gutter / 2 }}>{toolbar}</View>
            <ScrollView contentContainerStyle={[styles.heroPaneContent, { padding: gutter }]}>
              {hero}
            </ScrollView>
          </Surface>
          <ScrollView
            ref={scrollRef}
            style={styles.fill}
            contentContainerStyle={styles.grow}
            onContentSizeChange={handleContentSizeChange}
          >
            {children}
          </ScrollView>
        </Row>
      </ScreenScaffold>
    );
  }

  const gutters = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <Surface surface="page" flex={1}>
      {isFocused && <SystemBars style={{ statusBar: 'dark' }} />}
      <Surface surface="primary" style={[gutters, { paddingTop: insets.top }]}>
        {toolbar}
      </Surface>
      {/* Overscroll would open a gap between the toolbar and the hero. */}
      <ScrollView
        ref={scrollRef}
        bounces={false}
        contentContainerStyle={styles.grow}
        onContentSizeChange={handleContentSizeChange}
      >
        <Surface surface="primary" style={[styles.hero, gutters, stretchesHero && styles.grow]}>
          {hero}
        </Surface>
        <View
          style={[
            styles.body,
            gutters,
            { paddingBottom: insets.bottom },
            !stretchesHero && styles.grow,
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  hero: {
    justifyContent: 'flex-end',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  body: { paddingTop: spacing.lg },
  heroPane: { borderRadius: radius.sheet },
  heroPaneContent: { flexGrow: 1, justifyContent: 'center' },
});
