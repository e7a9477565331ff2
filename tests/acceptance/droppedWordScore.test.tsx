import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/interactions';
import { openRecite } from '@tests/support/recitation';

it('scores "one two four" as 75% of "one two three four" and shows "three" as dropped', async () => {
  const { startReciting } = await openRecite({ text: { body: 'one two three four' } });

  await startReciting('one two four');
  await pressButton('Stop');

  expect(screen.getByRole('img', { name: 'Score 75%' })).toBeOnTheScreen();
  expect(screen.getByLabelText('one two three (missed) four')).toBeOnTheScreen();
});
