import { LIMITS } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React from 'react';
import { StretchSheet } from '../../components/StretchSheet';
import { ValueSheet } from '../../components/ValueSheet';
import type { Plan, PlanRow } from '../../forecast';
import { useAppStore } from '../../hooks/useAppStore';
import { useEdit } from '../../hooks/useEdit';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { inTurn } from '../../series/edits';
import {
  overrideNoteOf,
  setOverrideNote,
  setOverrides,
} from '../../series/overrides';
import { planOf } from '../../series/plan';
import type { Stretch } from '../../series/stretch';
import { selectForecast } from '../../store/selectors/forecasts';
import { selectDoc } from '../../store/selectors/series';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatMonth } from '../../utils/formatDate';
import { roundingFor } from '../../utils/formatNumber';
import { overrideHintOf } from './planTexts';
import { outcomeOf, overridesOf } from './stretch';

/** Gives the functions that open the sheets for one month and for several. */
export const useOverrideSheets = (shown: SeriesDoc) => {
  const { id: seriesId, unit } = shown.series;
  const store = useAppStore();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const edit = useEdit(seriesId);

  const openOverride = (row: PlanRow) => {
    const { month } = row;
    const save = ({ value, note }: { value?: number | null; note?: string }) =>
      edit(
        inTurn(
          compact([
            value !== undefined && setOverrides([{ month, value }]),
            note !== undefined && setOverrideNote(month, note),
          ]),
        ),
        value === null && row.override !== null
          ? { message: `Override for ${formatMonth(month)} cleared` }
          : undefined,
      );
    const generated = roundingFor(shown.observations.values)(row.generated);
    open(
      <ValueSheet
        title={formatMonth(row.month)}
        label="Override"
        hint={overrideHintOf({ ...row, generated }, unit)}
        value={row.override}
        note={overrideNoteOf(shown, month)}
        onSave={save}
      />,
    );
  };

  // The plan is read afresh, since a sync may change it under the open sheet.
  const adjust = (stretch: Stretch) => {
    const state = store.getState();
    const doc = selectDoc(state, seriesId);
    const plan =
      doc && planOf(doc, selectForecast(state, seriesId), LIMITS.horizon);
    const entries = overridesOf(plan?.rows ?? [], stretch);
    const message = outcomeOf(stretch, entries.length);
    if (entries.length === 0) {
      showSnackbar(message);
    } else {
      edit(setOverrides(entries), { message });
    }
  };

  const openStretch = ({ rows }: Plan) =>
    open(
      <StretchSheet
        months={rows.map(({ month }) => month)}
        valueMode={{
          name: 'To a value',
          label: 'Value',
          hint: 'The override for each month.',
        }}
        onSave={adjust}
      />,
    );

  return { openOverride, openStretch };
};
