import type { RunSetup } from '@/domain/recite/RunSetup';

import { useReplaceRehearsal } from '../useReplaceRehearsal';

/** Returns the action that replaces Recite with Practice on the same sections. */
export function usePracticeInstead({ textId, sectionRange }: RunSetup) {
  const replaceRehearsal = useReplaceRehearsal();
  return {
    label: 'Practice instead',
    onPress: () =>
      replaceRehearsal('Practice', { textId, sectionRange: sectionRange ?? undefined }),
  };
}
