import { formatCount } from '@/components/formatCount';
import { Button, NoticeCard } from '@/design-system';
import type { RecognizerErrorCause } from '@/services/Recognizer';

import { NoticeActions } from './NoticeActions';
import { useRunController, useRunState } from '../RunContext';

const CAUSE_PHRASES: Record<RecognizerErrorCause, string> = {
  interrupted: 'the interruption',
  permissionDenied: 'microphone access was turned off',
  languageUnavailable: 'this language became unavailable',
  failed: 'transcription stopped working',
};

export function InterruptedNotice() {
  const controller = useRunController();
  const heardWordCount = useRunState((state) => state.heardWordCount);
  const errorCause = useRunState((state) => state.errorCause) ?? 'interrupted';
  const heardWords = heardWordCount > 0 ? formatCount(heardWordCount, 'word') : 'nothing';
  const discard = { label: 'Discard', onPress: controller.discard };
  const score = { label: 'Score what was heard', onPress: controller.score };

  return (
    <NoticeCard
      icon="pause"
      title="Listening stopped"
      message={`We heard ${heardWords} before ${CAUSE_PHRASES[errorCause]}.`}
    >
      <Button label="Keep going" onPress={controller.resume} />
      <NoticeActions actions={heardWordCount > 0 ? [discard, score] : [discard]} />
    </NoticeCard>
  );
}
