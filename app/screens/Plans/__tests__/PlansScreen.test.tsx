import { screen } from '@testing-library/react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  pressControl,
  runAction,
  setWindowSize,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { openPlans, PAID_MESSAGE } from './openPlans';

const getPlanLabels = () =>
  screen.getAllByRole('radio').map((radio): unknown => radio.props.accessibilityLabel);

describe('offers', () => {
  it("lists the three plans at the store's prices", async () => {
    await openPlans();

    expect(getPlanLabels()).toEqual([
      'Monthly, $4.99 a month',
      'Yearly, $24.99 a year, 7 days free',
      'Lifetime, $49.99 once',
    ]);
  });

  it.each([
    [/^Monthly/, '$4.99 a month. Auto-renews until you cancel in your store settings.'],
    [
      /^Yearly/,
      'Free for 7 days, then $24.99 a year. Auto-renews until you cancel in your store settings.',
    ],
    [/^Lifetime/, 'One payment of $49.99. It never renews.'],
  ])('discloses the terms of %s', async (planName, expectedTerms) => {
    await openPlans();

    await pressControl('radio', planName);

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });

  it('mentions no trial to a user who is not eligible', async () => {
    await openPlans({ offers: [{ planId: 'yearly', price: '24,99 €', trial: null }] });

    expect(screen.getByText(/^24,99 € a year\. Auto-renews/)).toBeOnTheScreen();
    expect(screen.queryByText(/7 days/)).toBeNull();
  });

  it('selects the first plan when the store does not sell yearly', async () => {
    await openPlans({ offers: [{ planId: 'monthly', price: '$4.99', trial: null }] });

    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
  });

  it('disables Confirm while loading', async () => {
    await openPlans({ queryDelayMs: 5_000 });

    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('loads on "Try again" after a store error', async () => {
    const { billing } = await openPlans({ isReachable: false });
    billing.isReachable = true;

    await pressButton('Try again');

    expect(getPlanLabels()).toHaveLength(3);
  });

  it('says so when the device is offline', async () => {
    const { network } = await renderApp();
    network.isConnected = false;

    await openScreen('Plans', undefined);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('loads on foreground once the device is online', async () => {
    const { network, appLifecycle } = await renderApp();
    network.isConnected = false;
    await openScreen('Plans', undefined);
    network.isConnected = true;

    await runAction(() => appLifecycle.setState('active'));

    expect(getPlanLabels()).toHaveLength(3);
  });

  it('keeps the selection when the window changes to two panes', async () => {
    await openPlans();
    await pressControl('radio', /^Lifetime/);

    await setWindowSize({ width: 1180, height: 820 });

    expect(screen.getByRole('radio', { name: /^Lifetime/ })).toBeChecked();
  });
});

describe('disclosures', () => {
  it.each([
    ['texts', 'All 5 free texts are in use'],
    ['recitations', "You've used all 10 free recitations"],
  ] as const)('names the %s limit', async (limit, expectedLabel) => {
    await openPlans({}, { limit });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['unavailable', 1],
    ['downloadNeeded', 0],
    ['checkFailed', 0],
  ] as const)(
    'with availability %s shows %i scoring warnings',
    async (availability, expectedCount) => {
      const { recognizer } = await renderApp();
      recognizer.availability = availability;

      await openScreen('Plans', undefined);

      expect(screen.queryAllByText(/^This device can't score English/)).toHaveLength(expectedCount);
    },
  );

  it('warns about the language of the blocked recitation', async () => {
    const { recognizer, readStores, restartApp } = await renderApp();
    const { id: textId } = await addText(await readStores(), { locale: 'de-DE' });
    recognizer.availabilityByLocale.set('de-DE', 'unavailable');
    await restartApp();

    await openScreen('Plans', {
      limit: 'recitations',
      blockedAction: { type: 'recite', params: { textId } },
    });

    expect(screen.getByText(/^This device can't score German/)).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Subscriptions and trials'],
    ['Privacy', 'Your voice never leaves this device.'],
  ])('opens the %s page', async (linkName, expectedHeading) => {
    await openPlans();

    await pressControl('link', linkName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('can be closed without a purchase', async () => {
    await openPlans();

    await pressButton('Close');

    expect(getCurrentRouteName()).toBe('Library');
  });
});

describe('restore', () => {
  it('shows the plan that it found', async () => {
    const { billing } = await openPlans();
    billing.ownedPlans = [{ planId: 'lifetime' }];

    await pressButton('Restore purchases');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
  });

  it('says so when it found nothing', async () => {
    await openPlans();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('says that the store is unreachable when offline', async () => {
    const { network } = await openPlans();
    network.isConnected = false;

    await pressButton('Restore purchases');

    expect(screen.getByText("Couldn't reach the store. You were not charged.")).toBeOnTheScreen();
  });
});

describe('on a paid plan', () => {
  it('offers nothing to a lifetime owner', async () => {
    await openPlans({ ownedPlans: [{ planId: 'lifetime' }] });

    expect(screen.getByText(PAID_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Confirm|Switch to lifetime/ })).toBeNull();
  });

  it('offers only lifetime to a subscriber', async () => {
    await openPlans({ ownedPlans: [{ planId: 'monthly' }] });

    await pressButton('Switch to lifetime');

    expect(getPlanLabels()).toEqual(['Lifetime, $49.99 once']);
  });

  it('warns a subscriber before selling lifetime', async () => {
    await openPlans({ ownedPlans: [{ planId: 'monthly' }] });

    await pressButton('Switch to lifetime');

    expect(screen.getByText("Lifetime doesn't cancel your subscription")).toBeOnTheScreen();
  });

  it('reminds a subscriber to cancel after buying lifetime', async () => {
    await openPlans({ ownedPlans: [{ planId: 'monthly' }] });
    await pressButton('Switch to lifetime');

    await pressButton('Confirm');

    expect(screen.getByText(/^You also have a subscription/)).toBeOnTheScreen();
  });
});
