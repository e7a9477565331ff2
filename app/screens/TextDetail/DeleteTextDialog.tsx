import { ConfirmDialog, showErrorToast } from '@/design-system';
import type { TextRecord } from '@/domain/records/text';
import { useRootNavigation } from '@/routes';
import { useLibraryStore } from '@/stores/StoresContext';

interface DeleteTextDialogProps {
  isOpen: boolean;
  text: TextRecord;
  onClose: () => void;
}

export function DeleteTextDialog({ isOpen, text, onClose }: DeleteTextDialogProps) {
  const navigation = useRootNavigation();
  const deleteText = useLibraryStore((state) => state.deleteText);

  // After a reminder tap, other screens of this text can lie below, so all of them are closed.
  const confirmDeletion = () => {
    onClose();
    deleteText(text.id).then(
      () => navigation.popTo('Tabs'),
      () => showErrorToast("Couldn't delete this text. Please try again."),
    );
  };

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Delete this text?"
      message={`“${text.title}” goes for good, with its scores, reviews and reminders.`}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
