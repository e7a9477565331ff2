import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { RunSetup } from '@/domain/recite/RunSetup';
import type { TrackedPosition } from '@/domain/tracking/createPositionTracker';

import type { RunController } from './RunController';
import type { RunState } from './runState';

export const RunContext = createContext<RunController | null>(null);

export function useRunController(): RunController {
  const controller = useContext(RunContext);
  if (!controller) throw new Error('useRunController must be called under a RunContext provider');
  return controller;
}

export function useRunState<T>(selector: (state: RunState) => T): T {
  return useStore(useRunController().store, selector);
}

export function usePosition({ wordRange }: RunSetup): TrackedPosition {
  const position = useRunState((state) => state.position);
  return position ?? { nextWordIndex: wordRange.start, spokenIndexes: new Set() };
}
