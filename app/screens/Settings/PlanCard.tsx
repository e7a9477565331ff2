import { StyleSheet } from 'react-native';

import { HeartLogo } from '@/components/HeartLogo';
import { ManageSubscriptionButton } from '@/components/ManageSubscriptionButton';
import { describePlan, PLAN_NAMES } from '@/components/describePlan';
import { formatCount } from '@/components/formatCount';
import { Button, Card, Row, size, Stack, Text } from '@/design-system';
import { OFFLINE_TRUST_DAYS } from '@/domain/entitlement/isEntitlementPaid';
import { FREE_TEXT_LIMIT } from '@/domain/entitlement/limits';
import type { Entitlement } from '@/domain/records/entitlement';
import { useNow } from '@/hooks/useNow';
import { useRootNavigation } from '@/routes';
import { useEntitlementStore, useLimits } from '@/stores/StoresContext';

export function PlanCard() {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const isPaid = useEntitlementStore((state) => state.isPaid);
  if (isPaid && entitlement) return <PaidPlanCard entitlement={entitlement} />;
  return <FreePlanCard isCacheExpired={entitlement?.active === true} />;
}

function FreePlanCard({ isCacheExpired }: { isCacheExpired: boolean }) {
  const navigation = useRootNavigation();
  const { textCount, remainingRecitationCount } = useLimits();
  const recitationsLabel = `${formatCount(remainingRecitationCount, 'recitation')} left`;
  return (
    <Card gap="md">
      <Row gap="md" justify="space-between" wraps>
        <Stack style={styles.shrink}>
          <Text role="heading" variant="cardTitle">
            Free plan
          </Text>
          <Text variant="small" color="secondary">
            {`${textCount} of ${FREE_TEXT_LIMIT} texts · ${recitationsLabel}`}
          </Text>
        </Stack>
        <Button label="See plans" isCompact onPress={() => navigation.navigate('Plans')} />
      </Row>
      {isCacheExpired && (
        <Text variant="small" color="warning">
          {`We couldn't check your paid plan for ${OFFLINE_TRUST_DAYS} days. Go online and reopen Heartsay to get it back.`}
        </Text>
      )}
    </Card>
  );
}

function PaidPlanCard({ entitlement }: { entitlement: Entitlement }) {
  const navigation = useRootNavigation();
  const now = useNow();
  return (
    <Card gap="md">
      <Row gap="md">
        <Stack flex={1}>
          <Text role="heading" variant="cardTitle">
            {`${PLAN_NAMES[entitlement.plan]} plan`}
          </Text>
          <Text variant="small" color="secondary">
            {describePlan(entitlement, now)}
          </Text>
        </Stack>
        <HeartLogo size={size.touchTarget} />
      </Row>
      {entitlement.hasSubscription && (
        <Row gap="sm" wraps>
          <ManageSubscriptionButton isCompact style={styles.grow} />
          {entitlement.plan !== 'lifetime' && (
            <Button
              label="See plans"
              variant="secondary"
              isCompact
              style={styles.grow}
              onPress={() => navigation.navigate('Plans')}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, shrink: { flexShrink: 1 } });
