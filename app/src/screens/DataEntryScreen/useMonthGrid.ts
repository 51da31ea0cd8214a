import {
  addMonths,
  monthsFrom,
  toMonth,
  yearOf,
  type Month,
} from '@monthcast/domain';
import { clamp } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useEdit } from '../../hooks/useEdit';
import { lastActualOf } from '../../records/column';
import { checkRoomForMonth } from '../../series/edits';
import { historyMonthsOf } from '../../series/history';
import { soFarsOf } from '../../series/soFar';
import type { SeriesDoc } from '../../types/seriesDoc';

/** Every month is a text field, so a long history is shown a few years at a time. */
const YEARS_AT_A_TIME = 4;

export interface FocusRequest {
  month: Month;
}

const endsOf = (months: Month[]): [Month, Month] => {
  const sorted = months.slice().sort();
  return [sorted[0], sorted[sorted.length - 1]];
};

const spanOf = (doc: SeriesDoc): [Month, Month] =>
  endsOf([
    doc.series.startMonth,
    ...historyMonthsOf(doc),
    ...soFarsOf(doc).map(({ month }) => month),
  ]);

/**
 * Which months Data Entry shows, and which of them should take the keypad. It
 * opens on the start month to the last actual, and only grows while it is open.
 */
export const useMonthGrid = (doc: SeriesDoc) => {
  const edit = useEdit(doc.series.id);
  const [reached, setReached] = useState(() => spanOf(doc));
  const [first, last] = endsOf([...reached, ...spanOf(doc)]);
  if (first !== reached[0] || last !== reached[1]) {
    setReached([first, last]);
  }
  const [shown, setShown] = useState({
    from: yearOf(last) - YEARS_AT_A_TIME + 1,
    to: Infinity,
  });
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(
    lastActualOf(doc.observations) || soFarsOf(doc).length > 0
      ? null
      : { month: first },
  );

  /** Adds the month if need be, with any gap before it, and moves there. */
  const goTo = useCallback(
    (month: Month) => {
      if (!edit(checkRoomForMonth(month))) {
        return;
      }
      const year = yearOf(month);
      setReached(ends => endsOf([...ends, month]));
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
  };
};
