import type { ForecastSettings } from '@monthcast/domain';
import { clamp, throttle } from 'es-toolkit';
import React, {
  memo,
  useImperativeHandle,
  useMemo,
  useState,
  type Ref,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { chartMonthsOf } from '../../charts/chartMonths';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chart } from '../../components/Chart';
import { Notice } from '../../components/Notice';
import { Wrap } from '../../components/Wrap';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { forecastSteps, MIN_ACTUALS, type ReadyForecast } from '../../forecast';
import type { Forecast } from '../../forecast/types';
import { useForecast } from '../../hooks/useForecast';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSteps } from '../../hooks/useSteps';
import { requestOf } from '../../series/forecastInput';
import { planOf } from '../../series/plan';
import { selectFreshForecast } from '../../store/selectors/forecasts';
import type { SeriesProps } from '../../types/navigation';
import { formatRounded, roundingFor } from '../../utils/formatNumber';
import { useStyles } from './styles';

export interface PreviewHandle {
  /** Forecasts with settings that are not saved yet. */
  show: (settings: ForecastSettings) => void;
  release: () => void;
}

interface PreviewProps extends SeriesProps {
  ref: Ref<PreviewHandle>;
}

interface PreviewCardProps extends SeriesProps {
  forecast: ReadyForecast | null;
  horizon: number;
  tooFewMonths: boolean;
}

/** A finger reports up to 120 moves a second, and the thumb follows each. */
const REDRAW_MS = 80;

const HISTORY_MONTHS = 24;

/** Pinned above the controls, so it takes less of a short screen. */
const PreviewCard: React.FC<PreviewCardProps> = memo(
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

export const Preview: React.FC<PreviewProps> = ({ doc, ref }) => {
  const { ready, tooFewMonths, horizon } = useForecast(doc);
  const fresh = useScreenSelector(
    state => selectFreshForecast(state, doc) !== undefined,
  );
  const [settings, setSettings] = useState<ForecastSettings | null>(null);
  const [show] = useState(() => throttle(setSettings, REDRAW_MS));
  const request = useMemo(
    () => settings && { ...requestOf(doc), settings },
    [doc, settings],
  );
  // After letting go, the last preview stays until the store's forecast arrives.
  const [lastTried, setLastTried] = useState<Forecast>();
  if (fresh && lastTried) {
    setLastTried(undefined);
  }
  const tried = useSteps(forecastSteps, request) ?? lastTried;

  useImperativeHandle(ref, () => ({
    show,
    release: () => {
      show.cancel();
      setLastTried(tried);
      setSettings(null);
    },
  }));

  return (
    <PreviewCard
      doc={doc}
      forecast={tried?.status === 'ready' ? tried : ready}
      horizon={horizon}
      tooFewMonths={tooFewMonths}
    />
  );
};
