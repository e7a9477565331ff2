import type { ComponentProps } from 'react';

import { NoticeCard } from '@/design-system';
import type { CheckoutStatus } from '@/stores/checkoutStore';

const NOT_CHARGED_TITLE = "Purchase didn't go through. You were not charged.";

const NOTICES: Partial<Record<CheckoutStatus, ComponentProps<typeof NoticeCard>>> = {
  rechecking: {
    icon: 'hourglass',
    title: 'Still waiting for the store',
    message: "We're checking whether your purchase went through.",
  },
  failed: {
    icon: 'error',
    color: 'red',
    title: NOT_CHARGED_TITLE,
    message: 'You can try again any time.',
  },
  unreachable: {
    icon: 'offline',
    color: 'red',
    title: NOT_CHARGED_TITLE,
    message: 'Check your connection and try again.',
  },
  pending: {
    icon: 'hourglass',
    title: 'Waiting for approval or payment',
    message: 'Once the store confirms it, open Heartsay to start your plan.',
  },
  unverified: {
    icon: 'warning',
    title: "We couldn't confirm the purchase",
    message: 'If you were charged, tap Restore purchases.',
  },
  restored: {
    icon: 'checkmarkCircle',
    color: 'green',
    title: 'Purchase restored',
    message: 'Welcome back.',
  },
  nothingToRestore: {
    icon: 'info',
    color: 'blue',
    title: 'Nothing to restore',
    message: 'This store account has no active plan. Did you pay with another one?',
  },
  restoreUnreachable: {
    icon: 'offline',
    title: "Couldn't reach the store. You were not charged.",
    message: "Check that you're online and signed in to the store, then try again.",
  },
};

export function CheckoutNotice({ status }: { status: CheckoutStatus }) {
  const notice = NOTICES[status];
  return notice ? <NoticeCard {...notice} /> : null;
}
