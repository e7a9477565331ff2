import { z } from 'zod';

import { parseSlotInput } from '@/domain/text/parseSlotInput';

const SLOT_ERRORS = {
  invalidFormat: 'Enter minutes, like 5, 2.5 or 2:30.',
  tooShort: 'The shortest slot is 30 seconds.',
  tooLong: 'The longest slot is 180 minutes.',
};

/** Converts the text of a time slot field to seconds, or to null when the field is empty. */
export const slotInputSchema = z.string().transform((input, context) => {
  const result = parseSlotInput(input);
  if (result.isValid) return result.slotSeconds;
  context.addIssue(SLOT_ERRORS[result.cause]);
  return null;
});
