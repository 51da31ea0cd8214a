import React from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { StatGrid } from '../../components/StatGrid';
import { Wrap } from '../../components/Wrap';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { MIN_ACTUALS, statisticsOf, type ReadyForecast } from '../../forecast';
import type { SeriesProps } from '../../types/navigation';
import {
  formatCount,
  formatPercent,
  formatRounded,
  roundingFor,
} from '../../utils/formatNumber';
import { Closeness } from './Closeness';
import { useStyles } from './styles';

interface StatsCardProps extends SeriesProps {
  forecast: ReadyForecast | null;
  tooFewMonths: boolean;
}

const stat = (
  label: string,
  value: number | null | undefined,
  format: (value: number) => string,
) => ({
  label,
  value: typeof value === 'number' ? format(value) : 'n/a',
});

export const StatsCard: React.FC<StatsCardProps> = ({
  doc,
  forecast,
  tooFewMonths,
}) => {
  const styles = useStyles();
  const statistics = statisticsOf(doc.observations.values);
  const round = roundingFor(doc.observations.values);
  return (
    <Card style={styles.statsCard}>
      {forecast && (
        <>
          <Closeness doc={doc} />
          <Divider />
        </>
      )}
      <Wrap spread>
        <AppText tone="muted">Technique</AppText>
        {forecast ? (
          <Wrap>
            <AppText variant="strong">
              {TECHNIQUE_NAMES[forecast.fit.technique]}
            </AppText>
            {doc.series.technique === 'auto' && (
              <Chip label="Auto" accent="green" />
            )}
          </Wrap>
        ) : (
          <AppText variant="emphasis">
            {tooFewMonths
              ? `Need at least ${MIN_ACTUALS} months`
              : 'Forecasting…'}
          </AppText>
        )}
      </Wrap>
      <Divider />
      <StatGrid
        stats={[
          stat('Mean', statistics.mean, formatRounded),
          stat('Std deviation', statistics.standardDeviation, formatRounded),
          stat('Zero months', statistics.zeroCount, formatCount),
          stat('MAE', forecast?.fit.mae, mae => formatRounded(round(mae))),
          stat('MAPE', forecast?.fit.mape, formatPercent),
          doc.series.outlierCorrection
            ? stat('Outliers', forecast?.outliers.length, formatCount)
            : { label: 'Outliers', value: 'Off' },
        ]}
      />
    </Card>
  );
};
