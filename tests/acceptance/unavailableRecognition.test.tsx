import { screen } from '@testing-library/react-native';

import { openRecite } from '@tests/support/recitation';

it('shows the notice and disables Start when the language has no on-device recognition', async () => {
  await openRecite({
    text: { locale: 'hi-IN' },
    recognizer: { availabilityByLocale: new Map([['hi-IN', 'unavailable']]) },
  });

  expect(
    screen.getByText(
      "On-device transcription isn't available for this language on this device; scoring is off",
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});
