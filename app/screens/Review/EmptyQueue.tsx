import { StyleSheet, View } from 'react-native';

import { HeartLogo } from '@/components/HeartLogo';
import { Button, CenteredMessage, useLayout } from '@/design-system';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';

const LOGO_SIZE = 104;
const SHORT_WINDOW_LOGO_SIZE = 56;

export function EmptyQueue({ hasTexts }: { hasTexts: boolean }) {
  const { isShort, isTwoPane, hasLargeText } = useLayout();
  const startLimitedAction = useStartLimitedAction();
  return (
    <View style={[styles.frame, !isTwoPane && !hasLargeText && styles.phoneFrame]}>
      <CenteredMessage
        illustration={
          <HeartLogo
            size={isShort ? SHORT_WINDOW_LOGO_SIZE : LOGO_SIZE}
            variant={hasTexts ? 'brand' : 'muted'}
          />
        }
        title="Nothing due — you're on track."
        message="Each text comes back here before you can forget it."
      >
        {hasTexts ? undefined : (
          <Button label="Add a talk" onPress={() => startLimitedAction({ type: 'addText' })} />
        )}
      </CenteredMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  // At a phone's full width, the title leaves one word on its second line.
  phoneFrame: { alignSelf: 'center', width: '100%', maxWidth: 280 },
});
