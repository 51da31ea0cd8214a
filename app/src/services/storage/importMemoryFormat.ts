import { monthSchema } from '@monthcast/domain';
import { z } from 'zod';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  FISCAL_YEARS,
  GRAINS,
  METHODS,
  ROLES,
  SKIPS,
  TREATMENTS,
} from '../../tables';
import { CAVEATS, type ImportMemory } from '../../types/importMemory';
import { versionedFormat } from './format';

const mappingSchema = z.object({
  headerRow: z.int(),
  across: z.boolean(),
  used: z.boolean(),
  columns: z.array(
    z.object({
      id: z.string(),
      role: z.enum(ROLES),
      method: z.enum(METHODS),
      taken: z.boolean(),
      currencyId: z.string().nullable(),
      carried: z.boolean(),
      treatments: z.array(z.tuple([z.string(), z.enum(TREATMENTS)])),
    }),
  ),
  grain: z.enum(GRAINS),
  skips: z.array(z.enum(SKIPS)),
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  decimalMark: z.enum(DECIMAL_MARKS).nullable(),
  fiscalYear: z.enum(FISCAL_YEARS).nullable(),
  year: z.int().nullable(),
  literal: z.boolean(),
});

const text = z.string();

// As a list, so that 10,000 links stay under the 2 MB that Android can read.
const linkSchema = z
  .tuple([
    text,
    text,
    text,
    text,
    text.nullable(),
    z.boolean(),
    z.enum(CAVEATS).nullable(),
    z.int(),
  ])
  .transform(
    ([measure, key, labels, origin, seriesId, ticked, caveat, source]) => ({
      measure,
      key,
      labels,
      origin,
      seriesId,
      ticked,
      caveat,
      source,
    }),
  );

export const importMemoryFormat = versionedFormat<ImportMemory>(
  z.object({
    id: text,
    usedAt: z.number(),
    layout: z.array(text),
    file: text,
    mapping: mappingSchema,
    links: z.array(linkSchema),
    partMonths: z.array(
      z.object({
        month: monthSchema,
        firstDay: z.int(),
        lastDay: z.int(),
        dayCount: z.int(),
        imported: z.boolean(),
      }),
    ),
  }),
  {
    toData: memory => ({
      ...memory,
      links: memory.links.map(link => [
        link.measure,
        link.key,
        link.labels,
        link.origin,
        link.seriesId,
        link.ticked,
        link.caveat,
        link.source,
      ]),
    }),
  },
);
