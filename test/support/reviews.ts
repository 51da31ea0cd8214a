import { randomUUID } from 'node:crypto';
import { addMonths, midMonthDate, runToEnd } from '@monthcast/domain';
import { forecastSteps } from '../../app/src/forecast';
import { newDoc } from '../../app/src/series/edits';
import { requestOf } from '../../app/src/series/forecastInput';
import { savingForecasts } from '../../app/src/series/review/saved';
import { setActuals } from '../../app/src/series/soFar';

/** Histories end in December 2026, and their series are made in January. */
export const JAN = '2027-01';

export const timeIn = month => midMonthDate(month).getTime();

export const forecastOf = doc => runToEnd(forecastSteps(requestOf(doc)));

export const docWith = (
  values,
  { name = 'Sales', unit = 'units', technique = 'auto' } = {},
) => {
  const startMonth = addMonths(JAN, -values.length);
  return setActuals(
    values.map((value, at) => ({ month: addMonths(startMonth, at), value })),
  )(
    newDoc(
      { id: randomUUID(), name, unit, startMonth, technique },
      timeIn(JAN),
    ),
    timeIn(JAN),
  );
};

/** Enters values for months in a row, in one visit in the month after the last. */
export const closed = (doc, first, ...values) => {
  const thisMonth = addMonths(first, values.length);
  const standing = {
    doc,
    forecastOf: () => forecastOf(doc),
    thisMonth,
    yearStart: 1,
  };
  return values.reduce(
    (edited, value, at) =>
      savingForecasts(
        setActuals([{ month: addMonths(first, at), value }]),
        standing,
      )(edited, timeIn(thisMonth)),
    doc,
  );
};
