import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconTile, ListGroup, ListRow, useColors } from '@/design-system';

import { ExportSheet } from './ExportSheet';
import { ImportNotice } from './ImportNotice';
import { useBackupImport } from './useBackupImport';

export function BackupRows() {
  const colors = useColors();
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  const { isImporting, outcome, startImport, clearOutcome } = useBackupImport();
  return (
    <>
      {/* The outcome is inline because iOS cannot open a sheet while the file picker is closing. */}
      {outcome && <ImportNotice outcome={outcome} onDismiss={clearOutcome} />}
      <ListGroup>
        <ListRow
          title="Export backup"
          subtitle="Texts, history and schedules"
          leading={<IconTile icon="upload" color="green" />}
          onPress={() => setIsExportSheetOpen(true)}
        />
        <ListRow
          title="Import backup"
          subtitle="Merges with your library"
          leading={<IconTile icon="download" color="green" />}
          trailing={isImporting ? <ActivityIndicator color={colors.text.secondary} /> : undefined}
          disabled={isImporting}
          aria-busy={isImporting}
          onPress={startImport}
        />
        <ExportSheet isOpen={isExportSheetOpen} onClose={() => setIsExportSheetOpen(false)} />
      </ListGroup>
    </>
  );
}
