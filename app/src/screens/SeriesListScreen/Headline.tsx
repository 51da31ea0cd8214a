import { compact } from 'es-toolkit';
import React from 'react';
import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Wrap } from '../../components/Wrap';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForecast } from '../../hooks/useForecast';
import { usePin } from '../../hooks/usePin';
import { useThisYear } from '../../hooks/useThisYear';
import {
  wordAgainstTarget,
  wordChange,
  wordOutlook,
  wordToDate,
} from '../../series/year/wording';
import { leadingYearOf, yearIn } from '../../series/year/year';
import type { SeriesProps } from '../../types/navigation';
import { formatRounded } from '../../utils/formatNumber';
import { useStyles } from './styles';
import { YearProgress } from './YearProgress';

/** How a series' year will end. A tap opens Year. */
export const Headline: React.FC<SeriesProps> = ({ doc }) => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id: seriesId, name, unit } = doc.series;
  const { pinned } = usePin(seriesId);
  const { timeline, pending } = useForecast(doc);
  const year = yearIn(timeline, leadingYearOf(timeline, useThisYear()));
  const total = pending ? null : year.total;
  const label = total
    ? wordOutlook(timeline, year, total)
    : pending
      ? 'Forecasting'
      : 'No values yet';
  const comparisons = compact([
    year.change && wordChange(year.change, year.first),
    wordAgainstTarget(timeline, year),
  ]);

  return (
    <Touchable
      label={null}
      accessibilityHint="Opens the year"
      onPress={() => navigation.navigate('Year', { seriesId })}
      style={styles.headline}>
      <Figure
        icon={pinned ? 'thumbtack' : undefined}
        label={`${name} · ${label}`}
        figure={total ? formatRounded(total.value) : '…'}
        unit={total ? unit : undefined}
        aside={<Icon name="chevron-right" size={14} tone="soft" />}
      />
      {total && timeline.totalRule === 'sum' && (
        <YearProgress year={year} total={total} />
      )}
      {total && (
        <Wrap spread>
          {compact([wordToDate(timeline, year), comparisons.join(' · ')]).map(
            words => (
              <AppText key={words} variant="emphasis" tone="soft">
                {words}
              </AppText>
            ),
          )}
        </Wrap>
      )}
    </Touchable>
  );
};
