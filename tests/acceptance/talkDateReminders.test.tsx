import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function addTalkTenDaysAhead() {
  const app = await renderApp({ now: new Date(2027, 0, 8, 20) });
  app.datePicker.pickedValues.date = new Date(2027, 0, 18);
  await pressButton('Add my own talk');
  await typeText('Title', 'Keynote');
  await typeText('Text', 'Good morning, everyone.');
  await pressButton(/^When is your talk/);
  await pressButton(/^Date/);
  await pressButton('Set date');
  await pressButton('Save');
  return app;
}

it('shows "in 10 days" in the Library', async () => {
  await addTalkTenDaysAhead();

  await pressButton('Back');

  expect(screen.getByText('in 10 days · 3 words')).toBeOnTheScreen();
});

it('schedules reminders for 7, 3 and 1 days before the talk', async () => {
  const { reminderScheduler } = await addTalkTenDaysAhead();

  expect(reminderScheduler.scheduledReminders.map(({ triggerAt }) => triggerAt)).toEqual(
    expect.arrayContaining([
      new Date(2027, 0, 11, 18),
      new Date(2027, 0, 15, 18),
      new Date(2027, 0, 17, 18),
    ]),
  );
});
