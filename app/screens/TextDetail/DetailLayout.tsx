import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  FadingScrollView,
  Row,
  ScreenScaffold,
  spacing,
  Stack,
  useLayout,
} from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';

import { FullText } from './FullText';
import { useSummaryPane } from './useSummaryPane';

interface DetailLayoutProps {
  entry: LibraryEntry;
  /** Whether a single pane continues with the full text. Two panes always show it. */
  showsFullText: boolean;
  header: ReactElement;
  primaryAction: ReactElement;
  children: ReactElement;
}

/** On a phone, `children` scroll above the full text. In a wide window they are beside it. */
export function DetailLayout({
  entry,
  showsFullText,
  header,
  primaryAction,
  children,
}: DetailLayoutProps) {
  const { isTwoPane, isTablet, isShort } = useLayout();
  const summaryPane = useSummaryPane();

  if (!isTwoPane) {
    return (
      <ScreenScaffold isScrollable={false} header={header} footer={primaryAction}>
        <FullText
          entry={entry}
          header={<Stack style={showsFullText && styles.aboveText}>{children}</Stack>}
          isCollapsed={!showsFullText}
        />
      </ScreenScaffold>
    );
  }

  // A short window moves the action under the text, to leave the first pane its full height.
  return (
    <ScreenScaffold isScrollable={false} header={header}>
      <Row flex={1} align="stretch" gap={isTablet ? 'xl' : 'lg'}>
        <Stack gap="sm" style={{ width: summaryPane.width }}>
          <Stack flex={1}>
            <FadingScrollView>{children}</FadingScrollView>
          </Stack>
          {!isShort && primaryAction}
        </Stack>
        <Stack flex={1} gap="sm">
          <Card flex={1} style={isTablet ? styles.tabletTextCard : styles.textCard}>
            <FullText entry={entry} />
          </Card>
          {isShort && primaryAction}
        </Stack>
      </Row>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  aboveText: { paddingBottom: spacing.lg },
  textCard: { paddingVertical: spacing.md },
  tabletTextCard: { paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
});
