import { Badge, Row, useLayout } from '@/design-system';
import { FREE_TEXT_LIMIT } from '@/domain/entitlement/limits';
import { useLimits } from '@/stores/StoresContext';

export function FreePlanCounters() {
  const { isNarrow } = useLayout();
  const { isPaid, textCount, remainingRecitationCount } = useLimits();
  if (isPaid) return null;
  return (
    <Row gap="sm" wraps>
      <Badge label={`Texts ${textCount}/${FREE_TEXT_LIMIT}`} isLarge />
      <Badge
        label={`Free recitations left: ${remainingRecitationCount}`}
        icon={isNarrow ? undefined : 'mic'}
        isLarge
      />
    </Row>
  );
}
