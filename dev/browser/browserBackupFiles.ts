import type { BackupFiles } from '@/services/BackupFiles';

/** Stands in for the share sheet with a download, and for the document picker with a file input. */
export const browserBackupFiles: BackupFiles = {
  shareFile: ({ name, content }) => {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.click();
    return Promise.resolve();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
