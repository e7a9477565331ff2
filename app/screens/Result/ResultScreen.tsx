import { ActivityIndicator } from 'react-native';

import { HeartLogo } from '@/components/HeartLogo';
import {
  Button,
  CenteredMessage,
  CompactHeader,
  ScreenScaffold,
  Stack,
  useColors,
} from '@/design-system';
import { useLibraryEntry } from '@/hooks/useLibraryEntry';
import type { RootScreenProps } from '@/routes';

import { ResultContent } from './ResultContent';
import { useRecitationResult } from './useRecitationResult';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>) {
  const { textId, recitationId, isNewRun, hiding } = route.params;
  const colors = useColors();
  const entry = useLibraryEntry(textId);
  const { result, toggleCorrection } = useRecitationResult(textId, recitationId);

  return (
    <ScreenScaffold
      isScrollable={result === 'unreadable'}
      header={
        <CompactHeader
          title="Result"
          subtitle={entry.text.title}
          onBack={() => navigation.goBack()}
        >
          <Button label="Done" variant="secondary" isCompact onPress={() => navigation.goBack()} />
        </CompactHeader>
      }
    >
      {result === 'loading' && (
        <Stack flex={1} justify="center">
          <ActivityIndicator
            accessible
            accessibilityLabel="Loading the result"
            color={colors.text.secondary}
          />
        </Stack>
      )}
      {result === 'unreadable' && (
        <CenteredMessage
          illustration={<HeartLogo size={112} variant="muted" />}
          title="Couldn't open this result"
          message="Its words can't be read on this device. Your text is safe."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </CenteredMessage>
      )}
      {typeof result === 'object' && (
        <ResultContent
          entry={entry}
          result={result}
          isNewRun={isNewRun}
          hiding={hiding}
          onToggleCorrection={toggleCorrection}
        />
      )}
    </ScreenScaffold>
  );
}
