import type { CanvasRef } from '@shopify/react-native-skia';
import React, { memo, useEffect, useMemo, useState, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useScrub } from '../../hooks/useScrub';
import { useWidth } from '../../hooks/useWidth';
import { MonthLabels, ValueLabels } from './AxisLabels';
import type { ChartMonth } from './chartMonths';
import { geometryOf } from './geometry';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { Readout } from './Readout';
import { useStyles } from './styles';
import { summaryOf } from './wording';

interface ChartProps {
  /** Consecutive months, at least one of which has a value. */
  months: readonly ChartMonth[];
  height: number;
  legend?: boolean;
  canvasRef?: Ref<CanvasRef>;
}

const READOUT_STAYS_MS = 3000;

export const Chart: React.FC<ChartProps> = memo(
  ({ months, height, legend = true, canvasRef }) => {
    const styles = useStyles();
    const [width, onLayout] = useWidth();
    const [touch, setTouch] = useState<{ x: number; held: boolean } | null>(
      null,
    );
    const geometry = useMemo(
      () => geometryOf(months, width, height),
      [months, width, height],
    );
    const summary = useMemo(() => summaryOf(months), [months]);
    const gesture = useScrub(
      x => setTouch({ x, held: true }),
      x => setTouch({ x, held: false }),
    );

    useEffect(() => {
      if (!touch || touch.held) {
        return undefined;
      }
      const timer = setTimeout(() => setTouch(null), READOUT_STAYS_MS);
      return () => clearTimeout(timer);
    }, [touch]);

    const touchedAt = touch && geometry.monthAt(touch.x);

    return (
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <View style={styles.body}>
          <ValueLabels geometry={geometry} />
          <View style={styles.plot} onLayout={onLayout}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
              <View collapsable={false} style={{ height }}>
                {width > 0 && (
                  <Plot
                    geometry={geometry}
                    height={height}
                    canvasRef={canvasRef}
                  />
                )}
                {touchedAt !== null && (
                  <Readout
                    month={months[touchedAt]}
                    x={geometry.xOf(touchedAt)}
                    plotWidth={width}
                  />
                )}
              </View>
            </GestureDetector>
            <MonthLabels geometry={geometry} months={months} />
          </View>
        </View>
        {legend && <Legend months={months} />}
      </View>
    );
  },
);
