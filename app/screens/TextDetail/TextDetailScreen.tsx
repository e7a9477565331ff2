import { SectionList } from '@/components/SectionList';
import { Button, CompactHeader, IconButton, Stack } from '@/design-system';
import { computeReadiness } from '@/domain/scheduling/computeReadiness';
import { isTalkDone } from '@/domain/scheduling/countdown';
import { toLocalDate } from '@/domain/scheduling/localDate';
import { useLibraryEntry } from '@/hooks/useLibraryEntry';
import { useScheduleTime } from '@/hooks/useScheduleTime';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';
import { type RootScreenProps, useRootNavigation } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

import { DeleteTextDialog } from './DeleteTextDialog';
import { DetailLayout } from './DetailLayout';
import { DetailTabs } from './DetailTabs';
import { HistorySheet } from './HistorySheet';
import { PlanTab } from './PlanTab';
import { ProgressCard } from './ProgressCard';
import { ReadinessSheet } from './ReadinessSheet';
import { SectionSheet } from './SectionSheet';
import { TalkDoneNotice } from './TalkDoneNotice';
import { TextHeading } from './TextHeading';
import { ToolTiles } from './ToolTiles';
import { WeakLinesButton } from './WeakLinesButton';
import { useDetailView } from './useDetailView';

/** A reminder tap can change `textId` on the open screen, and the key then resets its state. */
export function TextDetailScreen({ route }: RootScreenProps<'TextDetail'>) {
  return <TextDetail key={route.params.textId} textId={route.params.textId} />;
}

function TextDetail({ textId }: { textId: string }) {
  const navigation = useRootNavigation();
  const startLimitedAction = useStartLimitedAction();
  const entry = useLibraryEntry(textId);
  const now = useScheduleTime([entry]);
  const {
    tabs,
    activeTab,
    selectTab,
    overlay,
    openOverlay,
    closeOverlay,
    sectionIndex,
    openSection,
  } = useDetailView();
  const { text, mastery } = entry;
  const readiness = computeReadiness({ ...entry, today: toLocalDate(now) });

  const openRecite = () => startLimitedAction({ type: 'recite', params: { textId } });
  const openEditor = () => navigation.navigate('TextEditor', { textId });
  const openRun = (recitationId: string) => {
    closeOverlay();
    navigation.navigate('Result', { textId, recitationId, isNewRun: false });
  };

  return (
    <>
      <DetailLayout
        entry={entry}
        showsFullText={activeTab === 'fullText'}
        header={
          <CompactHeader onBack={() => navigation.goBack()}>
            <IconButton icon="edit" label="Edit" onPress={openEditor} />
            <IconButton icon="delete" label="Delete text" onPress={() => openOverlay('delete')} />
          </CompactHeader>
        }
        primaryAction={<Button label="Recite" icon="mic" onPress={openRecite} />}
      >
        <Stack gap="lg">
          <TextHeading text={text} now={now} />
          {isTalkDone(text.talkAt, now) && <TalkDoneNotice textId={textId} />}
          <Stack gap="sm">
            <ProgressCard
              entry={entry}
              readinessPct={readiness?.readinessPct ?? null}
              now={now}
              onOpenReadiness={() => openOverlay('readiness')}
              onOpenHistory={() => openOverlay('history')}
              onOpenRun={openRun}
            />
            <ToolTiles textId={textId} />
            <WeakLinesButton entry={entry} />
          </Stack>
          <DetailTabs tabs={tabs} activeTab={activeTab} onSelect={selectTab} />
          {activeTab === 'sections' && (
            <SectionList
              parsedText={getParsedText(text)}
              mastery={mastery}
              onPressSection={openSection}
            />
          )}
          {activeTab === 'plan' && <PlanTab entry={entry} now={now} />}
        </Stack>
      </DetailLayout>
      <ReadinessSheet
        isOpen={overlay === 'readiness'}
        readiness={readiness}
        hasSlot={text.slotSeconds !== null}
        onClose={closeOverlay}
      />
      <HistorySheet
        isOpen={overlay === 'history'}
        entry={entry}
        now={now}
        onOpenRun={openRun}
        onClose={closeOverlay}
      />
      <SectionSheet
        isOpen={overlay === 'section'}
        text={text}
        sectionIndex={sectionIndex}
        onClose={closeOverlay}
      />
      <DeleteTextDialog isOpen={overlay === 'delete'} text={text} onClose={closeOverlay} />
    </>
  );
}
