import { CommonActions, StackActions } from '@react-navigation/native';

import { type LimitedAction, type RootStackParamList, useRootNavigation } from '@/routes';
import { useLimits, useStores } from '@/stores/StoresContext';

import { runWithSaveErrorToast } from './runWithSaveErrorToast';

/**
 * Returns the one way to add a text or open Recite. At a free limit it opens Plans instead. With
 * `replace`, the new screen takes the place of the current one.
 */
export function useStartLimitedAction() {
  const navigation = useRootNavigation();
  const { library } = useStores();
  const { remainingTextCount, remainingRecitationCount } = useLimits();

  return (action: LimitedAction, method: 'navigate' | 'replace' = 'navigate') => {
    const openScreen = <Name extends keyof RootStackParamList>(
      name: Name,
      params?: RootStackParamList[Name],
    ) =>
      navigation.dispatch(
        method === 'replace'
          ? StackActions.replace(name, params)
          : CommonActions.navigate(name, params),
      );

    const openRecite = (params: RootStackParamList['Recite']) => {
      if (remainingRecitationCount > 0) openScreen('Recite', params);
      else openScreen('Plans', { limit: 'recitations', blockedAction: { type: 'recite', params } });
    };

    const { entries, addSampleText } = library.getState();
    const reusesSample =
      action.type === 'addSample' && [...entries.values()].some(({ text }) => text.isSample);

    if (action.type === 'recite') {
      openRecite(action.params);
    } else if (remainingTextCount === 0 && !reusesSample) {
      openScreen('Plans', { limit: 'texts', blockedAction: action });
    } else if (action.type === 'addText') {
      openScreen('TextEditor');
    } else {
      runWithSaveErrorToast(async () => openRecite({ textId: (await addSampleText()).id }));
    }
  };
}
