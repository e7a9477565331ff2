/** Android drops an utterance of about 4,000 characters or more without any callback. */
const MAX_CHUNK_LENGTH = 3_000;

/** Chinese and Japanese have no spaces, so their commas also separate chunks. */
const SEPARATORS = [' ', '，', '、'];
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Returns the longest prefix of `text` that an engine accepts, ending between words if possible. */
export function getFirstChunk(text: string): string {
  if (text.length <= MAX_CHUNK_LENGTH) return text;
  const lastIndex = MAX_CHUNK_LENGTH - 1;
  const separatorIndex = Math.max(...SEPARATORS.map((mark) => text.lastIndexOf(mark, lastIndex)));
  if (separatorIndex > 0) return text.slice(0, separatorIndex + 1);

  const splitsSurrogatePair = (text.codePointAt(lastIndex) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
  return text.slice(0, splitsSurrogatePair ? lastIndex : MAX_CHUNK_LENGTH);
}
