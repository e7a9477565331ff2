import { z } from 'zod';

import { timestampSchema } from './fields';

/** The paid plans, in the order in which they are offered. */
export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** What the platform's store said that the user owns, as of `lastCheckedAt`. */
export const entitlementSchema = z.object({
  plan: z.enum(['free', ...PLAN_IDS]),
  active: z.boolean(),
  /** The end of the current period. Null for lifetime, and on Android, which reports none. */
  expiresAt: timestampSchema.nullable(),
  /** Always false on Android, which does not report it. */
  inTrial: z.boolean(),
  /** Can be true when `plan` is lifetime, because buying lifetime cancels no subscription. */
  hasSubscription: z.boolean(),
  /** Whether the subscription renews. Null without one, or when the store does not say. */
  willRenew: z.boolean().nullable(),
  lastCheckedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;
