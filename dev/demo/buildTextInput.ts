import type { TextInput } from '@/domain/library/editText';

export function buildTextInput(overrides: Partial<TextInput> = {}): TextInput {
  return {
    title: 'Counting',
    body: 'one two three four',
    locale: 'en-US',
    talkAt: null,
    slotSeconds: null,
    remindersOn: false,
    ...overrides,
  };
}
