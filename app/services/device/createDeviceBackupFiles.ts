import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from '../BackupFiles';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file here and never deletes it. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch {
    // A failed cleanup must not stop the launch. The system also clears the cache directory.
  }
}

export function createDeviceBackupFiles(): BackupFiles {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  // Deleted at launch, because a receiver may still be reading when the share sheet closes.
  deleteDirectory(exportDirectory);
  deleteDirectory(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));

  return {
    shareFile: async ({ name, content }, anchor) => {
      exportDirectory.create({ idempotent: true });
      const file = new File(exportDirectory, name);
      file.write(content);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', anchor });
    },

    pickFile: async () => {
      // Android providers often label JSON with another MIME type, so the picker has no filter.
      const { assets } = await getDocumentAsync({ type: '*/*' });
      const asset = assets?.[0];
      if (!asset) return null;
      // The provider may omit `asset.size`. The copy in the cache directory always has a size.
      const file = new File(asset.uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
