import { deriveEntitlement, type OwnedPlan } from '@/domain/entitlement/deriveEntitlement';

import { describePlan } from '../describePlan';

const NOW = new Date(2027, 0, 8, 10);
const NEXT_WEEK = new Date(2027, 0, 15, 10).toISOString();
const LAST_WEEK = new Date(2027, 0, 1, 10).toISOString();

it.each<[Omit<OwnedPlan, 'planId'>, string]>([
  [{ expiresAt: NEXT_WEEK, willRenew: true }, 'Renews on Fri 15 Jan.'],
  [{ expiresAt: NEXT_WEEK, willRenew: false }, "Won't renew. Yours until Fri 15 Jan."],
  [{ expiresAt: NEXT_WEEK }, 'Paid until Fri 15 Jan.'],
  [
    { expiresAt: NEXT_WEEK, inTrial: true, willRenew: true },
    'Free trial until Fri 15 Jan, then billing starts.',
  ],
  [{ expiresAt: NEXT_WEEK, inTrial: true, willRenew: false }, 'Free trial ends on Fri 15 Jan.'],
  [{ expiresAt: LAST_WEEK, willRenew: true }, 'Renews until you cancel.'],
  [{ willRenew: true }, 'Renews until you cancel.'],
  [{ willRenew: false }, "Won't renew. Yours until this period ends."],
  [{}, 'Your subscription is active.'],
])('describes a subscription with %j as "%s"', (details, expectedDescription) => {
  const entitlement = deriveEntitlement([{ planId: 'yearly', ...details }], NOW);

  expect(describePlan(entitlement, NOW)).toBe(expectedDescription);
});

it.each<[OwnedPlan[], string]>([
  [[], 'Yours to keep. Nothing renews.'],
  [[{ planId: 'monthly', willRenew: false }], 'Yours to keep. Nothing renews.'],
  [
    [{ planId: 'monthly', willRenew: true }],
    "You also have a subscription. Cancel it so you aren't charged again.",
  ],
])('describes lifetime with subscriptions %j as "%s"', (subscriptions, expectedDescription) => {
  const entitlement = deriveEntitlement([{ planId: 'lifetime' }, ...subscriptions], NOW);

  expect(describePlan(entitlement, NOW)).toBe(expectedDescription);
});
