import React from 'react';
import { AppText } from '../../components/AppText';
import { BlendOffer } from '../../components/BlendOffer';
import { Button } from '../../components/Button';
import { NeedMoreMonths } from '../../components/NeedMoreMonths';
import { Progress } from '../../components/Progress';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import {
  MIN_ACTUALS,
  MIN_RANGE_ACTUALS,
  type Plan,
  type PlanRow,
} from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useForecast } from '../../hooks/useForecast';
import { useOverlay } from '../../hooks/useOverlay';
import { valueAt } from '../../series/column';
import { setValues, type MonthValue } from '../../series/edits';
import { canEdit } from '../../series/rights';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { countOf } from '../../utils/formatNumber';
import { ForecastHeader } from './ForecastHeader';
import { OverrideSheet } from './OverrideSheet';
import { PlanTable } from './PlanTable';
import { StretchSheet } from './StretchSheet';

export const ForecastScreen: React.FC<SeriesProps> = ({ doc }) => {
  const { id, unit } = doc.series;
  const open = useOverlay();
  const edit = useEdit(id);
  const { ready, tooFewMonths, plan } = useForecast(doc);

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
      <ForecastHeader doc={doc} plan={plan} />
      <ScrollArea>
        <ReadOnlyNotice doc={doc} />
        {tooFewMonths && <NeedMoreMonths doc={doc} needed={MIN_ACTUALS} />}
        {!tooFewMonths && !plan && <Progress label="Forecasting…" />}
        {plan && (
          <>
            <PlanTable
              doc={doc}
              rows={plan.rows}
              onPress={canEdit(doc) ? openOverride : undefined}
            />
            {canEdit(doc) && (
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
      </ScrollArea>
    </Screen>
  );
};
