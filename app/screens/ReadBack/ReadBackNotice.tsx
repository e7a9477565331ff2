import { StyleSheet, View } from 'react-native';

import { Button, NoticeCard, spacing } from '@/design-system';
import { getLanguageName } from '@/domain/languages/getLanguageName';

interface ReadBackNoticeProps {
  cause: 'noVoice' | 'failed';
  locale: string;
  onRetry: () => void;
}

/** Takes the place of the playback controls. */
export function ReadBackNotice({ cause, locale, onRetry }: ReadBackNoticeProps) {
  return (
    <View style={styles.notice}>
      {cause === 'noVoice' ? (
        <NoticeCard
          icon="speakerOff"
          title={`No offline voice for ${getLanguageName(locale)}`}
          message="Download one in this device's speech settings, under Accessibility."
        >
          <Button label="Check again" onPress={onRetry} />
        </NoticeCard>
      ) : (
        <NoticeCard
          icon="warning"
          color="red"
          title="Couldn't read aloud"
          message="This device's voice didn't respond. If it keeps happening, close and reopen Heartsay."
        >
          <Button label="Try again" onPress={onRetry} />
        </NoticeCard>
      )}
    </View>
  );
}

// The control panel and the notice both have card padding.
const styles = StyleSheet.create({ notice: { margin: -spacing.md } });
