import { Text } from '@/design-system';
import { FREE_TEXT_LIMIT } from '@/domain/entitlement/limits';
import { useLimits } from '@/stores/StoresContext';

/** Explains a text count above the free limit, which a lapsed plan leaves behind. */
export function LapsedPlanNote() {
  const { isPaid, textCount } = useLimits();
  if (isPaid || textCount <= FREE_TEXT_LIMIT) return null;
  return (
    <Text variant="small" color="secondary">
      {`All your texts stay yours. To add another, choose a plan or keep fewer than ${FREE_TEXT_LIMIT}.`}
    </Text>
  );
}
