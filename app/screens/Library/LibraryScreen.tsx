import { IconButton, LargeHeader, ScreenScaffold, useLayout } from '@/design-system';
import { useLibrarySnapshot } from '@/hooks/useLibrarySnapshot';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';

import { EmptyLibrary } from './EmptyLibrary';
import { FreePlanCounters } from './FreePlanCounters';
import { LibraryList } from './LibraryList';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';

export function LibraryScreen() {
  const { entries, now } = useLibrarySnapshot();
  const startLimitedAction = useStartLimitedAction();
  const { isTwoPane, hasLargeText } = useLayout();
  const hasCountersInHeader = isTwoPane && !hasLargeText;

  if (entries.length === 0) {
    return (
      <ScreenScaffold hasTabBar header={<LargeHeader title="Library" />}>
        <UnreadableRecordsNotice />
        <EmptyLibrary />
      </ScreenScaffold>
    );
  }

  return (
    <ScreenScaffold
      hasTabBar
      isScrollable={false}
      header={
        <LargeHeader title="Library">
          {hasCountersInHeader && <FreePlanCounters />}
          <IconButton
            icon="add"
            label="Add a talk"
            variant="primary"
            onPress={() => startLimitedAction({ type: 'addText' })}
          />
        </LargeHeader>
      }
    >
      <LibraryList entries={entries} now={now} showsCounters={!hasCountersInHeader} />
    </ScreenScaffold>
  );
}
