import React, { memo } from 'react';
import { View, type TextProps } from 'react-native';
import type { MonthTick } from '../../charts/axes';
import type { Scale } from '../../charts/scale';
import { AXIS_TEXT_GROWTH } from '../../styles';
import { AppText } from '../AppText';
import { LABEL_HEIGHT, useStyles } from './styles';

interface ValueLabelsProps {
  scale: Scale;
}

interface MonthLabelsProps extends ValueLabelsProps {
  ticks: readonly MonthTick[];
}

// Labels are text views, not Skia text, so that the system supplies the
// scripts that our typeface lacks.
const Label: React.FC<TextProps> = props => (
  <AppText
    variant="chip"
    tone="muted"
    numberOfLines={1}
    maxFontSizeMultiplier={AXIS_TEXT_GROWTH}
    testID="axis-label"
    {...props}
  />
);

export const ValueLabels: React.FC<ValueLabelsProps> = memo(({ scale }) => {
  const styles = useStyles();
  const [lowest, next] = scale.gridLines;
  const every = Math.ceil(LABEL_HEIGHT / (lowest.y - next.y));
  const labelled = scale.gridLines.filter((_, at) => at % every === 0);
  return (
    <View>
      {labelled.map(({ y, label }) => (
        <Label key={y} style={[styles.valueLabel, { top: y }]}>
          {label}
        </Label>
      ))}
    </View>
  );
});

export const MonthLabels: React.FC<MonthLabelsProps> = memo(
  ({ scale, ticks }) => {
    const styles = useStyles();
    return (
      <View style={styles.monthLabels}>
        {scale.width > 0 &&
          ticks.map(({ at, label }) => (
            <Label
              key={at}
              style={[styles.monthLabel, { left: scale.xOf(at) }]}>
              {label}
            </Label>
          ))}
      </View>
    );
  },
);
