import type { Month } from '@monthcast/domain';
import type { CanvasRef } from '@shopify/react-native-skia';
import React, { memo, useCallback, type Ref } from 'react';
import { monthTicks } from '../../charts/axes';
import type { ChartMonth } from '../../charts/chartMonths';
import type { Drawing } from '../../charts/drawing';
import { geometryOf, shapesOf } from '../../charts/geometry';
import { legendOf } from '../../charts/lineLegend';
import { readingOf, summaryOf } from '../../charts/wording';
import type { Theme } from '../../styles';
import { ChartFrame } from './ChartFrame';
import { MONTH_LABEL_WIDTH } from './styles';

interface ChartProps {
  /** Consecutive months, at least one of which has a value. */
  months: readonly ChartMonth[];
  height: number;
  legend?: boolean;
  canvasRef?: Ref<CanvasRef>;
  onPick?: (month: Month) => void;
}

/** A history and its forecast, as lines. */
export const Chart: React.FC<ChartProps> = memo(
  ({ months, height, legend = true, canvasRef, onPick }) => {
    const draw = useCallback(
      (width: number, theme: Theme): Drawing => {
        const geometry = geometryOf(months, width, height);
        return {
          scale: geometry,
          shapes: shapesOf(geometry, theme),
          ticks: monthTicks(
            months.map(({ month }) => month),
            width / MONTH_LABEL_WIDTH,
          ),
          legend: legend ? legendOf(months, theme) : [],
          readingAt: at => ({
            month: months[at].month,
            lines: readingOf(months[at]),
          }),
        };
      },
      [height, legend, months],
    );
    return (
      <ChartFrame
        summary={summaryOf(months)}
        draw={draw}
        canvasRef={canvasRef}
        onPick={onPick}
      />
    );
  },
);
