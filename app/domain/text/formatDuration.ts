function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `2:06` or `1:02:03`. A fraction of a second is dropped, and a negative value is 0. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSeconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
