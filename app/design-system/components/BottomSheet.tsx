import { type ReactNode, useEffect, useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FadingScrollView } from './FadingScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Surface } from './Surface';
import { Text } from './Text';
import { useLayout } from '../hooks/useLayout';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { durationMs, easeOut } from '../tokens/motion';
import { radius, size, spacing } from '../tokens/scale';

const ENTER_OFFSET = 64;
const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: durationMs.sheet, easing: easeOut };

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Makes the sheet as tall as the window, for children that bring their own list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A sheet at the bottom of a phone, or centred in a wide window. Children mount when it opens. */
export function BottomSheet({ isOpen, ...props }: SheetPanelProps & { isOpen: boolean }) {
  const { isTwoPane } = useLayout();
  return (
    <Overlay isOpen={isOpen} onClose={props.onClose} position={isTwoPane ? 'center' : 'bottom'}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, footer, isFullHeight, children }: SheetPanelProps) {
  const { isTwoPane } = useLayout();
  const insets = useScreenInsets();
  const { slideStyle, dragHandlers } = useSheetSlide(onClose);
  // The content and the footer each end with padding of their own.
  const shapeStyle = isTwoPane
    ? styles.floating
    : [styles.docked, { paddingBottom: insets.bottom - spacing.sm }];
  return (
    <Animated.View
      style={[
        styles.frame,
        isTwoPane && styles.floatingFrame,
        isFullHeight && styles.fill,
        slideStyle,
      ]}
    >
      <Surface surface="sheet" style={[styles.panel, shapeStyle]}>
        <Row justify="space-between" gap="md" style={styles.header} {...dragHandlers}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {isFullHeight ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <FadingScrollView contentContainerStyle={styles.content}>{children}</FadingScrollView>
        )}
        {footer !== undefined && <Stack style={[styles.content, styles.footer]}>{footer}</Stack>}
      </Surface>
    </Animated.View>
  );
}

/** Slides the sheet in on mount, and closes it when its header is dragged down. */
function useSheetSlide(onClose: () => void) {
  const offsetY = useSharedValue(ENTER_OFFSET);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offsetY.set(Math.max(0, dy)),
        onPanResponderEnd: (_event, { dy }) => {
          if (dy > DISMISS_DRAG_DISTANCE) onClose();
          else offsetY.set(withTiming(0, SLIDE_TIMING));
        },
      }),
    [offsetY, onClose],
  );

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { slideStyle, dragHandlers: panResponder.panHandlers };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flexShrink: 1, width: '100%' },
  floatingFrame: { maxWidth: size.column },
  panel: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  docked: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  floating: { paddingBottom: spacing.sm, borderRadius: radius.sheet },
  header: { padding: spacing.lg, paddingBottom: spacing.sm, paddingLeft: spacing.xl },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { paddingBottom: spacing.lg },
});
