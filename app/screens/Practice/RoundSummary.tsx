import { formatNumber } from '@/components/formatCount';
import { Button } from '@/design-system';
import { countOutcomes, type Round } from '@/domain/practice/round';

import { StatusRow } from './StatusRow';

function describeOutcomes(round: Round): string {
  const { recalled, peeked, missed, revealed } = countOutcomes(round);
  const hiddenTotal = formatNumber(round.hiddenIndexes.size);
  const hasAnswers = round.outcomes.size > revealed;
  if (!hasAnswers) {
    return revealed === 0
      ? 'No words revealed'
      : `${formatNumber(revealed)} of ${hiddenTotal} revealed`;
  }

  const parts = [`${formatNumber(recalled + peeked)} of ${hiddenTotal} right`];
  if (peeked > 0) parts.push(`${formatNumber(peeked)}\u00A0after a peek`);
  if (missed + revealed > 0) parts.push(`${formatNumber(missed + revealed)}\u00A0missed`);
  return parts.join(', ');
}

export function RoundSummary({ round, onRecite }: { round: Round; onRecite: () => void }) {
  const { recalled } = countOutcomes(round);
  const isPerfect = recalled > 0 && recalled === round.hiddenIndexes.size;
  return (
    <StatusRow
      icon={isPerfect ? 'sparkle' : 'checkmark'}
      color={isPerfect ? 'yellow' : 'green'}
      title={isPerfect ? 'Perfect round' : `Round ${round.options.round} done`}
      message={describeOutcomes(round)}
    >
      <Button label="Recite" icon="mic" variant="secondary" isCompact onPress={onRecite} />
    </StatusRow>
  );
}
