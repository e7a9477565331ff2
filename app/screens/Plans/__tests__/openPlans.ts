import type { RootStackParamList } from '@/routes';
import type { FakeBilling } from '@dev/FakeBilling';
import { openScreen } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

export const PAID_MESSAGE = "You're on the paid plan.";
export const NOT_CHARGED_MESSAGE = "Purchase didn't go through. You were not charged.";

export async function openPlans(
  billingFields: Partial<FakeBilling> = {},
  params?: RootStackParamList['Plans'],
) {
  const app = await renderApp({
    arrange: (_stores, { billing }) => Object.assign(billing, billingFields),
  });
  await openScreen('Plans', params);
  return app;
}
