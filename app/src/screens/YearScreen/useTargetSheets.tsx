import type { Month } from '@monthcast/domain';
import React from 'react';
import { ValueSheet } from '../../components/ValueSheet';
import { useOverlay } from '../../hooks/useOverlay';
import { monthlyTargetsOf } from '../../series/year/targets';
import type { Timeline } from '../../series/year/timeline';
import type { Year } from '../../series/year/year';
import type { MonthValue } from '../../types/records';
import { formatMonth, formatYear } from '../../utils/formatDate';
import { TargetSheet } from './TargetSheet';

export type SaveTargets = (
  entries: readonly MonthValue[],
  message: string,
) => void;

/** Gives the functions that open the sheets for a year's target and a month's. */
export const useTargetSheets = (onSave: SaveTargets | undefined) => {
  const open = useOverlay();

  const save = (entries: readonly MonthValue[], period: string) => {
    const isSet = entries.some(({ value }) => value !== null);
    onSave?.(entries, `Target for ${period} ${isSet ? 'set' : 'removed'}`);
  };

  const openYearTarget = (timeline: Timeline, year: Year) =>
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

  const openMonthTarget = (timeline: Timeline, month: Month) =>
    open(
      <ValueSheet
        title={formatMonth(month)}
        label="Target"
        hint="The year’s target follows from its months."
        signed={timeline.signed}
        value={timeline.targetAt(month)}
        onSave={({ value = null }) =>
          save([{ month, value }], formatMonth(month))
        }
      />,
    );

  return { openYearTarget, openMonthTarget };
};
