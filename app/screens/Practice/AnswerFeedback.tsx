import { formatNumber } from '@/components/formatCount';
import {
  Icon,
  type IconName,
  Row,
  size,
  Stack,
  Text,
  type TextColor,
  useAnnouncement,
  useLayout,
} from '@/design-system';
import { countOutcomes, type Round } from '@/domain/practice/round';

interface Feedback {
  icon: IconName;
  color: TextColor;
  message: string;
}

function getLastAnswerFeedback({ outcomes, options }: Round): Feedback | null {
  const wordIndex = [...outcomes.keys()].at(-1);
  if (wordIndex === undefined) return null;
  const word = options.parsedText.words[wordIndex]?.text ?? '';
  switch (outcomes.get(wordIndex)) {
    case 'missed':
      return { icon: 'close', color: 'accent', message: `It was “${word}”` };
    case 'revealed':
      return { icon: 'eye', color: 'accent', message: `Revealed “${word}”` };
    default:
      return { icon: 'checkmarkCircle', color: 'success', message: `Right: “${word}”` };
  }
}

/** The result of the last answer, or `prompt` before the first, beside the round's progress. */
export function AnswerFeedback({ round, prompt }: { round: Round; prompt: string }) {
  const { hasLargeText } = useLayout();
  const feedback = getLastAnswerFeedback(round);
  const { missed, revealed } = countOutcomes(round);
  const missCount = missed + revealed;
  const progress = `${formatNumber(round.outcomes.size)} of ${formatNumber(round.hiddenIndexes.size)}`;
  useAnnouncement(feedback && `${feedback.message}. ${progress}`);

  const Container = hasLargeText ? Stack : Row;
  return (
    <Container gap={hasLargeText ? undefined : 'sm'}>
      <Row flex={hasLargeText ? undefined : 1} gap="xs">
        {feedback && <Icon name={feedback.icon} size={size.iconSmall} color={feedback.color} />}
        <Text variant="label" color={feedback?.color ?? 'secondary'} numberOfLines={1}>
          {feedback?.message ?? prompt}
        </Text>
      </Row>
      <Text variant="label" isTabular>
        {missCount > 0 ? `${progress} · ${formatNumber(missCount)} missed` : progress}
      </Text>
    </Container>
  );
}
