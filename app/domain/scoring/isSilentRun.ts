const MIN_DURATION_SEC = 2;

interface RunSize {
  heardWordCount: number;
  durationSec: number;
}

/** Whether a run is too empty or too short to be scored or counted. */
export function isSilentRun({ heardWordCount, durationSec }: RunSize): boolean {
  return heardWordCount === 0 || durationSec < MIN_DURATION_SEC;
}
