import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { BottomFade } from './BottomFade';
import { ControlPanel } from './ControlPanel';
import { Stack } from './Stack';
import { useLayout } from '../hooks/useLayout';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useColors } from '../theme/ThemeContext';
import { spacing } from '../tokens/scale';

interface ScreenScaffoldProps {
  header?: ReactNode;
  /** Pinned at the bottom, above the system bar and the keyboard. */
  footer?: ReactNode;
  /** Set it to false when the children fill the screen or bring their own list. */
  isScrollable?: boolean;
  /** Lets the children extend under the floating tab bar. An own list pads by `insets.tabBar`. */
  hasTabBar?: boolean;
  /** Controls on a card: docked below the children, or beside them in a two-pane window. */
  panel?: ReactNode;
  /** Shown under `panel` in a two-pane window only. */
  panelAccessory?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. It owns the safe areas, the gutters and the keyboard. */
export function ScreenScaffold({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  panel,
  panelAccessory,
  children,
}: ScreenScaffoldProps) {
  const { background } = useColors();
  const { isTwoPane } = useLayout();
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const gutters = { paddingLeft: insets.left, paddingRight: insets.right };
  const reachesBottomEdge = !footer && !panel && !hasTabBar;
  const bottomInset = reachesBottomEdge ? insets.bottom : 0;
  // The keyboard covers the bottom inset, so that part of its height needs no avoiding.
  const coveredInset = insets.bottom - spacing.sm;

  return (
    <KeyboardAvoidingView
      enabled={!isScrollable}
      behavior="padding"
      keyboardVerticalOffset={-coveredInset}
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: background }]}
    >
      {header && <View style={[styles.header, gutters]}>{header}</View>}
      <View style={[styles.fill, isTwoPane && styles.panes]}>
        {isScrollable ? (
          <View style={styles.fill}>
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + spacing.lg}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              contentContainerStyle={[
                styles.scrollContent,
                gutters,
                { paddingBottom: hasTabBar ? insets.tabBar : Math.max(bottomInset, spacing.xl) },
              ]}
            >
              {children}
            </KeyboardAwareScrollView>
            {footer && <BottomFade />}
          </View>
        ) : (
          <View style={[styles.fill, gutters, { paddingBottom: bottomInset }]}>{children}</View>
        )}
        {panel && <ControlPanel accessory={panelAccessory}>{panel}</ControlPanel>}
      </View>
      {footer && (
        <KeyboardStickyView enabled={isScrollable} offset={{ opened: coveredInset }}>
          <Stack
            gap="md"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              gutters,
              { paddingBottom: insets.bottom, backgroundColor: background },
            ]}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  header: { paddingBottom: spacing.md },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  footer: { paddingTop: spacing.sm },
});
