import React, { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { Theme } from '../../styles';
import { useStyles } from './styles';

interface GradientProps {
  stops: Theme['gradient'];
  /** The direction in which it runs, clockwise from straight up. */
  degrees: number;
  /** An SVG path in a square of 100. Without one it fills its parent. */
  shape?: string;
  opacity?: number;
}

/** Lies behind the other children of its parent. */
export const Gradient: React.FC<GradientProps> = ({
  stops,
  degrees,
  shape = 'M0 0H100V100H0Z',
  opacity,
}) => {
  const id = useId();
  const across = Math.sin((degrees * Math.PI) / 180);
  const up = Math.cos((degrees * Math.PI) / 180);
  // Long enough that the first and last stops land in opposite corners.
  const reach = (Math.abs(across) + Math.abs(up)) / 2;
  return (
    <View aria-hidden style={useStyles().behind}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={id}
            x1={0.5 - across * reach}
            y1={0.5 + up * reach}
            x2={0.5 + across * reach}
            y2={0.5 - up * reach}>
            {stops.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={shape} fill={`url(#${id})`} opacity={opacity} />
      </Svg>
    </View>
  );
};
