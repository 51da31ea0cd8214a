import type { Month } from '@monthcast/domain';
import React from 'react';
import { ValueSheet } from '../../components/ValueSheet';
import { useEdit } from '../../hooks/useEdit';
import { useOverlay } from '../../hooks/useOverlay';
import { setValues } from '../../series/edits';
import { monthlyTargetsOf } from '../../series/year/targets';
import type { Timeline } from '../../series/year/timeline';
import type { Year } from '../../series/year/year';
import type { MonthValue } from '../../types/records';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatMonth, formatYear } from '../../utils/formatDate';
import { TargetSheet } from './TargetSheet';

/** Gives the functions that open the sheets for a year's target and a month's. */
export const useTargetSheets = (doc: SeriesDoc, timeline: Timeline) => {
  const open = useOverlay();
  const edit = useEdit(doc.series.id);
  const save = (entries: readonly MonthValue[], period: string) => {
    const isSet = entries.some(({ value }) => value !== null);
    edit(setValues('targets', entries), {
      message: `Target for ${period} ${isSet ? 'set' : 'removed'}`,
    });
  };

  const openYearTarget = (year: Year) =>
    open(
      <TargetSheet
        timeline={timeline}
        year={year}
        onSave={choice =>
          save(
            choice
              ? monthlyTargetsOf(timeline, year.months, choice)
              : year.months.map(month => ({ month, value: null })),
            formatYear(year.first),
          )
        }
      />,
    );

  const openMonthTarget = (month: Month) =>
    open(
      <ValueSheet
        title={formatMonth(month)}
        label="Target"
        hint="The year’s target follows from its months."
        value={timeline.targetAt(month)}
        onSave={value => save([{ month, value }], formatMonth(month))}
      />,
    );

  return { openYearTarget, openMonthTarget };
};
