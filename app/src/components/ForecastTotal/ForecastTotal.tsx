import { LIMITS, type Month } from '@monthcast/domain';
import { identity, mapValues } from 'es-toolkit';
import React from 'react';
import type { Timeline } from '../../series/year/timeline';
import { changeOnActuals, totalOf } from '../../series/year/totals';
import { nameMonths } from '../../series/year/wording';
import { formatMonth } from '../../utils/formatDate';
import {
  countOf,
  formatRounded,
  type Rounding,
} from '../../utils/formatNumber';
import { Figure } from '../Figure/Figure';
import { Select } from '../Select/Select';
import { TotalLines } from '../TotalLines/TotalLines';

interface ForecastTotalProps {
  timeline: Timeline;
  months: readonly Month[];
  unit: string;
  round?: Rounding;
  onHorizon: (horizon: number) => void;
}

const HORIZONS = Array.from({ length: LIMITS.horizon }, (_, at) => at + 1);

/** What the coming months come to, for a header. */
export const ForecastTotal: React.FC<ForecastTotalProps> = ({
  timeline,
  months,
  unit,
  round = identity,
  onHorizon,
}) => {
  const total = totalOf(timeline, months);
  const labels = {
    sum: `${nameMonths(months)} total`,
    last: `At the end of ${formatMonth(months[months.length - 1])}`,
    average: `${nameMonths(months)} average`,
  };

  return (
    total && (
      <>
        <Figure
          label={labels[timeline.totalRule]}
          figure={formatRounded(round(total.value))}
          unit={unit}
          aside={
            <Select
              label="Horizon"
              look="pill"
              options={HORIZONS.map(value => ({
                value,
                label: countOf(value, 'month'),
              }))}
              value={months.length}
              onChange={onHorizon}
            />
          }
        />
        <TotalLines
          range={total.range && mapValues(total.range, round)}
          change={changeOnActuals(timeline, total)}
        />
      </>
    )
  );
};
