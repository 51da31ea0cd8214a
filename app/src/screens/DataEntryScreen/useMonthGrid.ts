import {
  addMonths,
  monthsBetween,
  monthsFrom,
  toMonth,
  yearOf,
  type Month,
} from '@monthcast/domain';
import { useCallback, useState } from 'react';
import { useEdit } from '../../hooks/useEdit';
import { lastActualOf } from '../../series/column';
import { dropOuterGaps, reachMonth } from '../../series/edits';
import type { SeriesDoc } from '../../types/seriesDoc';
import { clamp } from '../../utils/clamp';

/** Every month is a text field, so a long history is shown a few years at a time. */
const YEARS_AT_A_TIME = 4;

export interface FocusRequest {
  month: Month;
}

const spanOf = ({ series, observations }: SeriesDoc): [Month, Month] => {
  const { start, values } = observations;
  const ends =
    values.length > 0 ? [start, addMonths(start, values.length - 1)] : [];
  const months = [series.startMonth, ...ends].sort();
  return [months[0], months[months.length - 1]];
};

/** Which months Data Entry shows, and which of them should take the keypad. */
export const useMonthGrid = (doc: SeriesDoc) => {
  const edit = useEdit(doc.series.id);
  const [first, last] = spanOf(doc);
  const [shown, setShown] = useState({
    from: yearOf(last) - YEARS_AT_A_TIME + 1,
    to: Infinity,
  });
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(
    lastActualOf(doc.observations) ? null : { month: first },
  );

  /** Adds the month if need be, with any gap before it, and moves there. */
  const goTo = useCallback(
    (month: Month) => {
      if (!edit(reachMonth(month))) {
        return;
      }
      const year = yearOf(month);
      setShown(({ from, to }) =>
        year >= from - YEARS_AT_A_TIME &&
        year <= Math.min(to + 1, from + 4 * YEARS_AT_A_TIME)
          ? { from: Math.min(from, year), to: Math.max(to, year) }
          : { from: year, to: year + 1 },
      );
      setFocusRequest({ month });
    },
    [edit],
  );
  const goAfter = useCallback(
    (month: Month) => goTo(addMonths(month, 1)),
    [goTo],
  );

  const from = clamp(shown.from, yearOf(first), yearOf(last));
  const to = clamp(shown.to, from, yearOf(last));
  const years = Array.from({ length: to - from + 1 }, (_, at) => ({
    year: from + at,
    months: monthsFrom(toMonth(from + at, 1), 12).filter(
      month => month >= first && month <= last,
    ),
  }));
  const emptyAtEnds =
    monthsBetween(first, last) - monthsBetween(...spanOf(dropOuterGaps(doc)));

  return {
    first,
    last,
    years,
    focusRequest,
    goTo,
    goAfter,
    showEarlier:
      from > yearOf(first) &&
      (() => setShown({ ...shown, from: from - YEARS_AT_A_TIME })),
    showLater:
      to < yearOf(last) &&
      (() => setShown({ ...shown, to: to + YEARS_AT_A_TIME })),
    // One empty month is just where Next left off.
    removeEmptyMonths: emptyAtEnds > 1 && (() => edit(dropOuterGaps)),
  };
};
