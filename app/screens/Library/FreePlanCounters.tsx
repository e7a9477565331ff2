import { Badge, Row, Stack, Text } from '@/design-system';
import { FREE_TEXT_LIMIT } from '@/domain/entitlement/limits';
import { useLimits } from '@/stores/StoresContext';

export function FreePlanCounters() {
  const { isPaid, textCount, remainingRecitationCount } = useLimits();
  if (isPaid) return null;
  return (
    <Stack gap="sm">
      <Row gap="sm" wraps>
        <Badge label={`Texts ${textCount}/${FREE_TEXT_LIMIT}`} isLarge />
        <Badge label={`Free recitations left: ${remainingRecitationCount}`} icon="mic" isLarge />
      </Row>
      {textCount > FREE_TEXT_LIMIT && (
        <Text variant="small" color="secondary">
          {`All your texts stay yours. To add another, keep fewer than ${FREE_TEXT_LIMIT} or choose a plan.`}
        </Text>
      )}
    </Stack>
  );
}
