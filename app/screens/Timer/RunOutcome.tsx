import { formatCount } from '@/components/formatCount';
import { Button, NoticeCard } from '@/design-system';
import { formatDuration } from '@/domain/text/formatDuration';

import { MIN_RUN_SECONDS } from './timerRules';
import type { TimerRun } from './useTimerRun';

const MAX_PLAUSIBLE_WORDS_PER_MINUTE = 400;

function describePace(wordsPerMinute: number): string {
  return wordsPerMinute > MAX_PLAUSIBLE_WORDS_PER_MINUTE
    ? "That's too quick for the whole text. Time a full run to see your pace."
    : `That's about ${formatCount(wordsPerMinute, 'word')} a minute.`;
}

/** Sums up a finished run. */
export function RunOutcome({ run, wordCount }: { run: TimerRun; wordCount: number }) {
  const { elapsedSeconds, slotSeconds } = run;
  if (elapsedSeconds < MIN_RUN_SECONDS) {
    return (
      <NoticeCard
        icon="info"
        color="blue"
        title="Too short to count"
        message="Tap Finish after your last line, and the run counts towards readiness."
      />
    );
  }
  if (run.hasSaveFailed) {
    return (
      <NoticeCard
        icon="error"
        color="red"
        title="Couldn't save this run"
        message="Free up some space on this device and try again."
      >
        <Button label="Try again" variant="secondary" isCompact onPress={run.retrySave} />
      </NoticeCard>
    );
  }

  const wordsPerSecond = wordCount / elapsedSeconds;
  const paceMessage = describePace(Math.round(wordsPerSecond * 60));
  if (slotSeconds === null) {
    const title = `You took ${formatDuration(elapsedSeconds)}`;
    return <NoticeCard icon="flag" color="green" title={title} message={paceMessage} />;
  }

  const spareSeconds = slotSeconds - elapsedSeconds;
  if (spareSeconds < 0) {
    const excessWords = formatCount(Math.ceil(-spareSeconds * wordsPerSecond), 'word');
    return (
      <NoticeCard
        icon="timer"
        color="red"
        title={`${formatDuration(-spareSeconds)} over your slot`}
        message={`At this pace, cutting about ${excessWords} would make it fit.`}
      />
    );
  }
  const title = spareSeconds === 0 ? 'Right on time' : `${formatDuration(spareSeconds)} to spare`;
  return <NoticeCard icon="checkmarkCircle" color="green" title={title} message={paceMessage} />;
}
