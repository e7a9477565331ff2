import { StyleSheet } from 'react-native';

import { Row, size, spacing, Text, Touchable } from '@/design-system';
import { useRootNavigation } from '@/routes';

const LINKS = [
  { label: 'Terms', page: 'terms' },
  { label: 'Privacy', page: 'privacy' },
] as const;

export function LegalLinks() {
  const navigation = useRootNavigation();
  return (
    <Row justify="center">
      {LINKS.map(({ label, page }) => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => navigation.navigate('Legal', { page })}
        >
          <Text variant="caption" color="secondary" style={styles.label}>
            {label}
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
