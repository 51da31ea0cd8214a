import { useCallback, useMemo, useState } from 'react';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useAppStore } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { importPlanner, type PlannedImport } from '../../series/importPlan';
import { selectEditableDocs } from '../../store/selectors/ownership';
import {
  hasUnfinishedMonths,
  valuesToImport,
  type Choice,
  type FoundSeries,
} from '../../tables';

/** What the user has made of one series that was found. */
export interface Decision {
  ticked: boolean;
  choice: Choice;
}

export interface PreviewItem extends Decision {
  found: FoundSeries;
  /** Null when it has no finished month. */
  plan: PlannedImport | null;
}

/** Whether it may be ticked without the user's looking at it. */
const isSafe = ({
  found,
  plan,
}: Pick<PreviewItem, 'found' | 'plan'>): boolean =>
  found.kind === 'ordinary' && !plan?.unitsClash;

/** Each series found, with what importing it would do. */
export const usePreview = (series: readonly FoundSeries[]) => {
  const store = useAppStore();
  const { thisMonth } = useCalendar();
  const [withUnfinished, setWithUnfinished] = useState(false);
  const [trustEnds, setTrustEnds] = useState(false);
  const [decisions, setDecisions] = useState(new Map<FoundSeries, Decision>());

  // Remembered, so that ticking one row does not compare every month again.
  const planOf = useMemo(() => {
    const plan = importPlanner(
      selectEditableDocs(store.getState()),
      series.map(({ name }) => name),
    );
    return weakMapMemoize(({ name, unit }: FoundSeries) =>
      weakMapMemoize((choice: Choice) => {
        const values = valuesToImport(choice, thisMonth, withUnfinished);
        const endsMayBePartial = !trustEnds && choice.method !== 'asWritten';
        return values && plan({ ...values, name, unit }, { endsMayBePartial });
      }),
    );
  }, [series, store, thisMonth, trustEnds, withUnfinished]);

  const items = useMemo(
    () =>
      series.map((found): PreviewItem => {
        const decision = decisions.get(found);
        const choice = decision?.choice ?? found.choices[0];
        const plan = planOf(found)(choice);
        const ticked = decision?.ticked ?? isSafe({ found, plan });
        return { found, choice, plan, ticked: ticked && plan !== null };
      }),
    [decisions, planOf, series],
  );

  const decide = useCallback(
    (found: FoundSeries, decision: Decision) =>
      setDecisions(others => new Map(others).set(found, decision)),
    [],
  );
  const tickAll = (ticked: boolean) =>
    setDecisions(
      new Map(
        items.map(item => [
          item.found,
          { choice: item.choice, ticked: ticked && isSafe(item) },
        ]),
      ),
    );

  return {
    items,
    plans: items.flatMap(({ ticked, plan }) => (ticked && plan) || []),
    planOf,
    decide,
    tickAll,
    unfinishedMonth: series.some(found => hasUnfinishedMonths(found, thisMonth))
      ? thisMonth
      : null,
    withUnfinished,
    setWithUnfinished,
    hasLowerEnds:
      trustEnds || items.some(({ plan }) => plan && plan.keptCount > 0),
    trustEnds,
    setTrustEnds,
  };
};
