import { NoticeCard, useLayout } from '@/design-system';

import { useRunState } from '../RunContext';

/** Shown above Start: why the last run has no score, or how a first run goes. */
export function ReadyNotice({ isFirstTry }: { isFirstTry: boolean }) {
  const { isShort, isTwoPane, hasLargeText } = useLayout();
  const phase = useRunState((state) => state.phase);
  if (phase === 'silent') {
    return (
      <NoticeCard
        icon="micOff"
        color="blue"
        title="Nothing to score"
        message="Didn't hear anything — this one doesn't count."
      />
    );
  }
  if (phase === 'failed') {
    return (
      <NoticeCard
        icon="error"
        color="red"
        title="Couldn't listen"
        message="This one doesn't count. Close any app that's using the microphone, then start again."
      />
    );
  }
  const hasSpareHeight = isTwoPane || !(isShort || hasLargeText);
  if (isFirstTry && hasSpareHeight) {
    return (
      <NoticeCard
        icon="personVoice"
        color="purple"
        title="Say it out loud"
        message="Tap Start and read the poem, filling in the hidden words. Then stop to see your score."
      />
    );
  }
  return null;
}
