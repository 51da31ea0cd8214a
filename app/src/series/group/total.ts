import {
  addMonths,
  LIMITS,
  monthsBetween,
  monthsFrom,
  type Month,
  type Steps,
  type TotalRule,
} from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit';
import {
  groupMemberOf,
  groupSumSteps,
  type Forecast,
  type GroupMember,
  type GroupPart,
  type GroupSum,
} from '../../forecast';
import { lastActualOf } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { inputKeyOf } from '../forecastInput';
import { planningOf } from '../planning';
import { timelineOf } from '../year/timeline';
import { totalRuleOf } from '../year/totalRule';
import type { Leaf } from './tree';

/** A series in a group, with the factor that it has there in all. */
export interface Part extends GroupPart {
  id: string;
  name: string;
}

/** A group as its members stood when it was added up. */
export interface GroupTotal {
  /** Each leaf, with what its series was then. */
  inputs: readonly (Leaf & { key: string | undefined })[];
  parts: readonly Part[];
  /** Null if it holds no series. */
  sum: GroupSum | null;
  /** How a year adds up until the user chooses. */
  totalRule: TotalRule;
  hasForecast: boolean;
}

/** Changes with all that a group takes from a series, and not with its sync marks. */
const keyOf = weakMapMemoize((doc: SeriesDoc): string => {
  const { name, startMonth } = doc.series;
  const { start, values } = doc.overrides;
  return [
    inputKeyOf(doc),
    name,
    startMonth,
    totalRuleOf(doc),
    start,
    ...values,
  ].join();
});

type DocFinder = (id: string) => SeriesDoc | undefined;

/** Whether a total still is that of these leaves. */
export const isTotalOf = (
  { inputs }: GroupTotal,
  leaves: readonly Leaf[],
  docOf: DocFinder,
): boolean =>
  inputs.length === leaves.length &&
  leaves.every(({ memberId, factor, count }, at) => {
    const input = inputs[at];
    const doc = docOf(memberId);
    return (
      input.memberId === memberId &&
      input.factor === factor &&
      input.count === count &&
      input.key === (doc && keyOf(doc))
    );
  });

/** The last month in which a discontinued series has a value or an override. */
const lastCountedMonthOf = (doc: SeriesDoc): Month | undefined => {
  const { lastMonthOnSale } = planningOf(doc);
  return lastMonthOnSale
    ? compact([
        lastMonthOnSale,
        lastActualOf(doc.observations)?.month,
        lastActualOf(doc.overrides)?.month,
      ])
        .sort()
        .pop()
    : undefined;
};

const makeMember = (doc: SeriesDoc, forecast: Forecast): GroupMember => {
  const { firstMonth, nextMonth, figureAt } = timelineOf(doc, forecast);
  const lastPlanned = lastActualOf(doc.overrides)?.month ?? nextMonth;
  const count = Math.max(
    LIMITS.horizon,
    monthsBetween(nextMonth, lastPlanned) + 1,
  );
  const coming = monthsFrom(nextMonth, count).map(figureAt);
  // A launch counts 0 before the first month of its plan.
  const wait =
    firstMonth === nextMonth ? Math.max(0, coming.findIndex(Boolean)) : 0;
  const { start, values } = doc.observations;
  const actuals = values.slice(
    monthsBetween(start, firstMonth),
    monthsBetween(start, nextMonth),
  );
  return groupMemberOf(
    {
      first: addMonths(firstMonth, wait),
      actuals,
      coming: coming.slice(wait),
      last: lastCountedMonthOf(doc),
    },
    forecast,
  );
};

const members = new WeakMap<SeriesDoc, GroupMember>();

/** `forecast` must be that of the series as it is. */
export const partOf = (
  doc: SeriesDoc,
  forecast: Forecast,
  factor: number,
): Part => {
  const member = members.get(doc) ?? makeMember(doc, forecast);
  members.set(doc, member);
  return { id: doc.series.id, name: doc.series.name, member, factor };
};

/** Null while a member has no forecast of itself as it is, so that no total is short. */
export function* groupTotalSteps(
  leaves: readonly Leaf[],
  docOf: DocFinder,
  forecastOf: (doc: SeriesDoc) => Forecast | undefined,
): Steps<GroupTotal | null> {
  const inputs = [];
  const parts = [];
  const rules = new Set<TotalRule>();
  let hasForecast = false;
  for (const leaf of leaves) {
    const doc = docOf(leaf.memberId);
    const forecast = doc && forecastOf(doc);
    if (doc && !forecast) {
      return null;
    }
    inputs.push({ ...leaf, key: doc && keyOf(doc) });
    if (doc && forecast) {
      parts.push(partOf(doc, forecast, leaf.factor));
      // A level times a price is money, which adds up.
      rules.add(Math.abs(leaf.factor) === 1 ? totalRuleOf(doc) : 'sum');
      hasForecast ||= forecast.status === 'ready';
    }
    yield;
  }
  return {
    inputs,
    parts,
    sum: parts.length > 0 ? yield* groupSumSteps(parts) : null,
    totalRule: rules.size === 1 ? [...rules][0] : 'sum',
    hasForecast,
  };
}

/** The members that are deleted, no longer shared, or not on this device. */
export const goneIdsOf = ({ inputs }: GroupTotal): string[] =>
  inputs.filter(({ key }) => key === undefined).map(({ memberId }) => memberId);
