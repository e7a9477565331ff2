import { StyleSheet } from 'react-native';

import { HeartLogo } from '@/components/HeartLogo';
import { Badge, Icon, Row, Stack, Text, useLayout } from '@/design-system';

const BENEFITS = ['Unlimited scored recitations', 'Unlimited texts'];
const LOGO_SIZES = { inline: 88, expanded: 120, tablet: 240 };
/** Breaks both headlines into two even lines. */
const MAX_HEADLINE_WIDTH = 256;

interface PlansHeroProps {
  /** Names the free limit that opened Plans. */
  limitLabel?: string;
  headline: string;
  footnote: string;
  /** Puts a larger logo above the headline, as a tablet always does. */
  isExpanded: boolean;
}

export function PlansHero({ limitLabel, headline, footnote, isExpanded }: PlansHeroProps) {
  const { isTablet } = useLayout();
  return (
    <Stack gap={isTablet ? 'xl' : 'sm'}>
      <Headline headline={headline} isExpanded={isExpanded} />
      {limitLabel !== undefined && (
        <Badge icon="info" label={limitLabel} isLarge={isTablet} style={styles.badge} />
      )}
      <Stack gap={isTablet ? 'md' : 'xs'}>
        {BENEFITS.map((benefit) => (
          <Row key={benefit} gap="sm">
            <Icon name="checkmarkCircle" />
            <Text variant={isTablet ? 'section' : 'bodyStrong'}>{benefit}</Text>
          </Row>
        ))}
      </Stack>
      <Text variant={isTablet ? 'body' : 'small'} color="secondary">
        {footnote}
      </Text>
    </Stack>
  );
}

function Headline({ headline, isExpanded }: Pick<PlansHeroProps, 'headline' | 'isExpanded'>) {
  const { isTablet, isNarrow, isShort, hasLargeText } = useLayout();

  if (!isTablet && (isNarrow || hasLargeText)) {
    return (
      <Text role="heading" variant="cardTitle">
        {headline}
      </Text>
    );
  }

  const heading = (
    <Text role="heading" variant={isShort ? 'title' : 'hero'} style={styles.headline}>
      {headline}
    </Text>
  );

  if (isTablet || isExpanded) {
    return (
      <Stack gap={isTablet ? 'xxl' : 'lg'}>
        <HeartLogo size={isTablet ? LOGO_SIZES.tablet : LOGO_SIZES.expanded} variant="onPrimary" />
        {heading}
      </Stack>
    );
  }

  return (
    <Row gap="md" justify="space-between">
      {heading}
      <HeartLogo size={LOGO_SIZES.inline} variant="onPrimary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: MAX_HEADLINE_WIDTH },
  badge: { alignSelf: 'flex-start' },
});
