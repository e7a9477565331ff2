import { useState } from 'react';

import { BackupError } from '@/domain/backup/BackupError';
import { readBackupFile } from '@/domain/backup/readBackupFile';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore } from '@/stores/StoresContext';
import type { ImportReport } from '@/stores/library/backupActions';

export type ImportOutcome =
  | { status: 'imported'; report: ImportReport }
  | { status: 'refused'; message: string }
  | { status: 'writeFailed' };

export function useBackupImport() {
  const { backupFiles } = useServices();
  const importBackup = useLibraryStore((state) => state.importBackup);
  const [isImporting, setIsImporting] = useState(false);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  const importPickedFile = async (): Promise<ImportOutcome | null> => {
    try {
      const file = await backupFiles.pickFile().catch((error: unknown) => {
        throw new BackupError('unreadable', String(error));
      });
      return file && { status: 'imported', report: await importBackup(await readBackupFile(file)) };
    } catch (error) {
      return error instanceof BackupError
        ? { status: 'refused', message: error.userMessage }
        : { status: 'writeFailed' };
    }
  };

  const startImport = async () => {
    setOutcome(null);
    setIsImporting(true);
    setOutcome(await importPickedFile());
    setIsImporting(false);
  };

  return {
    isImporting,
    outcome,
    startImport: () => void startImport(),
    clearOutcome: () => setOutcome(null),
  };
}
