import { useCallback, useMemo, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { importPlanner, type PlannedImport } from '../../series/importPlan';
import { selectDocs } from '../../store/selectors/series';
import {
  hasUnfinishedMonths,
  valuesToImport,
  type Choice,
  type FoundSeries,
} from '../../tables';
import { memoizeWeakly } from '../../utils/memoizeWeakly';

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

/** Each series found, with what importing it would do. */
export const usePreview = (series: readonly FoundSeries[]) => {
  const store = useAppStore();
  const { thisMonth } = useCalendar();
  const [withUnfinished, setWithUnfinished] = useState(false);
  const [decisions, setDecisions] = useState(new Map<FoundSeries, Decision>());

  // Remembered, so that ticking one row does not compare every month again.
  const planOf = useMemo(() => {
    const plan = importPlanner(
      selectDocs(store.getState()),
      series.map(({ name }) => name),
    );
    return memoizeWeakly(({ name, unit }: FoundSeries) =>
      memoizeWeakly((choice: Choice) => {
        const values = valuesToImport(choice, thisMonth, withUnfinished);
        return values && plan({ ...values, name, unit });
      }),
    );
  }, [series, store, thisMonth, withUnfinished]);

  const items = useMemo(
    () =>
      series.map((found): PreviewItem => {
        const { ticked, choice } = decisions.get(found) ?? {
          ticked: found.kind === 'ordinary',
          choice: found.choices[0],
        };
        const plan = planOf(found)(choice);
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
        items.map(({ found, choice }) => [
          found,
          { choice, ticked: ticked && found.kind === 'ordinary' },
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
  };
};
