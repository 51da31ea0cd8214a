import React, { useMemo } from 'react';
import { View } from 'react-native';
import { usesPattern } from '../../series/pattern';
import type { PatternEffect } from '../../series/patternEffect';
import { formatMonthSpan } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Chart, chartMonthsOf } from '../Chart';
import { Icon } from '../Icon';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface PatternChartProps {
  effect: PatternEffect;
}

const HISTORY_MONTHS = 24;

/** The next year before and after a change of pattern, and its total. */
export const PatternChart: React.FC<PatternChartProps> = ({ effect }) => {
  const styles = useStyles();
  const { doc, pattern, after, forecast } = effect;
  const before = usesPattern(doc, pattern) ? null : effect.before;
  const months = useMemo(
    () =>
      chartMonthsOf(doc, forecast, after, HISTORY_MONTHS).map(shown => ({
        ...shown,
        range: null,
        before: before?.rows.find(row => row.month === shown.month)?.final,
      })),
    [after, before, doc, forecast],
  );
  const title = `${formatMonthSpan(after.rows[0].month, after.rows[after.rows.length - 1].month)} total`;
  const total = formatRounded(after.total);
  const totalBefore = before && formatRounded(before.total);

  return (
    <View style={styles.frame}>
      <Chart months={months} height={130} />
      <Wrap
        spread
        accessible
        role="group"
        aria-label={`${title}: ${totalBefore ? `${totalBefore} before, ${total} after` : total}`}>
        <AppText tone="muted">{title}</AppText>
        <Wrap>
          {totalBefore && (
            <>
              <AppText tone="muted">{totalBefore}</AppText>
              <Icon name="arrow-right" size={11} tone="muted" />
            </>
          )}
          <AppText variant="strong">{total}</AppText>
        </Wrap>
      </Wrap>
    </View>
  );
};
