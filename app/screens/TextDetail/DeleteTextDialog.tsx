import { CommonActions } from '@react-navigation/native';

import { ConfirmDialog, showErrorToast } from '@/design-system';
import type { TextRecord } from '@/domain/records/text';
import { type RootStackParamList, useRootNavigation } from '@/routes';
import { useLibraryStore } from '@/stores/StoresContext';

interface DeleteTextDialogProps {
  isOpen: boolean;
  text: TextRecord;
  onClose: () => void;
}

function getTextId(params: RootStackParamList[keyof RootStackParamList]): string | null {
  if (!params) return null;
  if ('textId' in params) return params.textId;
  return 'limit' in params && params.blockedAction?.type === 'recite'
    ? params.blockedAction.params.textId
    : null;
}

export function DeleteTextDialog({ isOpen, text, onClose }: DeleteTextDialogProps) {
  const navigation = useRootNavigation();
  const deleteText = useLibraryStore((state) => state.deleteText);

  // After a reminder tap, any screen can lie below. One of another text may hold unsaved work.
  const closeTextScreens = () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ params }) => getTextId(params) !== text.id);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  const confirmDeletion = () => {
    onClose();
    deleteText(text.id).then(closeTextScreens, () =>
      showErrorToast("Couldn't delete this text. Please try again."),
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
