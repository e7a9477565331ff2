import { StyleSheet } from 'react-native';

import { ManageSubscriptionButton } from '@/components/ManageSubscriptionButton';
import { describePlan, PLAN_NAMES } from '@/components/describePlan';
import { Button, Card, IconTile, Row, Stack, Text, useLayout } from '@/design-system';
import type { Entitlement } from '@/domain/records/entitlement';
import { useNow } from '@/hooks/useNow';
import type { CheckoutStatus } from '@/stores/checkoutStore';

import { CheckoutNotice } from './CheckoutNotice';
import { LegalLinks } from './LegalLinks';

interface PaidSummaryProps {
  entitlement: Entitlement;
  status: CheckoutStatus;
  continueLabel: string;
  onContinue: () => void;
  onUpgrade: () => void;
}

export function PaidSummary({
  entitlement,
  status,
  continueLabel,
  onContinue,
  onUpgrade,
}: PaidSummaryProps) {
  const now = useNow();
  const { isTablet } = useLayout();
  // Every other notice is about a purchase, and the paid plan supersedes it.
  const isRestoreOutcome = status === 'restored' || status === 'restoreUnreachable';
  return (
    <Stack
      gap={isTablet ? 'xl' : 'md'}
      justify={isTablet ? 'center' : 'space-between'}
      style={styles.grow}
    >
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
        {entitlement.hasSubscription && <ManageSubscriptionButton isCompact />}
        {entitlement.plan !== 'lifetime' && status !== 'purchased' && (
          <Button label="Switch to lifetime" variant="secondary" isCompact onPress={onUpgrade} />
        )}
      </Card>
      <Stack gap="md">
        {isRestoreOutcome && <CheckoutNotice status={status} />}
        <Stack>
          <Button label={continueLabel} onPress={onContinue} />
          <LegalLinks />
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
