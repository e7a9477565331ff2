import { Button, NoticeCard } from '@/design-system';
import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useLibraryStore } from '@/stores/StoresContext';

export function TalkDoneNotice({ textId }: { textId: string }) {
  const updateText = useLibraryStore((state) => state.updateText);
  const clearTalkDate = () => runWithSaveErrorToast(() => updateText(textId, { talkAt: null }));
  return (
    <NoticeCard
      icon="flag"
      color="green"
      title="Hope it went well"
      message="Reviews and reminders have stopped. To keep these words by heart, carry on without a date."
    >
      <Button
        label="Keep it fresh"
        icon="repeat"
        variant="secondary"
        isCompact
        onPress={clearTalkDate}
      />
    </NoticeCard>
  );
}
