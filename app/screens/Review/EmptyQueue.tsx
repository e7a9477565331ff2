import { HeartLogo } from '@/components/HeartLogo';
import { Button, CenteredMessage, useLayout } from '@/design-system';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';

const LOGO_SIZE = 104;
const SHORT_WINDOW_LOGO_SIZE = 56;

export function EmptyQueue({ hasTexts }: { hasTexts: boolean }) {
  const { isShort } = useLayout();
  const startLimitedAction = useStartLimitedAction();
  return (
    <CenteredMessage
      illustration={
        <HeartLogo
          size={isShort ? SHORT_WINDOW_LOGO_SIZE : LOGO_SIZE}
          variant={hasTexts ? 'brand' : 'muted'}
        />
      }
      title="Nothing due — you're on track."
      message="Each text comes back here just before you would start to forget it."
    >
      {hasTexts ? undefined : (
        <Button label="Add a talk" onPress={() => startLimitedAction({ type: 'addText' })} />
      )}
    </CenteredMessage>
  );
}
