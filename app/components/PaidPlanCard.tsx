import { StyleSheet } from 'react-native';

import { Button, Card, IconTile, Row, showErrorToast, Stack, Text } from '@/design-system';
import type { Entitlement } from '@/domain/records/entitlement';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/services/ServicesContext';
import { useEntitlementStore } from '@/stores/StoresContext';

import { describePlan, PLAN_NAMES } from './describePlan';

interface PaidPlanCardProps {
  entitlement: Entitlement;
  /** A button that leads to the lifetime plan. A lifetime owner does not see it. */
  upgradeButton?: { label: string; onPress: () => void };
}

export function PaidPlanCard({ entitlement, upgradeButton }: PaidPlanCardProps) {
  const { billing } = useServices();
  const refresh = useEntitlementStore((state) => state.refresh);
  const now = useNow();

  const openManagement = () => {
    // Refreshes because turning auto-renewal off in StoreKit's sheet creates no transaction.
    billing
      .openManagement()
      .then(refresh)
      .catch(() => showErrorToast("Couldn't open the store. Try your store account's settings."));
  };

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon="star" color="yellow" />
        <Stack flex={1}>
          <Text role="heading" variant="section">
            {`${PLAN_NAMES[entitlement.plan]} plan`}
          </Text>
          <Text variant="small" color="secondary">
            {describePlan(entitlement, now)}
          </Text>
        </Stack>
      </Row>
      {entitlement.hasSubscription && (
        <Row gap="sm" wraps>
          <Button
            label="Manage subscription"
            variant="secondary"
            isCompact
            style={styles.grow}
            onPress={openManagement}
          />
          {upgradeButton && entitlement.plan !== 'lifetime' && (
            <Button {...upgradeButton} variant="secondary" isCompact style={styles.grow} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
