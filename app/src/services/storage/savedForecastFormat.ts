import { isMonth, monthKeyId } from '@monthcast/domain';
import type { SeriesDoc } from '../../types/seriesDoc';

// Every series gains one a month, so each is stored as a row without names.

type Held = SeriesDoc['savedForecasts'][number];

/** Its id follows from its month, and its series is the one that it is stored in. */
export const savedForecastToData = (saved: Held): unknown => {
  const { range, outlook } = saved;
  return saved.deleted || saved.unsent || saved.unknown
    ? saved
    : [
        saved.month,
        saved.updatedAt,
        saved.mark,
        saved.final,
        saved.generated,
        saved.upliftPct,
        Number(saved.overridden),
        range && [range.low, range.high],
        outlook && [outlook.first, outlook.rule, outlook.value],
      ];
};

/** Gives a row its names again, for the schema to check. */
export const savedForecastFromData = (
  data: unknown,
  seriesId: unknown,
): unknown => {
  if (!Array.isArray(data) || !isMonth(data[0])) {
    return data;
  }
  const [
    month,
    updatedAt,
    mark,
    final,
    generated,
    upliftPct,
    overridden,
    range,
    outlook,
  ] = data;
  return {
    id: monthKeyId(month),
    seriesId,
    month,
    updatedAt,
    mark,
    deleted: false,
    final,
    generated,
    upliftPct,
    overridden: overridden === 1,
    range: range && { low: range[0], high: range[1] },
    outlook: outlook && {
      first: outlook[0],
      rule: outlook[1],
      value: outlook[2],
    },
  };
};
