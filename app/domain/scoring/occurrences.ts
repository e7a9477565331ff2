/** Maps each distinct key to its indexes in `keys`, in ascending order. */
export function indexOccurrences(keys: readonly string[]): ReadonlyMap<string, readonly number[]> {
  const occurrences = new Map<string, number[]>();
  keys.forEach((key, index) => {
    const indexes = occurrences.get(key);
    if (indexes) indexes.push(index);
    else occurrences.set(key, [index]);
  });
  return occurrences;
}

/** Binary search: returns the offset of the first of `sortedValues` that is at least `minimum`. */
export function findLowerBound(sortedValues: readonly number[], minimum: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedValues[middle] ?? minimum) < minimum) low = middle + 1;
    else high = middle;
  }
  return low;
}
