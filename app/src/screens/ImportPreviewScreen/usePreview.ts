import { weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { useSelectorWhile } from '../../hooks/useSelectorWhile';
import { useSteps } from '../../hooks/useSteps';
import { offersOf } from '../../series/import/offers';
import {
  importPlanner,
  NO_CHOICES,
  type PlannedRow,
} from '../../series/import/plan';
import { queryOf } from '../../series/import/query';
import { selectFreshForecast } from '../../store/selectors/forecasts';
import { selectEditableDocs } from '../../store/selectors/ownership';
import type { Read } from '../../tables';

/**
 * What importing a reading would do, under the user's choices. It follows the
 * device's series while `live`, so that a sync cannot outdate it.
 */
export const usePreview = (reading: Read, live: boolean) => {
  const store = useAppStore();
  const { today } = useCalendar();
  const docs = useSelectorWhile(live, selectEditableDocs);
  const [choices, setChoices] = useState(NO_CHOICES);
  const input = useMemo(
    () => ({ reading, docs, known: store.getState().importMemories, today }),
    [docs, reading, store, today],
  );
  const offers = useSteps(offersOf, input);

  const planning = useMemo(() => {
    const plan = offers ? importPlanner(offers) : () => [];
    const query = weakMapMemoize((row: PlannedRow) =>
      queryOf(
        row,
        row.target
          ? selectFreshForecast(store.getState(), row.target)?.forecast
          : undefined,
      ),
    );
    // What needs a look comes first, and stays there when it has had one.
    const ranks = new Map(
      plan(NO_CHOICES).map(row => [
        row.offer,
        row.doubt || query(row)
          ? 0
          : 1 + Number(row.offer.kind === 'offered' && !row.ticked),
      ]),
    );
    return { plan, query, ranks };
  }, [offers, store]);

  const rows = useMemo(
    () =>
      sortBy(planning.plan(choices), [
        row => planning.ranks.get(row.offer) ?? 1,
      ]),
    [choices, planning],
  );
  const isCurrent = offers?.reading === reading && offers.docs === docs;
  return { ...planning, offers, rows, choices, setChoices, isCurrent };
};
