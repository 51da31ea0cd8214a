import { addMonths } from '@monthcast/domain';
import type { ChipProps } from '../../components/Chip';
import { valueAt } from '../../records/column';
import type { PlannedRow } from '../../series/import/plan';
import { countPlanChanges } from '../../series/import/plans';
import type { Query } from '../../series/import/query';
import { addsUp } from '../../tables';
import { formatRange, listFormatOf } from '../../utils/formatColumn';
import {
  formatMonth,
  formatMonthSpan,
  formatShortMonthName,
} from '../../utils/formatDate';
import {
  countOf,
  formatRounded,
  type NumberFormat,
} from '../../utils/formatNumber';
import { METHOD_NAMES } from './mapping/wording';

export const titleOf = ({ target, offer, incoming }: PlannedRow): string =>
  (target ? offer : incoming).name;

/** The months that would be stored, or else all that the file has. */
const shownMonthsOf = ({ incoming, offered }: PlannedRow) => {
  const { start, values } = incoming.values.length > 0 ? incoming : offered;
  return {
    start,
    last: addMonths(start, values.length - 1),
    value: values.at(-1) ?? 0,
  };
};

export const destinationOf = (row: PlannedRow): string => {
  const { start, last } = shownMonthsOf(row);
  return row.target
    ? `Goes to ${row.target.series.name}`
    : `New series, ${last < start ? 'with no actuals' : formatMonthSpan(start, last)}`;
};

/** The format of the column of newest values. */
export const latestFormatOf = (rows: readonly PlannedRow[]): NumberFormat =>
  listFormatOf(
    rows.map(
      ({ incoming, soFar, offered }) =>
        incoming.values.at(-1) ?? soFar?.value ?? offered.values.at(-1),
    ),
  );

/** The newest value, beside the stored one of that month or the month before. */
export const latestOf = (
  row: PlannedRow,
  format: NumberFormat,
): { figure: string; caption: string } => {
  if (row.offered.values.length === 0) {
    return { figure: '', caption: '' };
  }
  if (row.soFar && row.incoming.values.length === 0) {
    const { value, month } = row.soFar;
    return {
      figure: format(value),
      caption: `so far in ${formatShortMonthName(month)}`,
    };
  }
  const { last, value } = shownMonthsOf(row);
  const [before] = [last, addMonths(last, -1)].flatMap(month => {
    const stored =
      row.target && row.incoming.values.length > 0
        ? valueAt(row.target.observations, month)
        : null;
    return stored === null
      ? []
      : `was ${format(stored)} in ${formatShortMonthName(month)}`;
  });
  return {
    figure: format(value),
    caption: before ?? `in ${formatMonth(last)}`,
  };
};

const effectChipsOf = (row: PlannedRow): (ChipProps | false)[] => {
  const {
    target,
    newCount,
    changedCount,
    differingCount,
    differing,
    hasMonths,
    soFar,
    offeredPlans,
    plans = [],
  } = row;
  const unreadCount = row.offer.leftOut.length;
  const keptCount = differing === 'skip' ? differingCount : 0;
  return [
    newCount > 0 && {
      label: `${target ? 'Adds ' : ''}${countOf(newCount, 'month')}`,
      accent: target ? 'green' : 'violet',
    },
    soFar !== null && {
      label: `${formatShortMonthName(soFar.month)} so far`,
      accent: 'violet',
    },
    changedCount > 0 && {
      label: `Changes ${countOf(changedCount, 'month')}`,
      accent: 'amber',
    },
    keptCount > 0 && {
      label: `${countOf(keptCount, 'month differs', 'months differ')}: yours kept`,
      accent: 'amber',
    },
    unreadCount > 0 && {
      label: `${countOf(unreadCount, 'month')} can’t be stored`,
      accent: 'amber',
    },
    offeredPlans.length > 0 && {
      label:
        plans.length > 0
          ? `Sets ${countPlanChanges(plans)}`
          : `Leaves out ${countPlanChanges(offeredPlans)}`,
      accent: 'green',
    },
    !hasMonths && { label: 'No whole month' },
    hasMonths &&
      !soFar &&
      newCount +
        changedCount +
        keptCount +
        unreadCount +
        offeredPlans.length ===
        0 && {
        label: row.skippedCount > 0 ? 'No whole month is new' : 'Up to date',
      },
  ];
};

export const chipsOf = (row: PlannedRow): ChipProps[] => {
  const { kind, unit, group, method, isAbsent } = row.offer;
  return [
    ...effectChipsOf(row),
    isAbsent && { label: 'No rows in this file' },
    kind === 'total' && { label: 'Total' },
    !addsUp(method) && { label: METHOD_NAMES[method] },
    unit !== '' && { label: unit },
    group !== '' && { label: group },
  ].flatMap(chip => chip || []);
};

const queryWording = (row: PlannedRow, { side, expected }: Query): string => {
  const { month, range, final } = expected;
  const far = `${side} its ${range ? `likely ${formatRange(range)}` : `forecast of ${formatRounded(final)}`}`;
  return month === shownMonthsOf(row).last
    ? `Far ${far}`
    : `${formatMonth(month)} is far ${far}`;
};

export const warningOf = (
  row: PlannedRow,
  query: Query | null,
): string | null => {
  const { doubt, offer, target } = row;
  const doubts = {
    units: `These figures are in ${offer.unit}, and your series is in ${target?.series.unit}. Tick to merge them, or open the row to keep them apart.`,
    months:
      'Most of the months that both have are different. Is it the same series?',
    rival: 'It may belong to another series. Check where it goes.',
  };
  return doubt
    ? doubts[doubt]
    : (offer.warning?.message ?? (query && queryWording(row, query)));
};
