import React from 'react';
import { AppText } from '../../components/AppText';
import { BlendOffer } from '../../components/BlendOffer';
import { Button } from '../../components/Button';
import { DiscontinuedNotice } from '../../components/DiscontinuedNotice';
import { FigureScroll } from '../../components/FigureScroll';
import { ForecastTotal } from '../../components/ForecastTotal';
import { NeedMoreMonths } from '../../components/NeedMoreMonths';
import { Pill } from '../../components/Pill';
import { Progress } from '../../components/Progress';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { SeriesHeader } from '../../components/SeriesHeader';
import { MIN_ACTUALS, MIN_RANGE_ACTUALS } from '../../forecast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useForecast } from '../../hooks/useForecast';
import { useRights } from '../../hooks/useRights';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { isDiscontinued } from '../../series/planning';
import { refreshForecast } from '../../store/thunks/forecasts';
import { setHorizon } from '../../store/thunks/series';
import { accentOfSeries } from '../../styles/theme';
import type { SeriesProps } from '../../types/navigation';
import { roundingFor } from '../../utils/formatNumber';
import { LaunchPlan } from './LaunchPlan';
import { PlanTable } from './PlanTable';
import { useOverrideSheets } from './useOverrideSheets';

export const ForecastScreen: React.FC<SeriesProps> = ({ doc }) => {
  const { canEdit } = useRights(doc);
  const { id } = doc.series;
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { run, busy } = useTask(showSnackbar);
  const { openOverride, openStretch } = useOverrideSheets(doc);
  const { ready, tooFewMonths, plan, timeline } = useForecast(doc);

  const recompute = () =>
    run(async () => {
      await dispatch(refreshForecast(doc, { anew: true }));
      showSnackbar('Forecast recomputed');
    });

  return (
    <Screen>
      <SeriesHeader
        doc={doc}
        title="Forecast"
        aside={
          !tooFewMonths && (
            <Pill
              label="Recompute"
              icon="rotate-right"
              disabled={busy}
              onPress={recompute}
            />
          )
        }
      />
      <FigureScroll
        accent={accentOfSeries(id)}
        figure={
          plan && (
            <ForecastTotal
              timeline={timeline}
              months={plan.rows.map(row => row.month)}
              unit={doc.series.unit}
              round={roundingFor(doc.observations.values)}
              onHorizon={horizon => dispatch(setHorizon(doc, horizon))}
            />
          )
        }>
        <ReadOnlyNotice doc={doc} />
        <DiscontinuedNotice doc={doc} />
        {tooFewMonths && (
          <>
            <NeedMoreMonths doc={doc} needed={MIN_ACTUALS} />
            <LaunchPlan doc={doc} />
          </>
        )}
        {!tooFewMonths && !plan && <Progress label="Forecasting…" />}
        {plan && (
          <>
            <PlanTable
              doc={doc}
              rows={plan.rows}
              forecast={ready}
              onPress={canEdit ? openOverride : undefined}
            />
            {canEdit && (
              <Button
                variant="secondary"
                icon="pen"
                label="Adjust several months"
                onPress={() => openStretch(plan)}
              />
            )}
            <BlendOffer doc={doc} />
            {!isDiscontinued(doc) && (
              <AppText variant="caption" tone="muted" align="center">
                {ready?.spread
                  ? 'A likely range is made to hold the actual in about 8 months of 10.'
                  : `There is too little history for a likely range: it needs ${MIN_RANGE_ACTUALS} months with a value.`}
              </AppText>
            )}
          </>
        )}
      </FigureScroll>
    </Screen>
  );
};
