import { screen } from '@testing-library/react-native';

import { openScreen, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

it('says that nothing was charged and stays free when the store cancels a purchase', async () => {
  const { billing, readStores } = await renderApp();
  billing.purchaseStatus = 'cancelled';
  await openScreen('Plans', undefined);

  await pressButton('Confirm');

  expect(screen.getByText("Purchase didn't go through. You were not charged.")).toBeOnTheScreen();
  const { entitlement } = await readStores();
  expect(entitlement.getState()).toMatchObject({ isPaid: false, entitlement: { plan: 'free' } });
});
