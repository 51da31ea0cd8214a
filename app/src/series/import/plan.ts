import { TOTAL_RULES, type Month, type TotalRule } from '@monthcast/domain';
import { sumBy } from 'es-toolkit';
import { addsUp, trimmed, type MonthlyValues } from '../../tables';
import type { SeriesDoc } from '../../types/seriesDoc';
import { unusedName } from '../names';
import { runsToOf } from './currentMonth';
import { doubtOf, type Doubt } from './doubts';
import type { Incoming } from './matching';
import { effectOf, type MonthAction, type MonthEffect } from './months';
import type { Offer, Offers } from './offers';
import { planChangesOf, type PlanChange } from './plans';
import {
  emptyIsZeroIn,
  emptyMonthsOf,
  withKnownZeros,
  withZerosIn,
} from './zeros';

/** What the user has said about one series. */
export interface RowChoice {
  ticked?: boolean;
  /** Null for a new series. */
  targetId?: string | null;
  name?: string;
  differing?: MonthAction;
}

export interface Choices {
  rows: ReadonlyMap<string, RowChoice>;
  /** With `apart`, the file is about other things than the series it resembles. */
  differing: MonthAction | 'apart' | null;
  parts: ReadonlyMap<Month, MonthAction>;
  later: MonthAction;
  /** The overrides and targets of the app's own export. */
  takesPlans: boolean;
  /** Null leaves each of these three to its guess. */
  emptyIsZero: boolean | null;
  makesGroups: boolean | null;
  addsToGroups: boolean | null;
}

/** No stored actual changes, and no part of a month comes in as a whole one. */
export const NO_CHOICES: Choices = {
  rows: new Map(),
  differing: null,
  parts: new Map(),
  later: 'skip',
  takesPlans: true,
  emptyIsZero: null,
  makesGroups: null,
  addsToGroups: null,
};

/** For the current month, or one that the file holds only in part. */
export const partActionOf = (
  { today, currentAction }: Offers,
  { parts }: Choices,
  month: Month,
): MonthAction =>
  parts.get(month) ?? (month === today.month ? currentAction : 'skip');

/** A series can be the target of one row, so choosing it frees any other. */
export const withRowChoice = (
  choices: Choices,
  id: string,
  choice: RowChoice,
): Choices => {
  const rows = new Map(choices.rows);
  rows.forEach((other, otherId) => {
    if (choice.targetId && other.targetId === choice.targetId) {
      rows.set(otherId, { ...other, targetId: null });
    }
  });
  return { ...choices, rows: rows.set(id, { ...rows.get(id), ...choice }) };
};

/** What to write to one series. */
export interface PlannedImport extends Pick<MonthEffect, 'newCount' | 'soFar'> {
  incoming: Incoming;
  plans?: PlanChange[];
  /** For a new series whose months are not sums. */
  totalRule?: TotalRule;
  /** Null for a new series. */
  target: SeriesDoc | null;
}

export interface PlannedRow extends PlannedImport, Omit<MonthEffect, 'values'> {
  offer: Offer;
  /** The file's months, with the zeros that it implies. */
  offered: MonthlyValues;
  differing: MonthAction;
  /** What the file would change, whether or not that is taken. */
  offeredPlans: PlanChange[];
  /** Why it is not ticked until the user has said where it goes. */
  doubt: Doubt | null;
  /** It has a month to store, or one that is stored already. */
  hasMonths: boolean;
  ticked: boolean;
}

/** Ticking all leaves out totals, and whatever should be looked at first. */
export const withAllTicked = (
  choices: Choices,
  rows: readonly PlannedRow[],
  ticked: boolean,
): Choices => {
  const chosen = rows.filter(
    ({ offer, doubt }) =>
      !ticked || (offer.kind !== 'total' && !offer.warning && !doubt),
  );
  return {
    ...choices,
    rows: new Map([
      ...choices.rows,
      ...chosen.map(
        ({ offer: { id } }) =>
          [id, { ...choices.rows.get(id), ticked }] as const,
      ),
    ]),
  };
};

/**
 * Gives the function that plans an import under the user's choices. A row that
 * they leave as it was stays the same object, so a tick compares no months.
 */
