import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { size } from '../tokens/scale';

const TONE_COLORS = { info: 'secondary', warning: 'warning' } as const;

/** One sentence with an icon, under the field or figure that it is about. */
export function InlineNote({ tone, message }: { tone: keyof typeof TONE_COLORS; message: string }) {
  return (
    <Row gap="sm">
      <Icon name={tone} size={size.iconSmall} color={TONE_COLORS[tone]} />
      <Text variant="small" color={TONE_COLORS[tone]}>
        {message}
      </Text>
    </Row>
  );
}
