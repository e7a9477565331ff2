/** Compares by value. The keys must be in the same order, as they are after parsing by one schema. */
export function isSameRecord<T>(first: T, second: T): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
