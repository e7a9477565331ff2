import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@tests/support/interactions';
import { openRecite } from '@tests/support/recitation';

it('does not count a silent run against the free recitations', async () => {
  const { readUsedCount } = await openRecite({ usedRecitationCount: 3 });

  await pressButton('Start');
  await advanceTime(5000);
  await pressButton('Stop');

  expect(screen.getByText("Didn't hear anything — this one doesn't count.")).toBeOnTheScreen();
  expect(screen.getByText('Free recitations left: 7')).toBeOnTheScreen();
  expect(await readUsedCount()).toBe(3);
});
