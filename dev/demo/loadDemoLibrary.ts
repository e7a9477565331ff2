import { serializeBackup } from '@/domain/backup/serializeBackup';
import type { TextArchive } from '@/domain/library/LibraryEntry';
import { createEntry } from '@/domain/library/createEntry';
import { addDays, toInstant, toLocalDate } from '@/domain/scheduling/localDate';
import type { Services } from '@/services/Services';
import { getParsedText } from '@/stores/getParsedText';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { DEMO_TEXTS, type DemoText } from './demoTexts';
import { saveTranscript } from './saveTranscript';
import { createFakeServices } from '../createFakeServices';
import { openStores } from '../openStores';

const TEXT_AGE_DAYS = 6;

/** Builds the history in scratch storage and imports it, so that it uses no free recitation. */
export async function loadDemoLibrary(services: Services): Promise<void> {
  const now = new Date();
  const scratchStores = await openStores(createFakeServices());
  const archives = DEMO_TEXTS.map((demoText) => createArchive(demoText, now));
  const { importBackup, exportBackup } = scratchStores.library.getState();
  await importBackup(serializeBackup(archives, { includeHeardWords: true, now }).content);

  for (const { id: textId, body, runs } of DEMO_TEXTS) {
    const { words } = getParsedText({ body });
    for (const [runIndex, { daysAgo, dropInterval, spokenShare }] of runs.entries()) {
      const spokenWords = words
        .slice(0, words.length * spokenShare)
        .filter((_, wordIndex) => (wordIndex + 1) % dropInterval !== 0);
      await saveTranscript(scratchStores, {
        textId,
        transcript: spokenWords.map(({ text }) => text).join(' '),
        startedAt: addMinutes(
          toInstant(addDays(toLocalDate(now), -daysAgo), '19:00'),
          10 * runIndex,
        ),
      });
    }
  }

  const backup = await exportBackup({ includeHeardWords: true });
  const stores = await openStores(services);
  await stores.library.getState().importBackup(backup.content);
  await stores.settings.getState().updateSettings({ hasSeenWelcome: true });
}

function createArchive(
  { id, title, body, daysUntilTalk, slotSeconds }: DemoText,
  now: Date,
): TextArchive {
  const createdAt = subDays(now, TEXT_AGE_DAYS).toISOString();
  const entry = createEntry({
    id,
    title,
    body,
    revisionId: `${id}-revision`,
    wordCount: getParsedText({ body }).words.length,
    locale: 'en-US',
    createdAt,
    updatedAt: createdAt,
    talkAt:
      daysUntilTalk === null
        ? null
        : { date: addDays(toLocalDate(now), daysUntilTalk), time: null },
    slotSeconds,
    remindersOn: false,
    isSample: false,
    acceptedSpellings: [],
    lastHidingMode: null,
  });
  return { ...entry, revisions: [], recitationDetails: [], practiceSessions: [] };
}
