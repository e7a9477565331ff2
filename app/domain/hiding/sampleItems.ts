/** The Park–Miller generator. Every product stays below 2^53, so it is exact on any engine. */
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Mixes integers into a generator state, so that consecutive seeds give unrelated sequences. */
function mixSeeds(seeds: readonly number[]): number {
  let hash = 0x9e3779b9;
  for (const seed of seeds) {
    hash = Math.imul(hash ^ seed, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return ((hash >>> 0) % (MODULUS - 1)) + 1;
}

/**
 * Returns up to `count` of `items` in random order, by a partial Fisher–Yates shuffle. For the same
 * `items` and `seeds`, a smaller `count` gives a prefix of a larger one's result.
 */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  seeds: readonly number[],
): Item[] {
  const remainingItems = items.slice();
  const sample: Item[] = [];
  let state = mixSeeds(seeds);
  while (sample.length < count && remainingItems.length > 0) {
    state = (state * MULTIPLIER) % MODULUS;
    const index = state % remainingItems.length;
    sample.push(remainingItems[index] as Item);
    remainingItems[index] = remainingItems[remainingItems.length - 1] as Item;
    remainingItems.pop();
  }
  return sample;
}
