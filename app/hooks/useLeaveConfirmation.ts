import { type NavigationAction, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useRootNavigation } from '@/routes';

/**
 * Intercepts every way of removing the screen (its button, Android back, iOS swipe) while
 * `hasUnsavedWork` is true. Spread the result into a `ConfirmDialog`.
 */
export function useLeaveConfirmation(hasUnsavedWork: boolean) {
  const navigation = useRootNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  // A covered screen cannot show its dialog. Only the deletion of its text removes one.
  const isFocused = useIsFocused();
  usePreventRemove(hasUnsavedWork && isFocused, ({ data }) => setPendingAction(data.action));

  return {
    isOpen: pendingAction !== null,
    onCancel: () => setPendingAction(null),
    onConfirm: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
