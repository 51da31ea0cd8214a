import Slider from '@react-native-community/slider';
import React, { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles';
import { useStyles } from './styles';

export interface TrackProps {
  value: number;
  min: number;
  max: number;
  step: number;
  disabled: boolean;
}

export const Track: React.FC<TrackProps> = memo(
  ({ value, min, max, step, disabled }) => {
    const { colors } = useTheme();
    const ink = disabled ? colors.edge : colors.ink;
    return (
      <View aria-hidden style={useStyles().untouched}>
        <Slider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          minimumTrackTintColor={ink}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={ink}
        />
      </View>
    );
  },
);
