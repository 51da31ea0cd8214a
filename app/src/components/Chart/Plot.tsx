import {
  Canvas,
  DashPathEffect,
  Path,
  type CanvasRef,
} from '@shopify/react-native-skia';
import React, { memo, type Ref } from 'react';
import { gridOf, type Shape } from '../../charts/marks';
import type { Scale } from '../../charts/scale';
import { useTheme } from '../../styles';

interface PlotProps {
  scale: Scale;
  shapes: readonly Shape[];
  canvasRef?: Ref<CanvasRef>;
}

export const Plot: React.FC<PlotProps> = memo(
  ({ scale, shapes, canvasRef }) => {
    const { width, height } = scale;
    const grid = gridOf(scale, useTheme());
    return (
      <Canvas ref={canvasRef} style={{ width, height }}>
        {[grid, ...shapes].map(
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
