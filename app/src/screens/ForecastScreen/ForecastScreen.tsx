import React from 'react';
import { AppText } from '../../components/AppText';
import { BlendOffer } from '../../components/BlendOffer';
import { Button } from '../../components/Button';
import { FigureScroll } from '../../components/FigureScroll';
import { NeedMoreMonths } from '../../components/NeedMoreMonths';
import { Pill } from '../../components/Pill';
import { Progress } from '../../components/Progress';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { SeriesHeader } from '../../components/SeriesHeader';
import {
  MIN_ACTUALS,
  MIN_RANGE_ACTUALS,
  type Plan,
  type PlanRow,
} from '../../forecast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useEdit } from '../../hooks/useEdit';
import { useForecast } from '../../hooks/useForecast';
import { useOverlay } from '../../hooks/useOverlay';
import { useRights } from '../../hooks/useRights';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { valueAt } from '../../records/column';
import { setValues } from '../../series/edits';
import { refreshForecast } from '../../store/thunks/forecasts';
import type { SeriesProps } from '../../types/navigation';
import type { MonthValue } from '../../types/records';
import { formatMonth } from '../../utils/formatDate';
import { countOf } from '../../utils/formatNumber';
import { OverrideSheet } from './OverrideSheet';
import { PlanTable } from './PlanTable';
import { StretchSheet } from './StretchSheet';
import { Total } from './Total';

export const ForecastScreen: React.FC<SeriesProps> = ({ doc }) => {
  const { canEdit } = useRights(doc);
  const { id, unit } = doc.series;
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { run, busy } = useTask(showSnackbar);
  const open = useOverlay();
  const edit = useEdit(id);
  const { ready, tooFewMonths, plan } = useForecast(doc);

  const recompute = () =>
    run(async () => {
      await dispatch(refreshForecast(doc, { anew: true }));
      showSnackbar('Forecast recomputed');
    });

  const overrideWithUndo = (entries: MonthValue[], message: string) => {
    const before = entries.map(({ month }) => ({
      month,
      value: valueAt(doc.overrides, month),
    }));
    edit(setValues('overrides', entries), {
      message,
      undo: setValues('overrides', before),
    });
  };

  const openOverride = (row: PlanRow) => {
    const save = (value: number | null) => {
      const entries = [{ month: row.month, value }];
      if (value === null && row.override !== null) {
        overrideWithUndo(
          entries,
          `Override for ${formatMonth(row.month)} cleared`,
        );
      } else {
        edit(setValues('overrides', entries));
      }
    };
    open(<OverrideSheet row={row} unit={unit} onSave={save} />);
  };

  const openStretch = ({ rows }: Plan) =>
    open(
      <StretchSheet
        rows={rows}
        onSave={entries =>
          overrideWithUndo(
            entries,
            `${countOf(entries.length, 'month')} adjusted`,
          )
        }
      />,
    );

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
        seriesId={id}
        figure={plan && <Total doc={doc} plan={plan} />}>
        <ReadOnlyNotice doc={doc} />
        {tooFewMonths && <NeedMoreMonths doc={doc} needed={MIN_ACTUALS} />}
        {!tooFewMonths && !plan && <Progress label="Forecasting…" />}
        {plan && (
          <>
            <PlanTable
              doc={doc}
              rows={plan.rows}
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
            <AppText variant="caption" tone="muted" align="center">
              {ready?.spread
                ? 'About 8 months in 10 land inside their likely range.'
                : `There is too little history for a likely range: it needs ${MIN_RANGE_ACTUALS} months.`}
            </AppText>
          </>
        )}
      </FigureScroll>
    </Screen>
  );
};
