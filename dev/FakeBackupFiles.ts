import type { BackupFiles, SharedFile } from '@/services/BackupFiles';

/** Records the shared files, and picks a file with the given content. */
export class FakeBackupFiles implements BackupFiles {
  readonly sharedFiles: SharedFile[] = [];
  /** The content of the next picked file. Null cancels the picker. Sharing a file sets it. */
  pickedContent: string | null = null;
  /** Overrides the size of `pickedContent`. */
  pickedSizeBytes: number | null = null;
  /** When set, sharing and reading reject with it. */
  error: Error | null = null;

  shareFile = (file: SharedFile) => {
    if (this.error) return Promise.reject(this.error);
    this.sharedFiles.push(file);
    this.pickedContent = file.content;
    return Promise.resolve();
  };

  pickFile = () => {
    const content = this.pickedContent;
    if (content === null) return Promise.resolve(null);
    return Promise.resolve({
      sizeBytes: this.pickedSizeBytes ?? new TextEncoder().encode(content).length,
      readText: () => (this.error ? Promise.reject(this.error) : Promise.resolve(content)),
    });
  };
}
