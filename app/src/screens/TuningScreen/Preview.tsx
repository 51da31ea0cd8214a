import { clamp } from 'es-toolkit';
import React, { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { chartMonthsOf } from '../../charts/chartMonths';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chart } from '../../components/Chart';
import { Notice } from '../../components/Notice';
import { Wrap } from '../../components/Wrap';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { MIN_ACTUALS, type ReadyForecast } from '../../forecast';
import { planOf } from '../../series/plan';
import type { SeriesProps } from '../../types/navigation';
import { formatRounded, roundingFor } from '../../utils/formatNumber';
import { useStyles } from './styles';

interface PreviewProps extends SeriesProps {
  forecast: ReadyForecast | null;
  horizon: number;
  tooFewMonths: boolean;
}

const HISTORY_MONTHS = 24;

/** Pinned above the controls, so it takes less of a short screen. */
export const Preview: React.FC<PreviewProps> = memo(
  ({ doc, forecast, horizon, tooFewMonths }) => {
    const styles = useStyles();
    const chartHeight = clamp(
      Math.round((useWindowDimensions().height - 400) / 3),
      72,
      132,
    );
    const months = useMemo(
      () =>
        chartMonthsOf(
          doc,
          forecast,
          planOf(doc, forecast ?? undefined, horizon),
          HISTORY_MONTHS,
        ),
      [doc, forecast, horizon],
    );
    const round = roundingFor(doc.observations.values);
    return (
      <View style={styles.pinned}>
        {tooFewMonths || months.length === 0 ? (
          <Notice
            message={`Need at least ${MIN_ACTUALS} months for a preview.`}
          />
        ) : (
          <Card style={styles.preview}>
            <Wrap spread>
              <AppText variant="strong">
                {forecast
                  ? TECHNIQUE_NAMES[forecast.fit.technique]
                  : 'Forecasting…'}
              </AppText>
              {forecast && (
                <AppText variant="caption" tone="muted">
                  MAE {formatRounded(round(forecast.fit.mae))}
                </AppText>
              )}
            </Wrap>
            <Chart months={months} height={chartHeight} legend={false} />
          </Card>
        )}
      </View>
    );
  },
);
