import { StyleSheet } from 'react-native';

import { LegalLinks } from '@/components/LegalLinks';
import { Button, NoticeCard, Stack, Text, typography, useLayout } from '@/design-system';
import { getLanguageName } from '@/domain/languages/getLanguageName';

import { CheckoutNotice } from './CheckoutNotice';
import { OfferList } from './OfferList';
import { describeOfferTerms } from './offerText';
import type { Checkout } from './useCheckout';

interface PurchaseFormProps {
  checkout: Checkout;
  unscorableLocale: string | null;
}

export function PurchaseForm({ checkout, unscorableLocale }: PurchaseFormProps) {
  const { paidEntitlement, selectedOffer, status, isBusy, purchase } = checkout;
  const { isTablet } = useLayout();
  const isPurchasing = status === 'purchasing';
  return (
    <Stack
      gap={isTablet ? 'xl' : 'md'}
      justify={isTablet ? 'center' : 'space-between'}
      style={styles.grow}
    >
      {isTablet && (
        <Text role="heading" variant="title">
          Choose your plan
        </Text>
      )}
      <Stack gap="md">
        {unscorableLocale !== null && (
          <NoticeCard
            icon="micOff"
            title={`This device can't score ${getLanguageName(unscorableLocale)}`}
            message="A paid plan won't change that. It still gives you unlimited texts."
          />
        )}
        <OfferList checkout={checkout} />
        {paidEntitlement?.hasSubscription && (
          <NoticeCard
            icon="warning"
            title="Lifetime doesn't cancel your subscription"
            message="Cancel it in your store settings so you aren't charged again."
          />
        )}
      </Stack>
      <Stack gap="md">
        <CheckoutNotice status={status} />
        <Button
          label="Confirm"
          isLoading={isPurchasing}
          disabled={!selectedOffer || (isBusy && !isPurchasing)}
          onPress={() => selectedOffer && void purchase(selectedOffer.planId)}
        />
        <Stack>
          <Text variant="caption" color="secondary" align="center" style={styles.terms}>
            {selectedOffer && describeOfferTerms(selectedOffer)}
          </Text>
          <LegalLinks pages={['terms', 'privacy']} />
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  // Reserves two lines, so that Confirm does not move when the selection changes.
  terms: { minHeight: 2 * typography.caption.lineHeight },
});
