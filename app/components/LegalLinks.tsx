import { StyleSheet } from 'react-native';

import { Row, size, spacing, Text, Touchable } from '@/design-system';
import { type LegalPage, useRootNavigation } from '@/routes';

export const LEGAL_PAGE_TITLES: Record<LegalPage, string> = {
  terms: 'Terms',
  privacy: 'Privacy',
  licences: 'Licences',
};

export function LegalLinks({ pages }: { pages: readonly LegalPage[] }) {
  const navigation = useRootNavigation();
  return (
    <Row justify="center">
      {pages.map((page) => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => navigation.navigate('Legal', { page })}
        >
          <Text variant="caption" color="secondary" style={styles.label}>
            {LEGAL_PAGE_TITLES[page]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: size.touchTarget, paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
