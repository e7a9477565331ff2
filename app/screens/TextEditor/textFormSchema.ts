import { z } from 'zod';

import { formatNumber } from '@/components/formatCount';
import { slotInputSchema } from '@/components/slotInputSchema';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, textSchema } from '@/domain/records/text';
import { parseText } from '@/domain/text/parseText';

const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;

export function getBodyLengthError(body: string): string | undefined {
  if (body.length <= MAX_BODY_LENGTH) return undefined;
  return `That's ${formatNumber(body.length - MAX_BODY_LENGTH)} over the limit of ${formatNumber(MAX_BODY_LENGTH)} characters. Shorten it, or split it into two talks.`;
}

function getBodyError(body: string): string | undefined {
  if (body.length > MAX_BODY_LENGTH) return getBodyLengthError(body);
  if (!VISIBLE_CHARACTER.test(body)) return 'Paste or type the text you want to learn.';
  if (parseText(body).words.length > 0) return undefined;
  return "There are no words to say here. Headings and cues in [brackets] aren't spoken.";
}

export const textFormSchema = z
  .object({
    title: z
      .string()
      .overwrite((title) => title.replace(/\s+/g, ' ').trim())
      .regex(VISIBLE_CHARACTER, 'Give your talk a title.')
      .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`),
    body: z.string().superRefine((body, context) => {
      const message = getBodyError(body);
      if (message) context.addIssue(message);
    }),
    slot: slotInputSchema,
    talkAt: textSchema.shape.talkAt,
    remindersOn: textSchema.shape.remindersOn,
    locale: textSchema.shape.locale,
  })
  .transform(({ slot, ...fields }) => ({ ...fields, slotSeconds: slot }));

export type TextFormValues = z.input<typeof textFormSchema>;
