import { screen } from '@testing-library/react-native';

import { addText } from '@dev/demo/arrangeLibrary';
import {
  getCurrentRouteName,
  goBack,
  pressButton,
  pressControl,
  runAction,
  typeText,
} from '@tests/support/interactions';
import { openTextDetail, renderAppWithText } from '@tests/support/library';
import { renderApp } from '@tests/support/renderApp';

async function deleteOpenText() {
  await pressButton('Delete text');
  await pressButton('Delete');
}

describe('on a cold start', () => {
  const launchFromReminder = () =>
    renderApp({
      arrange: async (stores, { reminderScheduler }) =>
        reminderScheduler.tapReminder((await addText(stores)).id),
    });

  it('opens the text', async () => {
    await launchFromReminder();

    expect(screen.getByRole('heading', { name: 'Counting' })).toBeOnTheScreen();
  });

  it('has the Library in the back stack', async () => {
    await launchFromReminder();

    await goBack();

    expect(screen.getByRole('button', { name: /^Start: / })).toBeOnTheScreen();
  });

  it('stays on the Library for a deleted text', async () => {
    await renderApp({
      arrange: async (stores, { reminderScheduler }) => {
        const { id: textId } = await addText(stores);
        await stores.library.getState().deleteText(textId);
        reminderScheduler.tapReminder(textId);
      },
    });

    expect(screen.getByRole('heading', { name: 'No talks yet' })).toBeOnTheScreen();
  });
});

it('closes an open sheet', async () => {
  const { textId, reminderScheduler } = await renderAppWithText();
  await pressControl('tab', 'Settings');
  await pressButton(/^Export backup/);

  await runAction(() => reminderScheduler.tapReminder(textId));

  expect(screen.queryByText('Share backup', { includeHiddenElements: true })).toBeNull();
});

describe('over an unsaved form', () => {
  it('closes the form when its own text is deleted', async () => {
    const { textId, reminderScheduler } = await openTextDetail();
    await pressButton('Edit');
    await typeText('Title', 'Numbers');
    await runAction(() => reminderScheduler.tapReminder(textId));

    await deleteOpenText();

    expect(getCurrentRouteName()).toBe('Library');
  });

  it('returns to the form when another text is deleted', async () => {
    const { textId, reminderScheduler } = await renderAppWithText();
    await pressButton('Add a talk');
    await typeText('Title', 'Toast');
    await runAction(() => reminderScheduler.tapReminder(textId));

    await deleteOpenText();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Toast');
  });
});
