import React, { memo, useCallback } from 'react';
import { barMonthsOf, drawBars } from '../../charts/bars';
import type { Timeline } from '../../series/year/timeline';
import type { Year } from '../../series/year/year';
import type { Theme } from '../../styles';
import { formatYear } from '../../utils/formatDate';
import { ChartFrame } from './ChartFrame';

interface YearChartProps {
  timeline: Timeline;
  year: Year;
  /** Without last year and the target. */
  plain?: boolean;
}

const HEIGHT = 160;

export const YearChart: React.FC<YearChartProps> = memo(
  ({ timeline, year, plain }) => {
    const draw = useCallback(
      (width: number, theme: Theme) =>
        drawBars(
          barMonthsOf(timeline, year.months, plain),
          { width, height: HEIGHT },
          theme,
        ),
      [plain, timeline, year],
    );
    return (
      <ChartFrame
        summary={`Chart of ${formatYear(year.first)}, a bar for each month. The table under Year has its figures.`}
        draw={draw}
      />
    );
  },
);
