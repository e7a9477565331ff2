import { createStore } from 'zustand/vanilla';

import type { LibraryEntry, RecitationResult } from '@/domain/library/LibraryEntry';
import type { TextInput } from '@/domain/library/editText';
import type { RecitationInput } from '@/domain/library/recordRecitation';
import type { HidingMode } from '@/domain/records/fields';
import type { Recitation } from '@/domain/records/recitation';
import type { TextRecord } from '@/domain/records/text';
import type { SharedFile } from '@/services/BackupFiles';

import { createTaskQueue } from './createTaskQueue';
import type { LibraryContext, LibraryDependencies } from './library/LibraryContext';
import { exportBackup, importBackup, type ImportReport } from './library/backupActions';
import {
  loadRecitationDetail,
  saveRecitation,
  toggleCorrection,
} from './library/recitationActions';
import {
  type PracticeRoundInput,
  savePracticeRound,
  saveTimedRun,
  type TimedRunInput,
} from './library/rehearsalActions';
import {
  addSampleText,
  addText,
  deleteText,
  setLastHidingMode,
  updateText,
} from './library/textActions';
import { retainParsedTexts } from './parsedTextCache';

/**
 * Actions run one at a time and change the state only after their write succeeds. A rejected
 * action has changed nothing and can be retried; only `importBackup` can be partly applied.
 */
export interface LibraryState {
  /** By text id, in no particular order. An entry keeps its identity until it changes. */
  entries: ReadonlyMap<string, LibraryEntry>;
  /** The stored records found to be damaged or from a newer version. They are left untouched. */
  unreadableRecordCount: number;
  load: () => Promise<void>;
  /** Rejects with a `TextLimitError` at the free limit. */
  addText: (input: TextInput) => Promise<TextRecord>;
  /** Resolves to the existing sample if there is one. Otherwise like `addText`. */
  addSampleText: () => Promise<TextRecord>;
  updateText: (textId: string, changes: Partial<TextInput>) => Promise<void>;
  deleteText: (textId: string) => Promise<void>;
  setLastHidingMode: (textId: string, mode: HidingMode) => Promise<void>;
  /** Stores the run, the usage, the schedule and the mastery. A repeated `id` changes nothing. */
  saveRecitation: (input: RecitationInput) => Promise<Recitation>;
  loadRecitationDetail: (textId: string, recitationId: string) => Promise<RecitationResult>;
  /** "I said this". Rejects unless the run is the text's latest and the word was substituted. */
  toggleCorrection: (
    textId: string,
    recitationId: string,
    wordIndex: number,
  ) => Promise<RecitationResult>;
  savePracticeRound: (input: PracticeRoundInput) => Promise<void>;
  /** A repeated `id` replaces that run. */
  saveTimedRun: (input: TimedRunInput) => Promise<void>;
  /** Rejects with a `BackupError` when the file would be too large to import. */
  exportBackup: (options: { includeHeardWords: boolean }) => Promise<SharedFile>;
  /**
   * Rejects with a `BackupError` before any record is written when the file is refused. After a
   * failed write the texts imported so far remain, and importing again completes the rest.
   */
  importBackup: (content: string) => Promise<ImportReport>;
}

async function loadLibrary({ storage, setEntries }: LibraryContext): Promise<void> {
  await storage.library.tryRemoveOrphans();
  const entries = await storage.library.readEntries();
  setEntries(new Map(entries.map((entry) => [entry.text.id, entry])));
}

export function createLibraryStore(dependencies: LibraryDependencies) {
  const enqueueTask = createTaskQueue();

  return createStore<LibraryState>()((set, get) => {
    const context: LibraryContext = {
      ...dependencies,
      getEntries: () => get().entries,
      setEntries: (entries) => {
        retainParsedTexts([...entries.values()].map(({ text }) => text.body));
        set({ entries });
      },
    };

    function updateUnreadableCount(): void {
      const unreadableRecordCount = dependencies.storage.getUnreadableCount();
      if (unreadableRecordCount !== get().unreadableRecordCount) set({ unreadableRecordCount });
    }

    function bindAction<Args extends unknown[], Result>(
      action: (context: LibraryContext, ...args: Args) => Promise<Result>,
    ) {
      return (...args: Args) =>
        enqueueTask(() => action(context, ...args).finally(updateUnreadableCount));
    }

    return {
      entries: new Map(),
      unreadableRecordCount: 0,
      load: bindAction(loadLibrary),
      addText: bindAction(addText),
      addSampleText: bindAction(addSampleText),
      updateText: bindAction(updateText),
      deleteText: bindAction(deleteText),
      setLastHidingMode: bindAction(setLastHidingMode),
      saveRecitation: bindAction(saveRecitation),
      loadRecitationDetail: bindAction(loadRecitationDetail),
      toggleCorrection: bindAction(toggleCorrection),
      savePracticeRound: bindAction(savePracticeRound),
      saveTimedRun: bindAction(saveTimedRun),
      exportBackup: bindAction(exportBackup),
      importBackup: bindAction(importBackup),
    };
  });
}
