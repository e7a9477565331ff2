import { StyleSheet } from 'react-native';

import { PaidPlanCard } from '@/components/PaidPlanCard';
import { formatCount } from '@/components/formatCount';
import { Button, Card, Row, Stack, Text } from '@/design-system';
import { OFFLINE_TRUST_DAYS } from '@/domain/entitlement/isEntitlementPaid';
import { FREE_TEXT_LIMIT } from '@/domain/entitlement/limits';
import { useRootNavigation } from '@/routes';
import { useEntitlementStore, useLimits } from '@/stores/StoresContext';

export function PlanCard() {
  const navigation = useRootNavigation();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const { isPaid, textCount, remainingRecitationCount } = useLimits();
  const plansButton = { label: 'See plans', onPress: () => navigation.navigate('Plans') };

  if (isPaid && entitlement) {
    return <PaidPlanCard entitlement={entitlement} upgradeButton={plansButton} />;
  }

  const isCacheExpired = entitlement?.active === true;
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
        <Button {...plansButton} isCompact />
      </Row>
      {isCacheExpired && (
        <Text variant="small" color="warning">
          {`We couldn't check your paid plan for ${OFFLINE_TRUST_DAYS} days. Go online and reopen Heartsay to get it back.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
