import { LIMITS, TECHNIQUES } from '@monthcast/domain';
import { z } from 'zod';
import { versionedFormat } from './format';

const preferencesSchema = z.object({
  lastOpenedId: z.string().nullable(),
  /** Without a pin, the home screen leads with the first of these that exists. */
  headlineIds: z.array(z.string()).default([]),
  newSeriesTechnique: z.enum(TECHNIQUES),
  sortOrder: z.enum(['name', 'recent', 'miss']),
  /** By series id: an editor's horizon is a view on this device alone. */
  localHorizons: z.record(z.string(), z.int().min(1).max(LIMITS.horizon)),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesFormat = versionedFormat(preferencesSchema);
