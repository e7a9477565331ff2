import { ConfirmDialog } from '@/design-system';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';

import { useRunState } from './RunContext';
import { hasUnsavedWords } from './runState';

export function LeaveDialog() {
  const hasWords = useRunState(hasUnsavedWords);
  const confirmation = useLeaveConfirmation(hasWords);
  // A stopped run can finish scoring behind the dialog.
  if (confirmation.isOpen && !hasWords) confirmation.onCancel();

  return (
    <ConfirmDialog
      {...confirmation}
      title="Leave without a score?"
      message="What you've said so far will be discarded, and this one won't count."
      confirmLabel="Discard and leave"
      cancelLabel="Stay"
    />
  );
}
