import { Button, NoticeCard, Stack } from '@/design-system';
import { PLAN_IDS } from '@/domain/records/entitlement';

import { OfferRow, OfferRowSkeleton } from './OfferRow';
import type { Checkout } from './useCheckout';

const OFFLINE_NOTICE = {
  icon: 'offline',
  title: "You're offline",
  message: 'Connect to see prices or restore a plan. Your texts and practice work as usual.',
} as const;

const UNAVAILABLE_NOTICE = {
  icon: 'warning',
  title: "Couldn't load the plans",
  message: "The store didn't send its prices. Check that you're signed in to it, then try again.",
} as const;

export function OfferList({ checkout }: { checkout: Checkout }) {
  const { offers, offersStatus, selectedOffer, isBusy, selectPlan, loadOffers } = checkout;

  if (offersStatus === 'loading') {
    return (
      <Stack accessible role="progressbar" aria-label="Loading plans" gap="sm">
        {PLAN_IDS.map((planId) => (
          <OfferRowSkeleton key={planId} />
        ))}
      </Stack>
    );
  }

  if (offers.length === 0) {
    return (
      <NoticeCard {...(offersStatus === 'offline' ? OFFLINE_NOTICE : UNAVAILABLE_NOTICE)}>
        <Button label="Try again" isCompact onPress={() => void loadOffers()} />
      </NoticeCard>
    );
  }

  return (
    <Stack role="radiogroup" aria-label="Plans" gap="sm">
      {offers.map((offer) => (
        <OfferRow
          key={offer.planId}
          offer={offer}
          isSelected={offer === selectedOffer}
          disabled={isBusy}
          onPress={() => selectPlan(offer.planId)}
        />
      ))}
    </Stack>
  );
}
