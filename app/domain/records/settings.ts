import { z } from 'zod';

import { localeSchema } from './fields';

export const settingsSchema = z.object({
  /** The language of new texts, as a BCP 47 tag. */
  locale: localeSchema,
  theme: z.enum(['system', 'light', 'dark']),
  reminderHour: z.int().min(0).max(23),
  passageTextSize: z.enum(['small', 'medium', 'large', 'extraLarge']),
  hasSeenWelcome: z.boolean(),
  hasRequestedNotifications: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
