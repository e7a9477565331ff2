import { screen } from '@testing-library/react-native';

import type { OwnedPlan } from '@/domain/entitlement/deriveEntitlement';
import { addText, spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  runAction,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const YEARLY_PLAN: OwnedPlan = {
  planId: 'yearly',
  expiresAt: new Date(2027, 5, 1, 10).toISOString(),
  willRenew: true,
};

const openSettings = () => openScreen('Tabs', { screen: 'Settings' });

async function openSettingsWithPlans(ownedPlans: OwnedPlan[]) {
  const app = await renderApp({
    arrange: (_stores, { billing }) => billing.setOwnedPlans(ownedPlans),
  });
  await openSettings();
  return app;
}

describe('on the free plan', () => {
  it('shows the usage of both limits', async () => {
    await renderApp({
      arrange: async (stores) => {
        await spendFreeRecitations(stores, 9);
        await addText(stores);
      },
    });

    await openSettings();

    expect(screen.getByText('1 of 5 texts · 1 recitation left')).toBeOnTheScreen();
  });

  it('opens Plans from "See plans"', async () => {
    await openSettingsWithPlans([]);

    await pressButton('See plans');

    expect(getCurrentRouteName()).toBe('Plans');
  });

  it('still counts seven texts after a plan lapses', async () => {
    const { billing } = await renderApp({
      arrange: async (stores, fakes) => {
        fakes.billing.ownedPlans = [YEARLY_PLAN];
        await stores.entitlement.getState().refresh();
        for (let textIndex = 0; textIndex < 7; textIndex += 1) await addText(stores);
      },
    });
    await openSettings();

    await runAction(() => billing.setOwnedPlans([]));

    expect(screen.getByText('7 of 5 texts · 10 recitations left')).toBeOnTheScreen();
  });

  it('explains a drop to free after 31 days offline', async () => {
    const { network, appLifecycle } = await openSettingsWithPlans([YEARLY_PLAN]);
    network.isConnected = false;
    jest.setSystemTime(new Date(2027, 1, 8, 10));

    await runAction(() => appLifecycle.setState('active'));

    expect(screen.getByText(/^We couldn't check your paid plan for 30 days/)).toBeOnTheScreen();
  });
});

describe('on a paid plan', () => {
  it('shows the renewal date instead of the usage', async () => {
    await openSettingsWithPlans([YEARLY_PLAN]);

    expect(screen.getByText('Renews on Tue 1 Jun.')).toBeOnTheScreen();
    expect(screen.queryByText(/recitations left/)).toBeNull();
  });

  it('opens the store from "Manage subscription"', async () => {
    const { billing } = await openSettingsWithPlans([YEARLY_PLAN]);

    await pressButton('Manage subscription');

    expect(billing.managementOpenCount).toBe(1);
  });

  it("shows a cancellation made in the store's sheet", async () => {
    const { billing } = await openSettingsWithPlans([YEARLY_PLAN]);
    billing.ownedPlans = [{ ...YEARLY_PLAN, willRenew: false }];

    await pressButton('Manage subscription');

    expect(screen.getByText("Won't renew. Yours until Tue 1 Jun.")).toBeOnTheScreen();
  });

  it('shows an error when the store does not open', async () => {
    const { billing } = await openSettingsWithPlans([YEARLY_PLAN]);
    billing.isReachable = false;

    await pressButton('Manage subscription');

    expect(screen.getByRole('alert', { name: /^Couldn't open the store/ })).toBeOnTheScreen();
  });

  it('has no "Manage subscription" for lifetime alone', async () => {
    await openSettingsWithPlans([{ planId: 'lifetime' }]);

    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
  });
});
