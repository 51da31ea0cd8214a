import {
  KIND_RULES,
  LIMITS,
  RECORD_KINDS,
  TOTAL_RULES,
} from '@monthcast/domain';
import { aBorrowedPattern } from '../../../dev/api/records';
import { FEB, JAN, MAR } from '../support/phone';
import { interned, isMonthly } from './views';

/** Few, so that edits meet. */
export const MONTHS = [JAN, FEB, MAR];

const number = ({ unique }) => unique();
const text =
  start =>
  ({ unique }) =>
    `${start} ${unique()}`;

const pattern = run =>
  run.dice.percent(30)
    ? run.dice.pick(['own', 'none'])
    : interned(aBorrowedPattern(text('Source')(run)));

const aGroupId = ({ dice }, phone) => dice.pick(phone.listed('groups'))?.id;

/**
 * How users fill each kind. `fields` has a maker of new values for each field
 * that they change. `rest` gives a new record's other fields.
 */
const PLAYS = {
  series: {
    fields: {
      name: text('Series'),
      horizon: ({ unique }) => 1 + (unique() % LIMITS.horizon),
      alpha: ({ unique }) => (4000 + unique()) / 10_000,
    },
  },
  events: {
    fields: { label: text('Event'), upliftPct: number },
    rest: () => ({ month: JAN, kind: 'special' }),
  },
  planningSettings: {
    fields: { pattern, totalRule: ({ dice }) => dice.pick(TOTAL_RULES) },
    rest: () => ({ newNormals: interned([]), lastMonthOnSale: null }),
  },
  monthsSoFar: {
    fields: { soFar: ({ unique }) => interned({ value: unique(), day: 14 }) },
    rest: ({ dice }) => ({ month: dice.pick(MONTHS) }),
  },
  reviews: {
    fields: { value: number },
    rest: ({ dice }) => ({ month: dice.pick(MONTHS), asEntered: false }),
  },
  overrideNotes: {
    fields: { text: text('Note') },
    rest: ({ dice }) => ({ month: dice.pick(MONTHS) }),
  },
  accountSettings: {
    fields: { yearStart: ({ unique }) => 2 + (unique() % 11) },
    rest: () => ({ pinnedId: null }),
  },
  groups: {
    fields: { name: text('Group'), unit: text('Unit') },
    rest: () => ({ totalRule: null }),
  },
  groupMembers: {
    fields: { factor: number },
    rest: (run, phone) => ({
      groupId: aGroupId(run, phone),
      memberId: run.dice.pick(phone.docs())?.series.id,
    }),
  },
  groupTargets: {
    fields: { value: number },
    rest: (run, phone) => ({
      groupId: aGroupId(run, phone),
      month: run.dice.pick(MONTHS),
    }),
  },
};

/** All but those that have no field to change, and tests of their own. */
export const PLAYED_KINDS = RECORD_KINDS.filter(
  kind => kind !== 'savedForecasts' && kind !== 'eventRepeats',
);

const MONTHLY = {
  fields: { value: run => (run.dice.percent(15) ? null : run.unique()) },
};

/** Undefined for a new kind of list, until it is added above. */
export const playOf = kind => (isMonthly(kind) ? MONTHLY : PLAYS[kind]);

/** A record for a list, or null if the phone lacks what it would belong to. */
export const newRecordOf = (run, phone, kind) => {
  const { fields, rest } = playOf(kind);
  const values = { ...rest(run, phone), deleted: false };
  if (Object.values(values).includes(undefined)) {
    return null;
  }
  for (const [name, make] of Object.entries(fields)) {
    values[name] = make(run);
  }
  return { id: KIND_RULES[kind].idOf?.(values) ?? run.dice.id(), values };
};

/** A new value for one field. */
export const newChangeOf = (run, kind) => {
  const [name, make] = run.dice.pick(Object.entries(playOf(kind).fields));
  return { [name]: make(run) };
};
