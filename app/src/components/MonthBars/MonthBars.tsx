import React from 'react';
import { View } from 'react-native';
import { AXIS_TEXT_GROWTH } from '../../styles';
import { CALENDAR, formatMonthInitial } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { BARS_HEIGHT, useStyles } from './styles';

interface MonthBarsProps {
  /** How far each month is above or below the average one, January first. */
  effects: readonly number[];
  /** What a screen reader says in place of the picture. */
  label: string;
}

export const MonthBars: React.FC<MonthBarsProps> = ({ effects, label }) => {
  const styles = useStyles();
  const highest = Math.max(...effects);
  const scale = BARS_HEIGHT / (highest - Math.min(...effects) || 1);
  return (
    <View accessible role="img" aria-label={label} style={styles.bars}>
      <View style={[styles.zeroLine, { top: highest * scale }]} />
      {effects.map((effect, at) => (
        <View key={CALENDAR[at]} style={styles.month}>
          <View style={styles.barRoom}>
            <View
              style={[
                styles.bar,
                effect < 0 && styles.below,
                {
                  top: (highest - Math.max(effect, 0)) * scale,
                  height: Math.abs(effect) * scale,
                },
              ]}
            />
          </View>
          <AppText
            variant="chip"
            tone="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={AXIS_TEXT_GROWTH}
            testID="axis-label">
            {formatMonthInitial(CALENDAR[at])}
          </AppText>
        </View>
      ))}
    </View>
  );
};
