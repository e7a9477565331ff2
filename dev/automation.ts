import type { TextInput } from '@/domain/library/editText';
import { navigationRef } from '@/navigators/navigationRef';
import type { Services } from '@/services/Services';

import type { FakeServices } from './createFakeServices';
import { addRecitedTexts, addText, spendFreeRecitations } from './demo/arrangeLibrary';
import { loadDemoLibrary } from './demo/loadDemoLibrary';
import { saveTranscript, type TranscriptInput } from './demo/saveTranscript';
import { openStores } from './openStores';

function createAutomation(services: Services, fakes: FakeServices, restartApp: () => void) {
  return {
    fakes,
    services,
    navigationRef,
    restartApp,
    // The rest write to storage, so the app shows their changes after `restartApp`.
    openStores: () => openStores(services),
    loadDemoLibrary: () => loadDemoLibrary(services),
    addText: async (overrides: Partial<TextInput>) =>
      addText(await openStores(services), overrides),
    saveTranscript: async (input: TranscriptInput) =>
      saveTranscript(await openStores(services), input),
    addRecitedTexts: async (bodies: string[], runCount: number) =>
      addRecitedTexts(await openStores(services), bodies, runCount),
    spendFreeRecitations: async (recitationCount: number) =>
      spendFreeRecitations(await openStores(services), recitationCount),
  };
}

declare global {
  /** Drives the preview from browser tests, screenshots and the browser's console. */
  var heartsay: ReturnType<typeof createAutomation>;
}

export function exposeAutomation(...args: Parameters<typeof createAutomation>): void {
  globalThis.heartsay = createAutomation(...args);
}
