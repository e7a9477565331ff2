import { StyleSheet } from 'react-native';

import { LEGAL_PAGE_TITLES } from '@/components/LegalLinks';
import {
  Card,
  CompactHeader,
  IconTile,
  Row,
  ScreenScaffold,
  spacing,
  Stack,
  Text,
  useLayout,
} from '@/design-system';
import type { RootScreenProps } from '@/routes';

import { LEGAL_DOCUMENTS, type LegalSection } from './documents';

const MAX_INTRODUCTION_WIDTH = 680;

export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>) {
  const title = LEGAL_PAGE_TITLES[route.params.page];
  const { headline, summary, sections } = LEGAL_DOCUMENTS[route.params.page];
  const { isTablet } = useLayout();
  return (
    <ScreenScaffold header={<CompactHeader title={title} onBack={() => navigation.goBack()} />}>
      <Stack gap="sm" style={styles.introduction}>
        <Text role="heading" variant={isTablet ? 'hero' : 'title'}>
          {headline}
        </Text>
        <Text color="secondary">{summary}</Text>
      </Stack>
      <Row gap="lg" align="stretch" wraps>
        {sections.map((section) => (
          <SectionCard key={section.heading} {...section} />
        ))}
      </Row>
    </ScreenScaffold>
  );
}

function SectionCard({ icon, color, heading, body }: LegalSection) {
  const { isTwoPane } = useLayout();
  return (
    <Card gap="md" style={isTwoPane ? styles.halfWidth : styles.fullWidth}>
      <Row gap="md">
        <IconTile icon={icon} color={color} />
        <Text role="heading" variant="section">
          {heading}
        </Text>
      </Row>
      <Text color="secondary">{body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { maxWidth: MAX_INTRODUCTION_WIDTH, paddingVertical: spacing.sm },
  fullWidth: { width: '100%' },
  // Two cards of this basis fit in a row, and grow to fill it.
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
