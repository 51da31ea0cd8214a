import type { Month } from '@monthcast/domain';
import type { CanvasRef } from '@shopify/react-native-skia';
import React, { useEffect, useMemo, useState, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Drawing } from '../../charts/drawing';
import { useScrub } from '../../hooks/useScrub';
import { useWidth } from '../../hooks/useWidth';
import { useTheme, type Theme } from '../../styles';
import { MonthLabels, ValueLabels } from './AxisLabels';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { Readout } from './Readout';
import { useStyles } from './styles';

interface ChartFrameProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** The chart is drawn again whenever this is another function. */
  draw: (width: number, theme: Theme) => Drawing;
  canvasRef?: Ref<CanvasRef>;
  /** Is told the month on which a finger lifts. */
  onPick?: (month: Month) => void;
}

const READOUT_STAYS_MS = 3000;

/** What every chart has: axes, a legend, and a readout under the finger. */
export const ChartFrame: React.FC<ChartFrameProps> = ({
  summary,
  draw,
  canvasRef,
  onPick,
}) => {
  const styles = useStyles();
  const theme = useTheme();
  const [width, onLayout] = useWidth();
  const [touch, setTouch] = useState<{ x: number; held: boolean } | null>(null);
  const { scale, shapes, ticks, legend, readingAt } = useMemo(
    () => draw(width, theme),
    [draw, theme, width],
  );
  const gesture = useScrub(
    x => setTouch({ x, held: true }),
    x => {
      setTouch({ x, held: false });
      onPick?.(readingAt(scale.monthAt(x)).month);
    },
  );

  useEffect(() => {
    if (!touch || touch.held) {
      return undefined;
    }
    const timer = setTimeout(() => setTouch(null), READOUT_STAYS_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const touchedAt = touch && scale.monthAt(touch.x);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.body}>
        <ValueLabels scale={scale} />
        <View style={styles.plot} onLayout={onLayout}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={{ height: scale.height }}>
              {width > 0 && (
                <Plot scale={scale} shapes={shapes} canvasRef={canvasRef} />
              )}
              {touchedAt !== null && (
                <Readout
                  {...readingAt(touchedAt)}
                  x={scale.xOf(touchedAt)}
                  plotWidth={width}
                />
              )}
            </View>
          </GestureDetector>
          <MonthLabels scale={scale} ticks={ticks} />
        </View>
      </View>
      {legend.length > 0 && <Legend entries={legend} />}
    </View>
  );
};
