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
import {
  wordHelped,
  wordOutlookMove,
  wordOverrideEffect,
} from '../../series/review/wording';
import { selectYearStart } from '../../store/selectors/planning';
import { formatMonthName } from '../../utils/formatDate';

interface FindingsProps {
  subject: Subject | undefined;
  results: readonly MonthResult[];
  month: Month;
}

const MOVE_ICONS = ['arrow-trend-down', 'minus', 'arrow-trend-up'] as const;

const outlookRowOf = (move: OutlookMove, month: Month) => {
  const { sign, ...words } = wordOutlookMove(move, month);
  return (
    <Row
      leading={<IconDisc icon={MOVE_ICONS[1 + sign]} accent="amber" />}
      {...words}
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
