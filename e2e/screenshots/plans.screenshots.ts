import type { RootStackParamList } from '@/routes';
import type { FakeBilling } from '@dev/FakeBilling';

import { captureState } from './captureState';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

const HOUR_MS = 3_600_000;
const MONTHLY_PLAN = { planId: 'monthly', willRenew: true } as const;

interface Scenario {
  billing?: Partial<FakeBilling>;
  params?: RootStackParamList['Plans'];
  /** The names of the buttons to press, in order. */
  buttons?: string[];
}

const SCENARIOS: Record<string, Scenario> = {
  ready: {},
  loading: { billing: { queryDelayMs: HOUR_MS } },
  unavailable: { billing: { isReachable: false } },
  'text-limit': { params: { limit: 'texts' } },
  'recitation-limit': { params: { limit: 'recitations' } },
  'long-prices': {
    billing: {
      offers: [
        { planId: 'monthly', price: 'Rp 79.000,00', trial: null },
        { planId: 'yearly', price: 'Rp 399.000,00', trial: { count: 7, unit: 'day' } },
        { planId: 'lifetime', price: 'Rp 1.099.000,00', trial: null },
      ],
    },
  },
  purchasing: { billing: { purchaseDelayMs: HOUR_MS }, buttons: ['Confirm'] },
  purchased: {
    params: { limit: 'texts', blockedAction: { type: 'addText' } },
    buttons: ['Confirm'],
  },
  failed: { billing: { purchaseStatus: 'failed' }, buttons: ['Confirm'] },
  pending: { billing: { purchaseStatus: 'pending' }, buttons: ['Confirm'] },
  unverified: { billing: { purchaseStatus: 'unverified' }, buttons: ['Confirm'] },
  restored: { billing: { ownedPlans: [{ planId: 'lifetime' }] }, buttons: ['Restore purchases'] },
  'nothing-to-restore': { buttons: ['Restore purchases'] },
  subscribed: { billing: { ownedPlans: [MONTHLY_PLAN] } },
  upgrade: { billing: { ownedPlans: [MONTHLY_PLAN] }, buttons: ['Switch to lifetime'] },
};

async function openPlans(app: AppDriver, { billing = {}, params, buttons = [] }: Scenario = {}) {
  await app.page.evaluate(
    (fields: object) => void Object.assign(heartsay.fakes.billing, fields),
    billing,
  );
  await app.restart();
  await app.openScreen('Plans', params);
  for (const name of buttons) await app.pressButton(name);
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`plans-${name}`, async ({ app }) => {
    await openPlans(app, scenario);
    await captureState(app, `plans-${name}`);
  });
}

test('plans-offline', async ({ app }) => {
  await app.page.evaluate(() => (heartsay.fakes.network.isConnected = false));
  await openPlans(app, { buttons: ['Restore purchases'] });
  await captureState(app, 'plans-offline');
});

test('plans-scoring-unavailable', async ({ app }) => {
  await app.page.evaluate(() => (heartsay.fakes.recognizer.availability = 'unavailable'));
  await openPlans(app);
  await captureState(app, 'plans-scoring-unavailable');
});

test('plans-settings-card', async ({ app }) => {
  await openPlans(app, { buttons: ['Confirm', 'Done'] });
  await app.pressControl('tab', 'Settings');
  await captureState(app, 'plans-settings-card');
});
