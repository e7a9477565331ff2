import { StyleSheet } from 'react-native';

import { LegalLinks } from '@/components/LegalLinks';
import { PaidPlanCard } from '@/components/PaidPlanCard';
import { Button, Stack, useLayout } from '@/design-system';
import type { Entitlement } from '@/domain/records/entitlement';
import type { CheckoutStatus } from '@/stores/checkoutStore';

import { CheckoutNotice } from './CheckoutNotice';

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
  const { isTablet } = useLayout();
  // Every other notice is about a purchase, and the paid plan supersedes it.
  const isRestoreOutcome = status === 'restored' || status === 'restoreUnreachable';
  return (
    <Stack
      gap={isTablet ? 'xl' : 'md'}
      justify={isTablet ? 'center' : 'space-between'}
      style={styles.grow}
    >
      <PaidPlanCard
        entitlement={entitlement}
        upgradeButton={
          status === 'purchased' ? undefined : { label: 'Switch to lifetime', onPress: onUpgrade }
        }
      />
      <Stack gap="md">
        {isRestoreOutcome && <CheckoutNotice status={status} />}
        <Stack>
          <Button label={continueLabel} onPress={onContinue} />
          <LegalLinks pages={['terms', 'privacy']} />
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
