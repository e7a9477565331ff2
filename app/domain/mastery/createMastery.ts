import type { Mastery } from '../records/mastery';

export function createMastery(textId: string): Mastery {
  return { textId, lines: {} };
}
