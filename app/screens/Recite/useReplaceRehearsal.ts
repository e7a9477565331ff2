import { CommonActions, StackActions } from '@react-navigation/native';

import { useStableCallback } from '@/hooks/useStableCallback';
import { type RootStackParamList, useRootNavigation } from '@/routes';

function isRehearsalRoute({ name }: { name: string }): boolean {
  return name === 'Practice' || name === 'Recite' || name === 'Result';
}

/**
 * Returns a function that replaces Recite and the Practice and Result screens directly beneath it,
 * so that repeating Practice, Recite and Result does not grow the stack.
 */
export function useReplaceRehearsal() {
  const navigation = useRootNavigation();
  return useStableCallback(
    <Name extends 'Practice' | 'Result'>(name: Name, params: RootStackParamList[Name]) => {
      // A second tap arrives after Recite has been replaced.
      if (!navigation.isFocused()) return;

      const state = navigation.getState();
      const keptCount = state.routes.findLastIndex((route) => !isRehearsalRoute(route)) + 1;
      const routes = [...state.routes.slice(0, keptCount), ...state.routes.slice(-1)];
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: keptCount }));
      navigation.dispatch(StackActions.replace(name, params));
    },
  );
}
