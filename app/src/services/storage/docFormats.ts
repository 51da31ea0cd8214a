import {
  ACCOUNT_KINDS,
  authorSchema,
  byKind,
  CHILD_KINDS,
  KIND_RULES,
  monthSchema,
  roleSchema,
  SERIES_KINDS,
  stampSchema,
  valueSchema,
  type ChildKind,
  type RecordKind,
  type SeriesKind,
} from '@monthcast/domain';
import { isEqual, omit } from 'es-toolkit';
import { z } from 'zod';
import { emptyAccountDoc, emptySeriesDoc } from '../../records/access';
import type { AccountDoc } from '../../types/accountDoc';
import { Mark, type MonthColumn } from '../../types/records';
import type { SeriesDoc } from '../../types/seriesDoc';
import { columnSchema, columnToData } from './columnFormat';
import { versionedFormat } from './format';
import {
  savedForecastFromData,
  savedForecastToData,
} from './savedForecastFormat';

const isColumn = (kind: RecordKind) => KIND_RULES[kind].layout === 'months';

const recordSchemaOf = (kind: RecordKind) =>
  z.object({
    ...KIND_RULES[kind].schema.shape,
    mark: z.enum(Mark),
    unsent: z
      .object({
        baseStamp: stampSchema,
        replaced: z.record(z.string(), z.array(z.unknown())),
      })
      .optional(),
    unknown: z.record(z.string(), z.unknown()).optional(),
  });

/** A kind is absent from an entry that is older than it, or has none of it. */
const listsOf = <Kind extends RecordKind>(kinds: Kind[]) =>
  byKind(kinds, kind =>
    z.optional<z.ZodType>(
      isColumn(kind) ? columnSchema : z.array(recordSchemaOf(kind)),
    ),
  );

const heldSchemaOf = (kind: SeriesKind) =>
  isColumn(kind)
    ? z.object({
        month: monthSchema,
        value: valueSchema.nullable(),
        updatedAt: stampSchema,
        mark: z.enum(Mark),
      })
    : recordSchemaOf(kind);

const outsideChangeSchema = z.union(
  SERIES_KINDS.map(kind =>
    z.object({
      kind: z.literal(kind),
      before: heldSchemaOf(kind).nullable(),
      after: heldSchemaOf(kind),
      author: authorSchema.nullable(),
      lost: z.boolean(),
    }),
  ),
);

const withNamedRows = (data: unknown): unknown => {
  const { series, savedForecasts } = Object(data);
  return Array.isArray(savedForecasts)
    ? {
        ...Object(data),
        savedForecasts: savedForecasts.map(row =>
          savedForecastFromData(row, series?.id),
        ),
      }
    : data;
};

const namedDocSchema = z
  .strictObject({
    series: recordSchemaOf('series'),
    ...listsOf(CHILD_KINDS),
    link: z
      .object({
        accountId: z.string(),
        role: roleSchema,
        shared: z.boolean(),
        readOnly: z.boolean(),
        sent: z.boolean(),
        changes: z.array(outsideChangeSchema).optional(),
        overrideAuthors: z
          .record(
            z.string(),
            z.object({ author: authorSchema, updatedAt: stampSchema }),
          )
          .optional(),
      })
      .nullable(),
    restoredAs: roleSchema.nullable(),
    otherCopies: z.array(z.lazy(() => seriesDocSchema)),
  })
  .transform(
    stored =>
      ({
        ...emptySeriesDoc(stored.series as SeriesDoc['series']),
        ...stored,
      }) as SeriesDoc,
  );

const seriesDocSchema: z.ZodType<SeriesDoc> = z.preprocess(
  withNamedRows,
  namedDocSchema,
);

const kindToData = (doc: SeriesDoc, kind: ChildKind): unknown => {
  if (kind === 'savedForecasts') {
    return doc[kind].map(savedForecastToData);
  }
  return isColumn(kind) ? columnToData(doc[kind] as MonthColumn) : doc[kind];
};

const seriesDocToData = (doc: SeriesDoc): unknown => {
  const empty = emptySeriesDoc(doc.series);
  return {
    ...omit(doc, CHILD_KINDS),
    ...byKind(
      CHILD_KINDS.filter(kind => !isEqual(doc[kind], empty[kind])),
      kind => kindToData(doc, kind),
    ),
    otherCopies: doc.otherCopies.map(seriesDocToData),
  };
};

export const seriesFormat = versionedFormat(seriesDocSchema, {
  toData: seriesDocToData,
  migrations: [
    ({ series, seriesMark, link, ...lists }) => ({
      ...lists,
      series: { ...Object(series), mark: seriesMark },
      // Version 1 linked a series at its first push.
      link: link && { ...link, sent: true },
      // It did not note whether a series came from a backup, so any may have.
      restoredAs: Object(series).ownerId === null ? 'owner' : null,
      otherCopies: [],
    }),
  ],
});

export const accountFormat = versionedFormat(
  z
    .strictObject({
      accountId: z.string().nullable(),
      ...listsOf(ACCOUNT_KINDS),
    })
    .transform(
      stored => ({ ...emptyAccountDoc(null), ...stored }) as AccountDoc,
    ),
);
