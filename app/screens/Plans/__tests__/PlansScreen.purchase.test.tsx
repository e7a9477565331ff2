import { screen } from '@testing-library/react-native';

import { addText, spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import {
  advanceTime,
  getCurrentRouteName,
  goBack,
  openScreen,
  pressButton,
  pressControl,
  runAction,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { NOT_CHARGED_MESSAGE, openPlans, PAID_MESSAGE } from './openPlans';

const UNVERIFIED_MESSAGE = "We couldn't confirm the purchase";

describe('Confirm', () => {
  it('buys the selected plan', async () => {
    await openPlans();
    await pressControl('radio', /^Monthly/);

    await pressButton('Confirm');

    expect(screen.getByText(PAID_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
  });

  it('is busy while the store responds', async () => {
    await openPlans({ purchaseDelayMs: 5_000 });

    await pressButton('Confirm');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeBusy();
  });

  it('ignores a double tap', async () => {
    const { billing } = await openPlans({ purchaseDelayMs: 5_000 });

    await pressButton('Confirm');
    await pressButton('Confirm');

    expect(billing.requestedPlanIds).toEqual(['yearly']);
  });

  it('can be retried after a failure', async () => {
    const { billing } = await openPlans({ purchaseStatus: 'failed' });
    await pressButton('Confirm');
    billing.purchaseStatus = 'ok';

    await pressButton('Confirm');

    expect(screen.getByText(PAID_MESSAGE)).toBeOnTheScreen();
  });
});

describe('an unsuccessful purchase', () => {
  it.each(['cancelled', 'failed'] as const)(
    'says that nothing was charged when %s',
    async (purchaseStatus) => {
      await openPlans({ purchaseStatus });

      await pressButton('Confirm');

      expect(screen.getByText(NOT_CHARGED_MESSAGE)).toBeOnTheScreen();
    },
  );

  it('says that nothing was charged when offline', async () => {
    const { network } = await openPlans();
    network.isConnected = false;

    await pressButton('Confirm');

    expect(screen.getByText(NOT_CHARGED_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Waiting for approval or payment'],
    ['unverified', UNVERIFIED_MESSAGE],
  ] as const)('does not deny a charge when %s', async (purchaseStatus, expectedMessage) => {
    await openPlans({ purchaseStatus });

    await pressButton('Confirm');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText(/not charged/)).toBeNull();
  });

  it('succeeds when a pending purchase is approved', async () => {
    const { billing } = await openPlans({ purchaseStatus: 'pending' });
    await pressButton('Confirm');

    await runAction(() => billing.setOwnedPlans([{ planId: 'yearly' }]));

    expect(screen.getByText(PAID_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(/^Waiting/)).toBeNull();
  });
});

describe('after the 30-second timeout', () => {
  it('says that nothing was charged when nothing is owned', async () => {
    await openPlans({ purchaseDelayMs: 45_000 });
    await pressButton('Confirm');

    await advanceTime(30_000);

    expect(screen.getByText(NOT_CHARGED_MESSAGE)).toBeOnTheScreen();
  });

  it('stops the spinner during the ownership check', async () => {
    const { billing } = await openPlans({ purchaseDelayMs: 45_000 });
    billing.queryDelayMs = 5_000;
    await pressButton('Confirm');

    await advanceTime(30_000);

    expect(screen.getByText('Still waiting for the store')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).not.toBeBusy();
  });

  it('is unverified when the ownership check fails', async () => {
    const { billing } = await openPlans({ purchaseDelayMs: 45_000 });
    billing.isReachable = false;
    await pressButton('Confirm');

    await advanceTime(30_000);

    expect(screen.getByText(UNVERIFIED_MESSAGE)).toBeOnTheScreen();
  });

  it('replaces the failure message on a late success', async () => {
    await openPlans({ purchaseDelayMs: 45_000 });
    await pressButton('Confirm');

    await advanceTime(45_000);

    expect(screen.getByText(PAID_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(NOT_CHARGED_MESSAGE)).toBeNull();
  });

  it('starts the plan on a late success after Plans has closed', async () => {
    await openPlans({ purchaseDelayMs: 45_000 });
    await pressButton('Confirm');
    await pressButton('Close');

    await advanceTime(45_000);
    await openScreen('Plans', undefined);

    expect(screen.getByText(PAID_MESSAGE)).toBeOnTheScreen();
  });
});

describe('after a success', () => {
  it('returns to the previous screen on Done', async () => {
    await openPlans();
    await pressButton('Confirm');

    await pressButton('Done');

    expect(getCurrentRouteName()).toBe('Library');
  });

  it('resumes the blocked recitation', async () => {
    const { readStores, restartApp } = await renderApp({
      arrange: (stores) => spendFreeRecitations(stores, 10),
    });
    const { id: textId } = await addText(await readStores());
    await restartApp();
    await openScreen('Plans', {
      limit: 'recitations',
      blockedAction: { type: 'recite', params: { textId } },
    });
    await pressButton('Confirm');

    await pressButton('Start reciting');

    expect(getCurrentRouteName()).toBe('Recite');
  });

  it('leaves the back stack when it resumes an action', async () => {
    await openPlans({}, { limit: 'texts', blockedAction: { type: 'addText' } });
    await pressButton('Confirm');
    await pressButton('Add your text');

    await goBack();

    expect(getCurrentRouteName()).toBe('Library');
  });
});
