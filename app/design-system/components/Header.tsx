import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { size } from '../tokens/scale';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

interface CompactHeaderProps extends HeaderProps {
  backIcon?: 'back' | 'close';
  onBack: () => void;
}

/** The header of a stack screen. */
export function CompactHeader({
  title,
  subtitle,
  backIcon = 'back',
  onBack,
  children,
}: CompactHeaderProps) {
  return (
    <Row gap="md">
      <IconButton icon={backIcon} label={backIcon === 'back' ? 'Back' : 'Close'} onPress={onBack} />
      <Stack flex={1}>
        {title !== undefined && (
          <Text role="heading" variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row gap="sm">{children}</Row>
    </Row>
  );
}

/** The header of a tab screen. */
export function LargeHeader({ title, subtitle, children }: HeaderProps) {
  return (
    <Row gap="md" style={styles.largeHeader}>
      <Stack flex={1}>
        <Text role="heading" variant="hero">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ largeHeader: { minHeight: size.touchTarget } });
