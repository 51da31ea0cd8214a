import { monthToIndex, type Month } from '@monthcast/domain';
import { compact, partition } from 'es-toolkit';
import { memberValueAt, type GroupMember } from '../../forecast';
import { formatMonths } from '../../utils/formatDate';
import { formatNames } from '../../utils/formatNames';
import {
  countOf,
  formatCount,
  formatExact,
  formatRounded,
  withUnit,
} from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';
import type { MonthFigure } from '../year/timeline';
import { isIncomplete, isPartlyActual } from '../year/totals';
import { wordCaveats } from '../year/wording';
import type { Year } from '../year/year';
import { goneIdsOf, type GroupTotal } from './total';
import type { GroupTree, Leaf } from './tree';

const MOST_SPELT_OUT = 3;

const MOST_TERMS = 6;

/** "Sales + Fees − Costs" */
export const wordTerms = (
  terms: readonly { name: string; factor: number }[],
): string => {
  const words = partition(terms, ({ factor }) => factor >= 0)
    .flat()
    .map(({ name, factor }) => `${factor < 0 ? '−' : '+'} ${name}`);
  const rest =
    words.length > MOST_TERMS
      ? `, and ${formatCount(words.length - MOST_TERMS)} more`
      : '';
  return words.slice(0, MOST_TERMS).join(' ').replace(/^\+ /, '') + rest;
};

/** "Sales − Costs", or for a plain sum or a long one, "5 series". */
export const wordFormula = (
  tree: GroupTree,
  id: string,
  nameOf: (memberId: string) => string | undefined,
): string => {
  const members = tree.membersOf(id);
  if (
    members.length <= MOST_SPELT_OUT &&
    members.some(({ factor }) => factor < 0)
  ) {
    return wordTerms(
      members.flatMap(({ memberId, factor }) => {
        const name = nameOf(memberId);
        return name ? { name, factor } : [];
      }),
    );
  }
  const count = tree
    .leavesOf(id)
    .filter(({ memberId }) => nameOf(memberId)).length;
  return `${formatCount(count)} series`;
};

const namesWhere = (
  { parts }: GroupTotal,
  months: readonly Month[],
  isMeant: (member: GroupMember, index: number) => boolean,
): string[] => {
  const indexes = months.map(monthToIndex);
  return parts
    .filter(({ member }) => indexes.some(index => isMeant(member, index)))
    .map(({ name }) => name);
};

const wordHaving = (names: readonly string[]): string =>
  `${formatNames(names)} ${names.length === 1 ? 'has' : 'have'}`;

/** Names the members for which some of these months are incomplete or partly forecast. */
export const wordGaps = (
  total: GroupTotal,
  figures: readonly MonthFigure[],
): string => {
  const monthsWhere = (isMeant: (figure: MonthFigure) => unknown) =>
    figures.filter(isMeant).map(({ month }) => month);
  const incomplete = monthsWhere(figure => figure.incomplete);
  const partly = monthsWhere(isPartlyActual);
  const lacking = namesWhere(
    total,
    incomplete,
    (member, index) => memberValueAt(member, index) === null,
  );
  const behind = namesWhere(
    total,
    partly,
    (member, index) =>
      index >= member.next && typeof memberValueAt(member, index) === 'number',
  );
  const are = (months: readonly Month[]) =>
    `${formatMonths(months)} ${months.length === 1 ? 'is' : 'are'}`;

  return joinSentences(
    incomplete.length > 0 &&
      `${are(incomplete)} incomplete: ${wordHaving(lacking)} a missing value or no forecast, so the rest are added up.`,
    partly.length > 0 &&
      `${are(partly)} partly forecast: ${wordHaving(behind)} no actual yet.`,
  );
};

export const WORKING_OUT = 'Working out the total…';

/** Null if no member is gone. */
export const wordGone = (total: GroupTotal): string | null => {
  const count = goneIdsOf(total).length;
  if (count === 0) {
    return null;
  }
  return count === 1
    ? '1 member is left out: it was deleted, is no longer shared with you, or has not synced to this device.'
    : `${formatCount(count)} members are left out: they were deleted, are no longer shared with you, or have not synced to this device.`;
};

/** For where there is no room to explain: why a year's figure is not the whole. */
export const flagsOf = (total: GroupTotal, year: Year): string[] => {
  const goneCount = goneIdsOf(total).length;
  return compact([
    year.total && isIncomplete(year.total) && 'Incomplete',
    goneCount > 0 && `${countOf(goneCount, 'member')} gone`,
  ]);
};

/** Null if no series is held in more than one way. */
export const wordCountedTwice = (
  leaves: readonly Leaf[],
  nameOf: (memberId: string) => string | undefined,
): string | null => {
  const names = compact(
    leaves
      .filter(({ count }) => count > 1)
      .map(({ memberId }) => nameOf(memberId)),
  );
  return names.length === 0
    ? null
    : `${formatNames(names)} ${names.length === 1 ? 'is' : 'are'} counted more than once, through a group that is a member.`;
};

/** For whoever is about to delete these series or groups. Null if no group holds them. */
export const wordLeaving = (
  tree: GroupTree,
  ids: readonly string[],
): string | null => {
  const names = tree.groupsHolding(ids).map(({ name }) => name);
  return names.length === 0
    ? null
    : `${ids.length === 1 ? 'It' : 'They'} will no longer count in ${formatNames(names)}.`;
};

/** "120 kg × 18.5", for a member that has a price or a rate. */
export const wordRate = (
  value: number,
  unit: string,
  factor: number,
): string | null =>
  Math.abs(factor) === 1
    ? null
    : `${withUnit(formatRounded(value), unit)} × ${formatExact(Math.abs(factor))}`;

/** Why a group's year is not simply its members' actuals and forecasts. */
export const wordGroupCaveats = (
  total: GroupTotal,
  year: Year,
  thisMonth: Month,
): string =>
  joinSentences(
    wordCaveats(year, thisMonth, total.hasForecast),
    wordGaps(total, year.total?.figures ?? []),
    wordGone(total),
  );
