import { PassageOptions } from '@/components/PassageOptions';
import { SectionPicker } from '@/components/SectionPicker';
import { CompactHeader, ScreenScaffold, useLayout } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { IndexRange, ParsedText } from '@/domain/text/types';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useRehearsalEntry } from '@/hooks/useRehearsalEntry';
import { type RootScreenProps, useRootNavigation } from '@/routes';

import { PlaybackControls } from './PlaybackControls';
import { ReadBackNotice } from './ReadBackNotice';
import { ReadBackPassage } from './ReadBackPassage';
import { RepeatPrompt } from './RepeatPrompt';
import { useReadBack } from './useReadBack';

export function ReadBackScreen({ route }: RootScreenProps<'ReadBack'>) {
  const { entry, params } = useRehearsalEntry(route.params);
  return (
    <ReadBackContent
      key={entry.text.revisionId}
      entry={entry}
      initialSectionRange={params.sectionRange ?? null}
    />
  );
}

interface ReadBackContentProps {
  entry: LibraryEntry;
  initialSectionRange: IndexRange | null;
}

function ReadBackContent({ entry: { text, mastery }, initialSectionRange }: ReadBackContentProps) {
  const navigation = useRootNavigation();
  const { parsedText, sectionRange, sentenceCount, voiceStatus, playback, selectSections, retry } =
    useReadBack(text, initialSectionRange);
  const selectionProps = { parsedText, mastery, sectionRange, onChange: selectSections };
  const { isNarrow, hasLargeText } = useLayout();
  useKeepAwakeWhileFocused();

  const hasVoice = voiceStatus === 'available';
  const isCheckingVoice = voiceStatus === 'checking';
  const hasProblem = playback.state.status === 'failed' || (!hasVoice && !isCheckingVoice);
  const position = `${playback.sentenceIndex + 1} of ${sentenceCount}`;
  const positionLabel =
    isNarrow || hasLargeText ? position : `${getUnitLabel(parsedText)} ${position}`;

  return (
    <ScreenScaffold
      isScrollable={false}
      header={
        <CompactHeader
          title="Read-back"
          subtitle={isCheckingVoice ? 'Loading…' : positionLabel}
          onBack={() => navigation.goBack()}
        >
          <PassageOptions {...selectionProps} />
        </CompactHeader>
      }
      panel={
        hasProblem && !playback.isPlaying ? (
          <ReadBackNotice
            cause={voiceStatus === 'unavailable' ? 'noVoice' : 'failed'}
            locale={text.locale}
            onRetry={retry}
          />
        ) : (
          <PlaybackControls playback={playback} hasVoice={hasVoice} />
        )
      }
      panelAccessory={<SectionPicker {...selectionProps} />}
    >
      <ReadBackPassage
        parsedText={parsedText}
        sectionRange={sectionRange}
        playback={playback}
        hasVoice={hasVoice}
      />
      {playback.state.status === 'gap' && <RepeatPrompt durationMs={playback.state.durationMs} />}
    </ScreenScaffold>
  );
}

function getUnitLabel({ paragraphs }: ParsedText): string {
  return paragraphs.some(({ kind }) => kind === 'verse') ? 'Line' : 'Sentence';
}
