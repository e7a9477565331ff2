import { useState } from 'react';

import { ScoreRing } from '@/components/ScoreRing';
import { BottomSheet, Button, ListRow, Stack } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';

import { describeRun } from './describeRun';

const PAGE_SIZE = 20;

interface RunListProps {
  entry: LibraryEntry;
  now: Date;
  onOpenRun: (recitationId: string) => void;
}

export function HistorySheet({
  isOpen,
  onClose,
  ...listProps
}: RunListProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <BottomSheet isOpen={isOpen} title="History" onClose={onClose}>
      <RunList {...listProps} />
    </BottomSheet>
  );
}

/** Every scored run, newest first, a page at a time. */
function RunList({ entry: { text, recitations }, now, onOpenRun }: RunListProps) {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const runs = recitations.slice(-rowCount).reverse();
  return (
    <>
      <Stack>
        {runs.map((run) => {
          const { startLabel, detailLabel, accessibleName } = describeRun(run, text, now);
          return (
            <ListRow
              key={run.id}
              title={startLabel}
              subtitle={detailLabel}
              aria-label={accessibleName}
              leading={
                <Stack aria-hidden>
                  <ScoreRing valuePct={run.scorePct} label="Score" size="small" />
                </Stack>
              }
              onPress={() => onOpenRun(run.id)}
            />
          );
        })}
      </Stack>
      {recitations.length > rowCount && (
        <Button
          label="Show earlier runs"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
