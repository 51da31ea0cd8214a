import React, { memo } from 'react';
import { View } from 'react-native';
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

interface LabelProps {
  text: string;
  axis: 'value' | 'month';
  /** How far along its axis. */
  at: number;
}

// Labels are text views, not Skia text, so that the system supplies the
// scripts that our typeface lacks.
const Label: React.FC<LabelProps> = memo(({ text, axis, at }) => {
  const styles = useStyles();
  return (
    <AppText
      variant="chip"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={AXIS_TEXT_GROWTH}
      testID="axis-label"
      style={
        axis === 'value'
          ? [styles.valueLabel, { top: at }]
          : [styles.monthLabel, { left: at }]
      }>
      {text}
    </AppText>
  );
});

export const ValueLabels: React.FC<ValueLabelsProps> = memo(({ scale }) => {
  const [lowest, next] = scale.gridLines;
  const every = Math.ceil(LABEL_HEIGHT / (lowest.y - next.y));
  const labelled = scale.gridLines.filter((_, at) => at % every === 0);
  return (
    <View>
      {labelled.map(({ y, label }) => (
        <Label key={y} text={label} axis="value" at={y} />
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
            <Label key={at} text={label} axis="month" at={scale.xOf(at)} />
          ))}
      </View>
    );
  },
);
