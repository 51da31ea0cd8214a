import {
  addMonths,
  DEFAULT_HORIZON,
  LIMITS,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { clamp } from 'es-toolkit';
import React, { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { AmountCell, type AmountCellHandle } from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EntryRow } from '../../components/EntryRow';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { lastActualOf, valueAt } from '../../records/column';
import { firstFutureMonthOf } from '../../series/eventTiming';
import { setOverrides } from '../../series/overrides';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';

/** Overrides for a series that has no forecast yet, typed as in Data Entry. */
export const LaunchPlan: React.FC<SeriesProps> = ({ doc }) => {
  const { canEdit } = useRights(doc);
  const edit = useEdit(doc.series.id);
  const cells = useRef(new Map<Month, AmountCellHandle | null>()).current;
  const activeCell = useRef<AmountCellHandle>(null);
  const first = firstFutureMonthOf(doc);
  const lastPlanned = lastActualOf(doc.overrides)?.month;
  const plannedCount = lastPlanned ? monthsBetween(first, lastPlanned) + 1 : 0;
  const [hadPlan] = useState(plannedCount > 0);
  const [started, setStarted] = useState(false);
  const [errors, setErrors] = useState<Partial<Record<Month, string | null>>>(
    {},
  );

  if (!started && !hadPlan && plannedCount <= 0) {
    return (
      canEdit && (
        <Button
          variant="secondary"
          icon="pen"
          label="Type a plan"
          onPress={() => setStarted(true)}
        />
      )
    );
  }

  const count = clamp(plannedCount + 2, DEFAULT_HORIZON, LIMITS.horizon);
  const save = (month: Month, value: number | null) =>
    edit(
      setOverrides([{ month, value }]),
      value === null
        ? { message: `Plan for ${formatMonth(month)} cleared` }
        : undefined,
    );
  const goAfter = (month: Month) => {
    const next = cells.get(addMonths(month, 1));
    return next ? next.focus() : Keyboard.dismiss();
  };

  return (
    <Section title="Your plan">
      <AppText tone="muted">
        These are overrides. They count in the year, and stay when there is a
        forecast.
      </AppText>
      <ListCard>
        {monthsFrom(first, count).map(month => (
          <EntryRow
            key={month}
            error={errors[month] ?? null}
            title={<AppText variant="rowTitle">{formatMonth(month)}</AppText>}
            cell={
              <AmountCell
                ref={cell => {
                  cells.set(month, cell);
                }}
                label={`Plan for ${formatMonth(month)}`}
                value={valueAt(doc.overrides, month)}
                editable={canEdit}
                autoFocus={started && month === first}
                activeCell={activeCell}
                invalid={Boolean(errors[month])}
                onSave={value => save(month, value)}
                onError={error =>
                  setErrors(all => ({ ...all, [month]: error }))
                }
                onNext={() => goAfter(month)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
};
