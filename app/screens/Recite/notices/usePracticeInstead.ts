import type { RunSetup } from '@/domain/recite/RunSetup';
import { useRootNavigation } from '@/routes';

/** Returns the action that replaces Recite with Practice on the same sections. */
export function usePracticeInstead({ textId, sectionRange }: RunSetup) {
  const navigation = useRootNavigation();
  return {
    label: 'Practice instead',
    onPress: () =>
      navigation.replace('Practice', { textId, sectionRange: sectionRange ?? undefined }),
  };
}
