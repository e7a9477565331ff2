import { Button, CenteredMessage, ScreenScaffold, useAnnouncement } from '@/design-system';

import { HeartLogo } from './HeartLogo';

interface ErrorScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function ErrorScreen({ title, message, actionLabel, onAction }: ErrorScreenProps) {
  useAnnouncement(title);
  return (
    <ScreenScaffold>
      <CenteredMessage
        illustration={<HeartLogo size={112} variant="muted" />}
        title={title}
        message={message}
      >
        <Button label={actionLabel} onPress={onAction} />
      </CenteredMessage>
    </ScreenScaffold>
  );
}
