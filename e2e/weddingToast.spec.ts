import { test } from './support/test';
import { addFirstTalk, reciteTranscript } from './support/userSteps';

const TOAST =
  'May your days be long, your arguments short, and your map never finished. To Maya and Daniel!';

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime(new Date(2027, 5, 4, 21));
  await page.evaluate(() => (heartsay.fakes.network.isConnected = false));
  await addFirstTalk(app, { title: 'Wedding toast', body: TOAST, daysUntilTalk: 1, slot: '0:30' });
});

test('a good run offline uses one free recitation', async ({ app }) => {
  await app.pressButton('Recite');

  await reciteTranscript(app, TOAST);

  await app.expectText('Used 1 free recitation · 9 left');
});

test('a good run from Review empties the queue', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressControl('tab', 'Review, 1 due');
  await app.pressButton('Recite Wedding toast');

  await reciteTranscript(app, TOAST);
  await app.pressButton('Done');

  await app.expectText("Nothing due — you're on track.");
});

test('the Library says "today" the next morning', async ({ app, page }) => {
  await app.pressButton('Back');
  await app.expectText(/^tomorrow ·/);

  await page.clock.setSystemTime(new Date(2027, 5, 5, 8));
  await page.evaluate(() => heartsay.fakes.appLifecycle.setState('active'));

  await app.expectText(/^today ·/);
});
