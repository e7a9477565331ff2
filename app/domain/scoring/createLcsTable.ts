/**
 * Answers questions about L(t, h), the length of the longest common subsequence (LCS) of the text
 * from index t and the transcript from index h.
 */
export interface LcsTable {
  /** Whether L(textIndex, heardIndex + 1) equals L(textIndex, heardIndex). */
  canSkipHeardWord: (textIndex: number, heardIndex: number) => boolean;
  /** Whether L(textEnd, heardIndex) equals L(textStart, heardIndex). */
  canSkipTextWords: (textStart: number, textEnd: number, heardIndex: number) => boolean;
}

/**
 * Builds the table with the bit-parallel LCS algorithm of Allison and Dix.
 *
 * Along a row of the usual matrix, L changes by 0 or 1, so a row fits in one BigInt with a bit for
 * each text word, and a few BigInt operations give the next row. The inner loop thus runs in the
 * engine's native code, and its cost does not depend on how similar or repetitive the inputs are.
 * Hermes limits a BigInt to 65,536 bits, which is above the word count of any body.
 *
 * @param textOccurrences The indexes of each key in the text.
 */
export function createLcsTable(
  textOccurrences: ReadonlyMap<string, readonly number[]>,
  textLength: number,
  heardKeys: readonly string[],
): LcsTable {
  // The last text word has the lowest bit, so a text suffix is a number of low bits.
  const bitsByKey = new Map<string, bigint>();
  for (const [key, indexes] of textOccurrences) {
    bitsByKey.set(
      key,
      indexes.reduce((bits, index) => bits | (1n << BigInt(textLength - 1 - index)), 0n),
    );
  }

  // In `rows[h]`, the bit of text word t is set when L(t, h) is greater than L(t + 1, h).
  const rows = new Array<bigint>(heardKeys.length);
  let row = 0n;
  for (let heardIndex = heardKeys.length - 1; heardIndex >= 0; heardIndex -= 1) {
    const keyBits = bitsByKey.get(heardKeys[heardIndex] ?? '');
    if (keyBits !== undefined) {
      const candidates = keyBits | row;
      row = candidates & (candidates ^ (candidates - ((row << 1n) | 1n)));
    }
    rows[heardIndex] = row;
  }

  const getSuffixBits = (textIndex: number, heardIndex: number) =>
    BigInt.asUintN(textLength - textIndex, rows[heardIndex] ?? 0n);

  return {
    // A heard word only moves bits down, unless it lengthens the LCS and so adds a highest bit.
    canSkipHeardWord: (textIndex, heardIndex) =>
      getSuffixBits(textIndex, heardIndex) <= getSuffixBits(textIndex, heardIndex + 1),
    canSkipTextWords: (textStart, textEnd, heardIndex) =>
      getSuffixBits(textStart, heardIndex) === getSuffixBits(textEnd, heardIndex),
  };
}
