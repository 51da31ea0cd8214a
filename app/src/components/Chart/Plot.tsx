import {
  Canvas,
  DashPathEffect,
  Path,
  type CanvasRef,
} from '@shopify/react-native-skia';
import React, { memo, type Ref } from 'react';
import { useTheme, type Theme } from '../../styles';
import type { Geometry } from './geometry';
import { lineThrough, marksIn, type Shape } from './marks';

interface PlotProps {
  geometry: Geometry;
  height: number;
  canvasRef?: Ref<CanvasRef>;
}

const shapesOf = (geometry: Geometry, theme: Theme): Shape[] => {
  const marks = marksIn(theme);
  const column = { width: geometry.columnWidth, height: geometry.floor };
  const grid = geometry.gridLines.map(({ y }) =>
    lineThrough([
      { x: 0, y },
      { x: geometry.width, y },
    ]),
  );
  return [
    { path: grid.join(''), color: theme.colors.fill, strokeWidth: 1 },
    ...marks.event({ ...column, centres: geometry.events }),
    ...marks.promotion({ ...column, centres: geometry.promotions }),
    ...marks.range(geometry.band),
    ...marks.before(geometry.beforeRuns),
    ...marks.forecast(geometry.forecastRuns),
    ...marks.actual(geometry.actualRuns),
    ...marks.outlier(geometry.outliers),
    ...marks.override(geometry.overrides),
  ];
};

export const Plot: React.FC<PlotProps> = memo(
  ({ geometry, height, canvasRef }) => {
    const theme = useTheme();
    return (
      <Canvas ref={canvasRef} style={{ width: geometry.width, height }}>
        {shapesOf(geometry, theme).map(
          ({ path, color, strokeWidth, dashes, opacity = 1 }, at) =>
            path !== '' && (
              <Path
                key={at}
                path={path}
                color={color}
                opacity={opacity}
                style={strokeWidth ? 'stroke' : 'fill'}
                strokeWidth={strokeWidth ?? 0}
                strokeJoin="round">
                {dashes && <DashPathEffect intervals={dashes} />}
              </Path>
            ),
        )}
      </Canvas>
    );
  },
);
