import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useRootNavigation } from '@/routes';
import { useStores } from '@/stores/StoresContext';

/** Both actions replace Welcome with the Library, and open their screen on top of it. */
export function useWelcomeActions() {
  const navigation = useRootNavigation();
  const { library, settings } = useStores();

  const openSample = () =>
    runWithSaveErrorToast(async () => {
      const { id: textId } = await library.getState().addSampleText();
      await settings.getState().updateSettings({ hasSeenWelcome: true });
      navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Recite', params: { textId } }] });
    });

  const openTextEditor = () =>
    runWithSaveErrorToast(async () => {
      await settings.getState().updateSettings({ hasSeenWelcome: true });
      navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'TextEditor' }] });
    });

  return { openSample, openTextEditor };
}
