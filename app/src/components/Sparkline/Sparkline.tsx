import { weakMapMemoize } from '@reduxjs/toolkit';
import React, { memo } from 'react';
import { Image, View } from 'react-native';
import { useTheme, type AccentName } from '../../styles';
import { Icon } from '../Icon';
import { drawSparkline } from './drawSparkline';
import { useStyles } from './styles';

interface SparklineProps {
  values: readonly (number | null)[];
  accent: AccentName;
}

/** Kept while its values are, since rows come and go with each search. */
const sparklineOf = weakMapMemoize(drawSparkline);

export const Sparkline: React.FC<SparklineProps> = memo(
  ({ values, accent }) => {
    const styles = useStyles();
    const { tint, text } = useTheme().accents[accent];
    const uri = sparklineOf(values, text);
    return (
      <View
        aria-hidden
        testID="sparkline"
        style={[styles.tile, { backgroundColor: tint }]}>
        {uri ? (
          <Image source={{ uri }} fadeDuration={0} style={styles.picture} />
        ) : (
          <Icon name="chart-line" tone={accent} />
        )}
      </View>
    );
  },
);