export const importPlanner = (found: Offers) => {
  const { offers, tables, docs, today } = found;
  const docsById = new Map(docs.map(doc => [doc.series.id, doc]));
  const storedNames = new Set(docs.map(doc => doc.series.name));
  const offeredNames = new Set(offers.map(({ name }) => name));
  const fileAgrees =
    sumBy(offers, ({ match }) =>
      match ? match.sameCount - match.differingCount : 0,
    ) > 0;
  const emptyIsZero = emptyIsZeroIn(found);
  const planned = new Map<Offer, { inputs: unknown[]; row: PlannedRow }>();

  const planRow = (
    offer: Offer,
    target: SeriesDoc | null,
    choices: Choices,
  ): PlannedRow => {
    const choice = choices.rows.get(offer.id) ?? {};
    const table = tables[offer.tableAt];
    const takesZeros =
      !offer.profitName || (choices.emptyIsZero ?? emptyIsZero);
    const known =
      target && takesZeros && addsUp(offer.method)
        ? withKnownZeros(offer, table, target)
        : offer;
    const offered =
      takesZeros && offer.profitName
        ? withZerosIn(known, emptyMonthsOf(offer, found), target)
        : known;
    const general = choices.differing === 'apart' ? null : choices.differing;
    const differing = choice.differing ?? general ?? 'skip';
    const { values, ...counts } = effectOf(offered, target, {
      differing,
      // Another shop's figure may equal the stored one by chance.
      same: fileAgrees ? 'skip' : differing,
      parts: new Map(
        [
          today.month,
          ...table.gaps,
          ...table.partMonths.map(({ month }) => month),
        ].map(month => [month, partActionOf(found, choices, month)]),
      ),
      later: choices.later,
      runsTo: runsToOf(table, today),
    });
    const guess =
      target && choice.targetId === undefined
        ? doubtOf(offer, table, fileAgrees)
        : null;
    const doubt =
      choice.ticked || (guess === 'months' && choices.differing) ? null : guess;
    const offeredPlans = planChangesOf(offer, target);
    const hasMonths =
      offer.plans !== undefined ||
      counts.soFar !== null ||
      counts.newCount +
        counts.changedCount +
        counts.differingCount +
        counts.sameCount >
        0;
    const name =
      target?.series.name ??
      choice.name ??
      unusedName(
        offer.name,
        one =>
          storedNames.has(one) || (one !== offer.name && offeredNames.has(one)),
      );
    const months = trimmed({ start: offered.start, values }) ?? {
      start: offered.start,
      values: [],
    };
    return {
      ...counts,
      offer,
      offered,
      target,
      incoming: { ...months, name, unit: offer.unit },
      totalRule: TOTAL_RULES.find(
        rule => rule !== 'sum' && rule === offer.method,
      ),
      offeredPlans,
      plans: choices.takesPlans ? offeredPlans : [],
      differing,
      doubt,
      hasMonths,
      ticked: hasMonths && (choice.ticked ?? (offer.isWanted && !doubt)),
    };
  };

  return (choices: Choices): PlannedRow[] => {
    const claimed = new Set(
      [...choices.rows.values()].map(({ targetId }) => targetId),
    );
    const targetOf = ({ id, match }: Offer): SeriesDoc | null => {
      const { targetId } = choices.rows.get(id) ?? {};
      if (targetId !== undefined || !match) {
        return docsById.get(targetId ?? '') ?? null;
      }
      const isApart =
        choices.differing === 'apart' &&
        match.sameCount <= match.differingCount;
      return isApart || claimed.has(match.doc.series.id) ? null : match.doc;
    };
    const rows = offers.flatMap(offer => {
      const target = targetOf(offer);
      const { differing, parts, later } = choices;
      const inputs = [
        target,
        choices.rows.get(offer.id),
        differing,
        parts,
        later,
        choices.emptyIsZero,
        choices.takesPlans,
      ];
      const last = planned.get(offer);
      const row = last?.inputs.every((input, at) => input === inputs[at])
        ? last.row
        : planRow(offer, target, choices);
      planned.set(offer, { inputs, row });
      return offer.isAbsent && !target ? [] : row;
    });
    // Until it is known whose file this is, it implies nothing about other series.
    const isOpen = !fileAgrees && rows.some(({ doubt }) => doubt === 'months');
    return rows.filter(({ offer }) => !(isOpen && offer.isAbsent));
  };
};
