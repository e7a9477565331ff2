import { PassageOptions } from '@/components/PassageOptions';
import { SectionList } from '@/components/SectionList';
import { toggleSection } from '@/components/sectionSelection';
import { CompactHeader, ScreenScaffold, useLayout } from '@/design-system';
import type { ParsedText } from '@/domain/text/types';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useLibraryEntry } from '@/hooks/useLibraryEntry';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { RootScreenProps } from '@/routes';

import { PlaybackControls } from './PlaybackControls';
import { ReadBackNotice } from './ReadBackNotice';
import { ReadBackPassage } from './ReadBackPassage';
import { RepeatPrompt } from './RepeatPrompt';
import { useReadBack } from './useReadBack';

export function ReadBackScreen({ route, navigation }: RootScreenProps<'ReadBack'>) {
  const { text, mastery } = useLibraryEntry(route.params.textId);
  const { parsedText, sectionRange, sentenceCount, voiceStatus, playback, selectSections, retry } =
    useReadBack(text, route.params.sectionRange ?? null);
  const pressSection = useStableCallback((sectionIndex: number) =>
    selectSections(toggleSection(sectionRange, sectionIndex)),
  );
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
          <PassageOptions
            parsedText={parsedText}
            mastery={mastery}
            sectionRange={sectionRange}
            onChange={selectSections}
          />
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
      panelAccessory={
        parsedText.sections.length > 1 && (
          <SectionList
            parsedText={parsedText}
            mastery={mastery}
            selectedRange={sectionRange}
            onPressSection={pressSection}
          />
        )
      }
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
