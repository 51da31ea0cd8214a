import { LIMITS, TECHNIQUES } from '@monthcast/domain';
import { z } from 'zod';
import { versionedFormat } from './format';

const preferencesSchema = z.object({
  lastOpenedId: z.string().nullable(),
  newSeriesTechnique: z.enum(TECHNIQUES),
  sortOrder: z.enum(['name', 'recent', 'miss']),
  /** By series id: an editor's horizon is a view on this device alone. */
  localHorizons: z.record(z.string(), z.int().min(1).max(LIMITS.horizon)),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesFormat = versionedFormat(preferencesSchema);
