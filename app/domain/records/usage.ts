import { z } from 'zod';

import { countSchema } from './fields';

export const usageSchema = z.object({ freeRecitationsUsed: countSchema });
export type Usage = z.infer<typeof usageSchema>;
