import { TECHNIQUES } from '@monthcast/domain';
import { z } from 'zod';
import { versionedFormat } from './format';
import { docSchema, packDoc } from './seriesFormat';

export const BACKUP_KIND = 'Monthcast backup';

export const backupFormat = versionedFormat(
  1,
  z.object({
    kind: z.literal(BACKUP_KIND),
    newSeriesTechnique: z.enum(TECHNIQUES),
    series: z.array(docSchema),
  }),
  backup => ({ ...backup, series: backup.series.map(packDoc) }),
);
