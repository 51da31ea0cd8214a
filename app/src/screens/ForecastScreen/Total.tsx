import { LIMITS } from '@monthcast/domain';
import { mapValues } from 'es-toolkit';
import React from 'react';
import { Figure } from '../../components/Figure';
import { Select } from '../../components/Select';
import { TotalLines } from '../../components/TotalLines';
import type { Plan } from '../../forecast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import type { Timeline } from '../../series/year/timeline';
import { changeOnActuals, totalOf } from '../../series/year/totals';
import { nameMonths } from '../../series/year/wording';
import { setHorizon } from '../../store/thunks/series';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { countOf, formatRounded, roundingFor } from '../../utils/formatNumber';

interface TotalProps extends SeriesProps {
  plan: Plan;
  timeline: Timeline;
}

const HORIZONS = Array.from({ length: LIMITS.horizon }, (_, at) => at + 1);

export const Total: React.FC<TotalProps> = ({ doc, plan, timeline }) => {
  const dispatch = useAppDispatch();
  const months = plan.rows.map(row => row.month);
  const total = totalOf(timeline, months);
  const round = roundingFor(doc.observations.values);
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
          unit={doc.series.unit}
          aside={
            <Select
              label="Horizon"
              look="pill"
              options={HORIZONS.map(value => ({
                value,
                label: countOf(value, 'month'),
              }))}
              value={months.length}
              onChange={horizon => dispatch(setHorizon(doc, horizon))}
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
