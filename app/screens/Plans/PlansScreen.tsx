import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAnnouncement } from '@/design-system';
import { FREE_RECITATION_LIMIT, FREE_TEXT_LIMIT } from '@/domain/entitlement/limits';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';
import type { LimitedAction, RootScreenProps } from '@/routes';

import { PaidSummary } from './PaidSummary';
import { PlansHero } from './PlansHero';
import { PlansLayout } from './PlansLayout';
import { PlansToolbar } from './PlansToolbar';
import { PurchaseForm } from './PurchaseForm';
import { useCheckout } from './useCheckout';
import { useUnscorableLocale } from './useUnscorableLocale';

/** The smallest window height that fits the expanded hero above the paid summary. */
const MIN_EXPANDED_HERO_WINDOW_HEIGHT = 780;

const FREE_HERO = {
  headline: "Recite until it's\u00A0yours.",
  footnote: 'Hiding modes, read-back, timer and backup stay free. No ads on any plan.',
};

const UPGRADE_HERO = {
  headline: 'Pay once, keep\u00A0it all.',
  footnote: 'Everything in your subscription, with nothing to renew.',
};

const PAID_HERO = {
  headline: "You're on the paid plan.",
  footnote: 'Thank you for supporting Heartsay.',
};

const LIMIT_LABELS = {
  texts: `All ${FREE_TEXT_LIMIT} free texts are in use`,
  recitations: `You've used all ${FREE_RECITATION_LIMIT} free recitations`,
};

const RESUME_LABELS: Record<LimitedAction['type'], string> = {
  addText: 'Add your text',
  addSample: 'Try the sample',
  recite: 'Start reciting',
};

export function PlansScreen({ navigation, route }: RootScreenProps<'Plans'>) {
  const { limit, blockedAction } = route.params ?? {};
  const checkout = useCheckout();
  const unscorableLocale = useUnscorableLocale(blockedAction);
  const startLimitedAction = useStartLimitedAction();
  const windowHeight = useWindowDimensions().height;
  const [isUpgrading, setIsUpgrading] = useState(false);

  const { paidEntitlement, status } = checkout;
  const showsSummary =
    paidEntitlement !== null && (!isUpgrading || paidEntitlement.plan === 'lifetime');
  const purchaseHero = paidEntitlement ? UPGRADE_HERO : FREE_HERO;
  // The first purchase or restore hides the limit, which leaves room for its notice.
  const showsLimit = limit !== undefined && !paidEntitlement && status === 'idle';
  useAnnouncement(showsSummary ? PAID_HERO.headline : null);

  const closeScreen = () => navigation.goBack();

  return (
    <PlansLayout
      toolbar={<PlansToolbar checkout={checkout} onClose={closeScreen} />}
      hero={
        <PlansHero
          {...(showsSummary ? PAID_HERO : purchaseHero)}
          limitLabel={showsLimit ? LIMIT_LABELS[limit] : undefined}
          isExpanded={showsSummary && windowHeight >= MIN_EXPANDED_HERO_WINDOW_HEIGHT}
        />
      }
      stretchesHero={showsSummary}
      scrollsToEnd={status !== 'idle' && status !== 'purchased'}
    >
      {showsSummary ? (
        <PaidSummary
          entitlement={paidEntitlement}
          status={status}
          continueLabel={blockedAction ? RESUME_LABELS[blockedAction.type] : 'Done'}
          onContinue={
            blockedAction ? () => startLimitedAction(blockedAction, 'replace') : closeScreen
          }
          onUpgrade={() => setIsUpgrading(true)}
        />
      ) : (
        <PurchaseForm checkout={checkout} unscorableLocale={unscorableLocale} />
      )}
    </PlansLayout>
  );
}
