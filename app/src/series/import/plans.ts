import { KIND_RULES, mayWrite, type Month } from '@monthcast/domain';
import { groupBy } from 'es-toolkit';
import { valueAt } from '../../records/column';
import type { FoundSeries } from '../../tables/types';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatList } from '../../utils/formatNames';
import { countOf } from '../../utils/formatNumber';
import { inTurn, setValues, type Edit } from '../edits';
import { roleOf } from '../rights';
import { entriesOf } from './months';

type PlanKind = keyof NonNullable<FoundSeries['plans']>;

/** An override or a target that a file adds or changes. */
export interface PlanChange {
  kind: PlanKind;
  month: Month;
  before: number | null;
  value: number;
}

/** A spreadsheet keeps 15 digits. */
const isSame = (one: number, other: number | null): boolean =>
  one.toPrecision(14) === other?.toPrecision(14);

/** An empty cell erases nothing, and only an owner's file sets targets. */
export const planChangesOf = (
  { plans }: FoundSeries,
  target: SeriesDoc | null,
): PlanChange[] =>
  (['overrides', 'targets'] as const)
    .filter(kind => !target || mayWrite(roleOf(target), kind))
    .flatMap(kind =>
      (plans?.[kind] ? entriesOf(plans[kind]) : [])
        .map(entry => ({
          ...entry,
          kind,
          before: target && valueAt(target[kind], entry.month),
        }))
        .filter(({ value, before }) => !isSame(value, before)),
    );

export const applyPlanChanges = (changes: readonly PlanChange[]): Edit =>
  inTurn(
    Object.values(groupBy(changes, ({ kind }) => kind)).map(alike =>
      setValues(alike[0].kind, alike),
    ),
  );

/** "2 overrides and 1 target" */
export const countPlanChanges = (changes: readonly PlanChange[]): string =>
  formatList(
    Object.values(groupBy(changes, ({ kind }) => kind)).map(alike =>
      countOf(alike.length, KIND_RULES[alike[0].kind].noun),
    ),
  );
