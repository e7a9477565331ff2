import { formatCount } from '@/components/formatCount';
import { formatTalkAt } from '@/components/formatTalkAt';
import { InlineNote, Stack, Text } from '@/design-system';
import type { TextRecord } from '@/domain/records/text';
import { formatCountdown, getCountdown } from '@/domain/scheduling/countdown';
import { estimateSpeakingSeconds } from '@/domain/text/estimateSpeakingSeconds';
import { formatDuration } from '@/domain/text/formatDuration';

/** A longer title is set smaller, so that it does not push the actions off the screen. */
const MAX_LARGE_TITLE_LENGTH = 48;

export function TextHeading({ text, now }: { text: TextRecord; now: Date }) {
  const { title, talkAt, wordCount, slotSeconds } = text;
  const countdown = formatCountdown(getCountdown(talkAt, now));
  const speakingSeconds = estimateSpeakingSeconds(wordCount);
  const overtimeSeconds = slotSeconds === null ? 0 : speakingSeconds - slotSeconds;
  const slotSuffix = slotSeconds === null ? '' : ` of your ${formatDuration(slotSeconds)} slot`;
  return (
    <Stack gap="xs">
      <Text variant="overline" color={talkAt ? 'accent' : 'secondary'}>
        {talkAt ? `${countdown} · ${formatTalkAt(talkAt, now)}` : countdown}
      </Text>
      <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'title'}>
        {title}
      </Text>
      <Text variant="small" color="secondary">
        {`${formatCount(wordCount, 'word')} · about ${formatDuration(speakingSeconds)}${slotSuffix}`}
      </Text>
      {overtimeSeconds > 0 && (
        <InlineNote
          tone="warning"
          message={`About ${formatDuration(overtimeSeconds)} too long for your slot`}
        />
      )}
    </Stack>
  );
}
