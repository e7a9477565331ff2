/** Formats a time of day in the device's locale: "6:00 PM" or "18:00". */
export function formatClockTime(instant: Date): string {
  return instant.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
