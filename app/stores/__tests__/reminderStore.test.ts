import { buildTextInput } from '@dev/demo/buildTextInput';

import { createStores, loadStores } from '../createStores';
import { buildRecitationInput } from './support/inputs';
import { createStoreServices, launchStores } from './support/launchStores';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) }));

function listTriggers({ reminderScheduler }: ReturnType<typeof createStoreServices>): string[] {
  return reminderScheduler.scheduledReminders.map(
    ({ triggerAt }) => `${triggerAt.getDate()} at ${triggerAt.getHours()}`,
  );
}

async function launchWithTalk() {
  const app = await launchStores();
  await app.stores.reminders.getState().requestPermission();
  const talkAt = { date: '2026-03-12', time: '09:00' };
  const text = await app.actions.addText(buildTextInput({ talkAt, remindersOn: true }));
  return { ...app, text };
}

describe('reconciliation', () => {
  it('schedules the reminders of an added talk', async () => {
    const { services } = await launchWithTalk();

    expect(listTriggers(services)).toEqual(['10 at 18', '11 at 18']);
  });

  it('follows a changed reminderHour', async () => {
    const { services, stores } = await launchWithTalk();

    await stores.settings.getState().updateSettings({ reminderHour: 20 });

    expect(listTriggers(services)).toEqual(['10 at 20', '11 at 20']);
  });

  it('moves the review reminder after a graded run', async () => {
    const { services, actions, text } = await launchWithTalk();

    await actions.saveRecitation(buildRecitationInput(text, text.body));

    expect(listTriggers(services)[0]).toBe('11 at 18');
  });

  it('cancels the reminders when remindersOn is turned off', async () => {
    const { services, actions, text } = await launchWithTalk();

    await actions.updateText(text.id, { remindersOn: false });

    expect(listTriggers(services)).toEqual([]);
  });

  it('cancels the reminders of a deleted text', async () => {
    const { services, actions, text } = await launchWithTalk();

    await actions.deleteText(text.id);

    expect(listTriggers(services)).toEqual([]);
  });

  it('runs at launch', async () => {
    const services = createStoreServices(await launchWithTalk());
    services.reminderScheduler.permission = 'granted';

    await loadStores(createStores(services));

    expect(listTriggers(services)).toHaveLength(2);
  });

  it('runs on foreground', async () => {
    const { services } = await launchWithTalk();
    jest.setSystemTime(new Date(2026, 2, 11, 12));

    services.appLifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(listTriggers(services)).toEqual(['11 at 18']);
  });

  it('does not fail an action when the scheduler rejects', async () => {
    const { services, actions, text } = await launchWithTalk();
    services.reminderScheduler.reconcile = () => Promise.reject(new Error('Simulated failure'));

    await expect(actions.updateText(text.id, { title: 'Renamed' })).resolves.toBeUndefined();
  });
});

describe('permission', () => {
  it('is not requested at launch', async () => {
    const { stores } = await launchStores();

    expect(stores.reminders.getState().permission).toBe('askable');
  });

  it('sets hasRequestedNotifications when the user declines', async () => {
    const { stores, services } = await launchStores();
    services.reminderScheduler.promptResult = 'blocked';

    await stores.reminders.getState().requestPermission();

    expect(stores.settings.getState().settings.hasRequestedNotifications).toBe(true);
  });

  it('is read again on foreground', async () => {
    const { stores, services } = await launchWithTalk();
    services.reminderScheduler.permission = 'blocked';

    services.appLifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(stores.reminders.getState().permission).toBe('blocked');
  });
});
