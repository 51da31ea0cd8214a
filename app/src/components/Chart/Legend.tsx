import React, { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type Theme } from '../../styles';
import { AppText } from '../AppText';
import { Wrap } from '../Wrap';
import type { ChartMonth } from './chartMonths';
import { marksIn } from './marks';
import { useStyles } from './styles';
import { markNamesFor } from './wording';

interface LegendProps {
  months: readonly ChartMonth[];
}

const WIDTH = 16;
const HEIGHT = 12;

const samplesIn = (theme: Theme) => {
  const marks = marksIn(theme);
  const centre = { x: WIDTH / 2, y: HEIGHT / 2 };
  const across = (y: number) => [
    { x: 0, y },
    { x: WIDTH, y },
  ];
  const column = { centres: [centre.x], width: 10, height: HEIGHT };
  return [
    ['actual', marks.actual([across(centre.y)])],
    ['before', marks.before([across(centre.y)])],
    ['forecast', marks.forecast([across(centre.y)])],
    ['range', marks.range([...across(1), ...across(HEIGHT - 1).reverse()])],
    ['override', marks.override([centre])],
    ['outlier', marks.outlier([centre])],
    ['promotion', marks.promotion(column)],
    ['event', marks.event(column)],
  ] as const;
};

/** Names the marks that this chart has. */
export const Legend: React.FC<LegendProps> = memo(({ months }) => {
  const styles = useStyles();
  const names = markNamesFor(months);
  const samples = samplesIn(useTheme()).filter(([mark]) =>
    months.some(month => month[mark] || month[mark] === 0),
  );
  return (
    <Wrap style={styles.legend}>
      {samples.map(([mark, shapes]) => (
        <View key={mark} style={styles.legendEntry}>
          <Svg width={WIDTH} height={HEIGHT}>
            {shapes.map(({ path, color, strokeWidth, dashes, opacity }, at) => (
              <Path
                key={at}
                d={path}
                opacity={opacity}
                fill={strokeWidth ? 'none' : color}
                stroke={strokeWidth ? color : 'none'}
                strokeWidth={strokeWidth}
                strokeDasharray={dashes}
              />
            ))}
          </Svg>
          <AppText variant="caption" tone="muted">
            {names[mark]}
          </AppText>
        </View>
      ))}
    </Wrap>
  );
});
