import {
  Canvas,
  DashPathEffect,
  Path,
  type CanvasRef,
} from '@shopify/react-native-skia';
import React, { memo, type Ref } from 'react';
import { useTheme } from '../../styles';
import type { Shape } from './marks';
import type { Scale } from './scale';

interface PlotProps {
  scale: Scale;
  shapes: readonly Shape[];
  canvasRef?: Ref<CanvasRef>;
}

export const Plot: React.FC<PlotProps> = memo(
  ({ scale: { width, height, gridLines }, shapes, canvasRef }) => {
    const grid: Shape = {
      path: gridLines.map(({ y }) => `M0 ${y.toFixed(1)}H${width}`).join(''),
      color: useTheme().colors.fill,
      strokeWidth: 1,
    };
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
