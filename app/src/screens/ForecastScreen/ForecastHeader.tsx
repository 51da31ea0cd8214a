import { LIMITS } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChangeLine } from '../../components/ChangeLine';
import { Figure } from '../../components/Figure';
import { Pill } from '../../components/Pill';
import { Select } from '../../components/Select';
import { SeriesHeader } from '../../components/SeriesHeader';
import { Wrap } from '../../components/Wrap';
import type { Plan } from '../../forecast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { changeOnLastYear } from '../../series/lastYear';
import { refreshForecast } from '../../store/thunks/forecasts';
import { setHorizon } from '../../store/thunks/series';
import type { SeriesProps } from '../../types/navigation';
import { formatMonthSpan } from '../../utils/formatDate';
import { countOf, formatRange, formatRounded } from '../../utils/formatNumber';

interface ForecastHeaderProps extends SeriesProps {
  plan: Plan | null;
}

const HORIZONS = Array.from({ length: LIMITS.horizon }, (_, at) => at + 1);

export const ForecastHeader: React.FC<ForecastHeaderProps> = ({
  doc,
  plan,
}) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { run, busy } = useTask(showSnackbar);
  if (!plan) {
    return <SeriesHeader doc={doc} title="Forecast" />;
  }

  const months = plan.rows.map(row => row.month);
  const recompute = () =>
    run(async () => {
      await dispatch(refreshForecast(doc, { anew: true }));
      showSnackbar('Forecast recomputed');
    });

  return (
    <SeriesHeader
      doc={doc}
      title="Forecast"
      aside={
        <Pill
          label="Recompute"
          icon="rotate-right"
          disabled={busy}
          onPress={recompute}
        />
      }>
      <View>
        <Figure
          label={`${formatMonthSpan(months[0], months[months.length - 1])} total`}
          figure={formatRounded(plan.total)}
          unit={doc.series.unit}
          aside={
            <Select
              label="Horizon"
              look="pill"
              options={HORIZONS.map(value => ({
                value,
                label: countOf(value, 'month'),
              }))}
              value={months.length}
              onChange={horizon => dispatch(setHorizon(doc, horizon))}
            />
          }
        />
        <Wrap spread>
          {plan.totalRange && (
            <AppText variant="emphasis" tone="soft">
              Likely {formatRange(plan.totalRange)}
            </AppText>
          )}
          <ChangeLine change={changeOnLastYear(doc, months, plan.total)} />
        </Wrap>
      </View>
    </SeriesHeader>
  );
};
