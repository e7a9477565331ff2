import { screen } from '@testing-library/react-native';

import { spendFreeRecitations } from '@dev/demo/arrangeLibrary';
import {
  getCurrentRouteName,
  pressButton,
  pressControl,
  pressWord,
} from '@tests/support/interactions';
import { openTextDetail } from '@tests/support/library';

function openTextAtLimit() {
  return openTextDetail({ arrange: (stores) => spendFreeRecitations(stores, 10) });
}

it('opens Plans from Recite after ten free recitations', async () => {
  await openTextAtLimit();

  await pressButton('Recite');

  expect(getCurrentRouteName()).toBe('Plans');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});

it('keeps Practice working after ten free recitations', async () => {
  await openTextAtLimit();
  await pressButton('Practice');
  await pressControl('radio', 'First letter');

  await pressWord(1);

  expect(screen.getByLabelText('o blank two t blank f blank')).toBeOnTheScreen();
});
