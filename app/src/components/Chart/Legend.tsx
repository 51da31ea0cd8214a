import React, { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { LegendEntry } from '../../charts/drawing';
import { SAMPLE } from '../../charts/marks';
import { AppText } from '../AppText';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface LegendProps {
  entries: readonly LegendEntry[];
}

/** Names the marks that a chart has. */
export const Legend: React.FC<LegendProps> = memo(({ entries }) => {
  const styles = useStyles();
  return (
    <Wrap style={styles.legend}>
      {entries.map(({ name, shapes }) => (
        <View key={name} style={styles.legendEntry}>
          <Svg {...SAMPLE}>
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
            {name}
          </AppText>
        </View>
      ))}
    </Wrap>
  );
});
