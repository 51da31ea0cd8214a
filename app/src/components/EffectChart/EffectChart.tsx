import { monthsBetween, type Month } from '@monthcast/domain';
import React, { useMemo } from 'react';
import { chartMonthsOf } from '../../charts/chartMonths';
import type { ForecastEffect } from '../../series/effect';
import { Chart } from '../Chart';

interface EffectChartProps {
  effect: ForecastEffect;
  /** The edit changes nothing, so there is no before. */
  unchanged?: boolean;
  /** Past months to shade. */
  highlighted?: readonly Month[];
}

const HISTORY_MONTHS = 24;

/** The next year before and after an edit. */
export const EffectChart: React.FC<EffectChartProps> = ({
  effect,
  unchanged,
  highlighted,
}) => {
  const { tried, after, forecast } = effect;
  const before = unchanged ? null : effect.before;
  const months = useMemo(() => {
    const reach = highlighted
      ? monthsBetween(highlighted[0], forecast.firstMonth) + 3
      : 0;
    return chartMonthsOf(
      tried,
      forecast,
      after,
      Math.max(HISTORY_MONTHS, reach),
    ).map(shown => ({
      ...shown,
      range: null,
      before: before?.find(row => row.month === shown.month)?.final,
      highlighted: highlighted?.includes(shown.month),
    }));
  }, [after, before, forecast, highlighted, tried]);

  return <Chart months={months} height={130} />;
};
