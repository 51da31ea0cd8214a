import { monthsFrom } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AXIS_TEXT_GROWTH } from '../../styles';
import { formatMonthInitial, formatMonthName } from '../../utils/formatDate';
import { formatRounded, withSign } from '../../utils/formatNumber';
import { BARS_HEIGHT, useStyles } from './styles';

interface SeasonBarsProps {
  /** January first. */
  effects: readonly number[];
}

const CALENDAR = monthsFrom('2000-01', 12);

export const SeasonBars: React.FC<SeasonBarsProps> = ({ effects }) => {
  const styles = useStyles();
  const highest = Math.max(...effects);
  const lowest = Math.min(...effects);
  const scale = BARS_HEIGHT / (highest - lowest || 1);
  const say = (at: number) =>
    `${formatMonthName(CALENDAR[at])} (${withSign(effects[at], formatRounded)})`;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Seasonal effects: ${effects.map((_, at) => say(at)).join(', ')}`}
        style={styles.bars}>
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
      <AppText tone="muted">
        What each month adds to the level. The peak is{' '}
        {say(effects.indexOf(highest))}, and the low is{' '}
        {say(effects.indexOf(lowest))}.
      </AppText>
    </>
  );
};
