import { useRef, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet, Button, SwitchRow, Text, useAnnouncement } from '@/design-system';
import { BackupError } from '@/domain/backup/BackupError';
import type { ShareAnchor } from '@/services/BackupFiles';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore } from '@/stores/StoresContext';

const EXPORT_ERROR_MESSAGE =
  "Couldn't create the backup. Free up some space on this device and try again.";

export function ExportSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { backupFiles } = useServices();
  const exportBackup = useLibraryStore((state) => state.exportBackup);
  const buttonRef = useRef<View>(null);
  const [includeHeardWords, setIncludeHeardWords] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);

  const closeSheet = () => {
    setErrorMessage(null);
    onClose();
  };

  // The sheet stays open under the share sheet: iOS cannot present one while another is closing.
  const shareBackup = async () => {
    let anchor: ShareAnchor | undefined;
    buttonRef.current?.measureInWindow((x, y, width, height) => {
      anchor = { x, y, width, height };
    });
    setIsSharing(true);
    try {
      const file = await exportBackup({ includeHeardWords });
      await backupFiles.shareFile(file, anchor);
      closeSheet();
    } catch (error) {
      setErrorMessage(error instanceof BackupError ? error.userMessage : EXPORT_ERROR_MESSAGE);
    }
    setIsSharing(false);
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      title="Export backup"
      onClose={closeSheet}
      footer={
        <View ref={buttonRef}>
          <Button
            label="Share backup"
            icon="upload"
            isLoading={isSharing}
            onPress={() => void shareBackup()}
          />
        </View>
      }
    >
      <Text color="secondary">
        One file with your texts, scores and review schedules. You choose where it goes.
      </Text>
      <SwitchRow
        title="Include heard words"
        subtitle="The full transcript of each recitation"
        value={includeHeardWords}
        onValueChange={setIncludeHeardWords}
      />
      {errorMessage !== null && (
        <Text role="alert" variant="small" color="danger">
          {errorMessage}
        </Text>
      )}
    </BottomSheet>
  );
}
