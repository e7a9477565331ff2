import { FREE_TEXT_LIMIT } from '../entitlement/limits';

/** Adding a text rejects with this error when the free plan has no text slot left. */
export class TextLimitError extends Error {
  constructor() {
    super(`The free plan allows at most ${FREE_TEXT_LIMIT} texts`);
  }
}
