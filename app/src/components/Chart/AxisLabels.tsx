import React, { memo } from 'react';
import { View, type TextProps } from 'react-native';
import { AXIS_TEXT_GROWTH } from '../../styles';
import { AppText } from '../AppText';
import { monthTicks } from './axes';
import type { ChartMonth } from './chartMonths';
import type { Geometry } from './geometry';
import { LABEL_HEIGHT, MONTH_LABEL_WIDTH, useStyles } from './styles';

interface ValueLabelsProps {
  geometry: Geometry;
}

interface MonthLabelsProps extends ValueLabelsProps {
  months: readonly ChartMonth[];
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

export const ValueLabels: React.FC<ValueLabelsProps> = memo(({ geometry }) => {
  const styles = useStyles();
  const [lowest, next] = geometry.gridLines;
  const every = Math.ceil(LABEL_HEIGHT / (lowest.y - next.y));
  const labelled = geometry.gridLines.filter((_, at) => at % every === 0);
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
  ({ geometry, months }) => {
    const styles = useStyles();
    const ticks = monthTicks(
      months.map(({ month }) => month),
      geometry.width / MONTH_LABEL_WIDTH,
    );
    return (
      <View style={styles.monthLabels}>
        {geometry.width > 0 &&
          ticks.map(({ at, label }) => (
            <Label
              key={at}
              style={[styles.monthLabel, { left: geometry.xOf(at) }]}>
              {label}
            </Label>
          ))}
      </View>
    );
  },
);
