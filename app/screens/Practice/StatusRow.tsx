import type { ReactNode } from 'react';

import {
  type IconName,
  IconTile,
  Row,
  Stack,
  Text,
  type TileColor,
  useAnnouncement,
  useLayout,
} from '@/design-system';

interface StatusRowProps {
  icon: IconName;
  color: TileColor;
  title: string;
  message: string;
  /** One compact button. */
  children: ReactNode;
}

/** An announced outcome with its action beside it, so that it takes little height. */
export function StatusRow({ icon, color, title, message, children }: StatusRowProps) {
  const { isNarrow, hasLargeText } = useLayout();
  useAnnouncement(`${title}. ${message}`);
  const Container = hasLargeText ? Stack : Row;
  return (
    <Container gap="md">
      {!isNarrow && !hasLargeText && <IconTile icon={icon} color={color} />}
      <Stack flex={hasLargeText ? undefined : 1}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {message}
        </Text>
      </Stack>
      {children}
    </Container>
  );
}
