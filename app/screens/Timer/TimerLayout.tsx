import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Row, ScreenScaffold, size, spacing, Stack, useLayout } from '@/design-system';

interface TimerLayoutProps {
  header: ReactNode;
  dial: ReactNode;
  summary: ReactNode;
  /** Shown on a tablet only. */
  schedule: ReactNode;
  controls: ReactNode;
}

/** Gives the dial all the space that the rest leaves: beside it in landscape, above it otherwise. */
export function TimerLayout({ header, dial, summary, schedule, controls }: TimerLayoutProps) {
  const { isTablet, sidePaneWidth } = useLayout();
  const { width, height } = useWindowDimensions();

  if (width > height) {
    return (
      <ScreenScaffold header={header} isScrollable={false}>
        <Row flex={1} gap="lg" align="stretch">
          {dial}
          <Stack gap="md" justify="center" style={{ width: sidePaneWidth }}>
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.sideScroll}
              contentContainerStyle={styles.sideContent}
            >
              {isTablet && schedule}
              {summary}
            </ScrollView>
            {controls}
          </Stack>
        </Row>
      </ScreenScaffold>
    );
  }

  if (isTablet) {
    return (
      <ScreenScaffold header={header}>
        {dial}
        <Row gap="lg" align="stretch" justify="center" style={styles.columns}>
          {schedule && <Stack flex={1}>{schedule}</Stack>}
          <Stack flex={1} gap="md" justify="space-between" style={styles.controlColumn}>
            {summary}
            {controls}
          </Stack>
        </Row>
      </ScreenScaffold>
    );
  }

  return (
    <ScreenScaffold header={header} footer={controls}>
      {dial}
      <Stack gap="sm">{summary}</Stack>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  sideScroll: { flexGrow: 0 },
  sideContent: { gap: spacing.md },
  controlColumn: { maxWidth: size.column },
  columns: { marginTop: spacing.lg },
});
