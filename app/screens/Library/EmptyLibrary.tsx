import { HeartLogo } from '@/components/HeartLogo';
import { Button, CenteredMessage, useLayout } from '@/design-system';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';

const LOGO_SIZE = 132;
const SHORT_WINDOW_LOGO_SIZE = 72;

export function EmptyLibrary() {
  const { isShort } = useLayout();
  const startLimitedAction = useStartLimitedAction();
  return (
    <CenteredMessage
      illustration={
        <HeartLogo size={isShort ? SHORT_WINDOW_LOGO_SIZE : LOGO_SIZE} variant="muted" />
      }
      title="No talks yet"
      message="Paste a speech, toast or poem and learn it by heart."
    >
      <Button label="Add my own talk" onPress={() => startLimitedAction({ type: 'addText' })} />
      <Button
        label="Try with a sample"
        variant="secondary"
        onPress={() => startLimitedAction({ type: 'addSample' })}
      />
    </CenteredMessage>
  );
}
