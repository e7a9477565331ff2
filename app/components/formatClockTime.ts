/** Formats a time of day in the device's locale: "6:00 PM" or "18:00". It never wraps. */
export function formatClockTime(instant: Date): string {
  return instant
    .toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })
    .replaceAll(' ', '\u00A0');
}
