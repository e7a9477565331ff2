import type { ReactNode } from 'react';

import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Card } from './Surface';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import type { TileColor } from '../theme/ColorRoles';
import type { IconName } from '../tokens/icons';

interface NoticeCardProps {
  icon: IconName;
  color?: TileColor;
  title: string;
  message: string;
  /** The actions that resolve the notice. */
  children?: ReactNode;
}

/** States a problem or an outcome, and announces it to a screen reader. */
export function NoticeCard({ icon, color = 'yellow', title, message, children }: NoticeCardProps) {
  useAnnouncement(`${title}. ${message}`);
  const { hasLargeText } = useLayout();
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        {!hasLargeText && <IconTile icon={icon} color={color} />}
        <Stack flex={1} gap="xxs">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
