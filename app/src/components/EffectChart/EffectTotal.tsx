import type { TotalRule } from '@monthcast/domain';
import React from 'react';
import type { PlanRow } from '../../forecast/plan/types';
import type { ForecastEffect } from '../../series/effect';
import { totalRuleOf } from '../../series/year/totalRule';
import { combine } from '../../series/year/totals';
import { formatMonthSpan } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Wrap } from '../Wrap/Wrap';

interface EffectTotalProps {
  effect: ForecastEffect;
  unchanged?: boolean;
}

const RULE_WORDS: Record<TotalRule, string> = {
  sum: 'total',
  last: 'forecast',
  average: 'average',
};

/** What the next year comes to before and after an edit. */
export const EffectTotal: React.FC<EffectTotalProps> = ({
  effect: { tried, before, after },
  unchanged,
}) => {
  const rule = totalRuleOf(tried);
  const first = after.rows[rule === 'last' ? after.rows.length - 1 : 0].month;
  const title = `${formatMonthSpan(first, after.rows[after.rows.length - 1].month)} ${RULE_WORDS[rule]}`;
  const totalOfRows = (rows: readonly PlanRow[]) =>
    formatRounded(
      combine(
        rule,
        rows.map(row => row.final),
      ),
    );
  const total = totalOfRows(after.rows);
  const totalBefore =
    !unchanged && before.length === after.rows.length && totalOfRows(before);

  return (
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
  );
};
