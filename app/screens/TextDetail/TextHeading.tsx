import { formatClockTime } from '@/components/formatClockTime';
import { formatCount } from '@/components/formatCount';
import { formatDay } from '@/components/formatDay';
import { Icon, Row, size, Stack, Text } from '@/design-system';
import type { TalkAt, TextRecord } from '@/domain/records/text';
import { formatCountdown, getCountdown } from '@/domain/scheduling/countdown';
import { toInstant } from '@/domain/scheduling/localDate';
import { estimateSpeakingSeconds } from '@/domain/text/estimateSpeakingSeconds';
import { formatDuration } from '@/domain/text/formatDuration';

/** A longer title is set smaller, so that it does not push the actions off the screen. */
const MAX_LARGE_TITLE_LENGTH = 48;

export function TextHeading({ text, now }: { text: TextRecord; now: Date }) {
  const { title, talkAt, wordCount, slotSeconds } = text;
  const speakingSeconds = estimateSpeakingSeconds(wordCount);
  const overtimeSeconds = slotSeconds === null ? 0 : speakingSeconds - slotSeconds;
  const slotSuffix = slotSeconds === null ? '' : ` of your ${formatDuration(slotSeconds)} slot`;
  return (
    <Stack gap="xs">
      <Text variant="overline" color={talkAt ? 'accent' : 'secondary'}>
        {describeTalkDate(talkAt, now)}
      </Text>
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'title'}
        align="left"
      >
        {title}
      </Text>
      <Text variant="small" color="secondary">
        {`${formatCount(wordCount, 'word')} · about ${formatDuration(speakingSeconds)}${slotSuffix}`}
      </Text>
      {overtimeSeconds > 0 && (
        <Row gap="xs">
          <Icon name="warning" size={size.iconSmall} color="warning" />
          <Text variant="smallStrong" color="warning">
            {`About ${formatDuration(overtimeSeconds)} too long for your slot`}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

function describeTalkDate(talkAt: TalkAt | null, now: Date): string {
  const parts = [formatCountdown(getCountdown(talkAt, now))];
  if (talkAt) parts.push(formatDay(talkAt.date, now));
  if (talkAt?.time) parts.push(formatClockTime(toInstant(talkAt.date, talkAt.time)));
  return parts.join(' · ');
}
