import type { Month } from '@monthcast/domain';
import { uniq } from 'es-toolkit';
import React, { useMemo } from 'react';
import { IconDisc } from '../../components/IconDisc/IconDisc';
import { ListCard } from '../../components/ListCard/ListCard';
import { Row } from '../../components/Row/Row';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import {
  outlookMoveOf,
  type OutlookMove,
  type Subject,
} from '../../series/review/outlook';
import { overrideRecordOf } from '../../series/review/record';
import type { MonthResult } from '../../series/review/result';
import { wordHelped, wordOverrideEffect } from '../../series/review/wording';
import { selectYearStart } from '../../store/selectors/planning';
import { formatMonthName, formatYear } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';

interface FindingsProps {
  subject: Subject | undefined;
  results: readonly MonthResult[];
  month: Month;
}

const outlookRowOf = ({ first, before, today }: OutlookMove, month: Month) => {
  const [from, to] = [before, today.value].map(formatRounded);
  const move = today.value - before;
  const year = formatYear(first);
  const isUp = move > 0;
  return (
    <Row
      leading={
        <IconDisc
          icon={
            from === to ? 'minus' : isUp ? 'arrow-trend-up' : 'arrow-trend-down'
          }
          accent="amber"
        />
      }
      title={
        from === to
          ? `${year} has not moved`
          : `${year} is ${isUp ? 'up' : 'down'} ${formatRounded(Math.abs(move))}`
      }
      caption={`${from === to ? 'Since' : `From ${from}`} before ${formatMonthName(month)}`}
      figure={to}
    />
  );
};

/** How the year's outlook has moved, and whether overrides have helped. */
export const Findings: React.FC<FindingsProps> = ({
  subject,
  results,
  month,
}) => {
  const yearStart = useScreenSelector(selectYearStart);
  const move = useMemo(
    () => subject && outlookMoveOf(subject, month, yearStart),
    [month, subject, yearStart],
  );
  const overridden = results
    .filter(({ doc }) => doc.overrides.values.length > 0)
    .map(({ doc }) => ({ doc, factor: 1 }));
  const overrides = overrideRecordOf(overridden, month);
  // Misses in different units have no average.
  const [unit, otherUnit] = uniq(overridden.map(({ doc }) => doc.series.unit));

  return (
    (move || overrides) && (
      <ListCard>
        {move && outlookRowOf(move, month)}
        {overrides && (
          <Row
            leading={<IconDisc icon="pen" accent="green" />}
            title={wordHelped(overrides)}
            caption={
              otherUnit === undefined
                ? wordOverrideEffect(overrides, unit)
                : `In the year to ${formatMonthName(month)}`
            }
          />
        )}
      </ListCard>
    )
  );
};
