import { LIMITS } from '@monthcast/domain';
import React from 'react';
import { AppText } from '../../components/AppText';
import { ChangeLine } from '../../components/ChangeLine';
import { Figure } from '../../components/Figure';
import { Select } from '../../components/Select';
import { Wrap } from '../../components/Wrap';
import type { Plan } from '../../forecast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { changeOnLastYear } from '../../series/lastYear';
import { setHorizon } from '../../store/thunks/series';
import type { SeriesProps } from '../../types/navigation';
import { formatMonthSpan } from '../../utils/formatDate';
import { countOf, formatRounded, roundingFor } from '../../utils/formatNumber';
import { likelyText } from './planTexts';

interface TotalProps extends SeriesProps {
  plan: Plan;
}

const HORIZONS = Array.from({ length: LIMITS.horizon }, (_, at) => at + 1);

export const Total: React.FC<TotalProps> = ({ doc, plan }) => {
  const dispatch = useAppDispatch();
  const months = plan.rows.map(row => row.month);
  const round = roundingFor(doc.observations.values);
  return (
    <>
      <Figure
        label={`${formatMonthSpan(months[0], months[months.length - 1])} total`}
        figure={formatRounded(round(plan.total))}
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
            {likelyText(plan.totalRange, round)}
          </AppText>
        )}
        <ChangeLine change={changeOnLastYear(doc, months, plan.total)} />
      </Wrap>
    </>
  );
};
