import { computeReadiness } from '@/domain/scheduling/computeReadiness';
import { buildTextInput } from '@dev/demo/buildTextInput';

import { buildRecitationInput } from '../../__tests__/support/inputs';
import { launchStores } from '../../__tests__/support/launchStores';
import { getParsedText } from '../../getParsedText';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) }));

describe('readiness after a word-perfect run', () => {
  it.each([
    ['the title', 100, { title: 'Renamed' }],
    ['the body', undefined, { body: 'one two three five' }],
  ])('and an edit of %s is %s', async (_, expectedReadinessPct, changes) => {
    const { actions, items } = await launchStores();
    const text = await actions.addText(buildTextInput());
    await actions.saveRecitation(buildRecitationInput(text, text.body));

    await actions.updateText(text.id, changes);

    const entry = (await launchStores({ items })).getEntry(text.id);
    expect(computeReadiness({ ...entry, today: '2026-03-10' })?.readinessPct).toBe(
      expectedReadinessPct,
    );
  });
});

describe('getParsedText', () => {
  it('keeps the parsed body of a text whose title changes', async () => {
    const { actions } = await launchStores();
    const text = await actions.addText(buildTextInput());
    const parsedText = getParsedText(text);

    await actions.updateText(text.id, { title: 'Renamed' });

    expect(getParsedText(text)).toBe(parsedText);
  });

  it('evicts a body that has left the library', async () => {
    const { actions } = await launchStores();
    const text = await actions.addText(buildTextInput());
    const parsedText = getParsedText(text);

    await actions.updateText(text.id, { body: 'five six' });

    expect(getParsedText(text)).not.toBe(parsedText);
  });
});
