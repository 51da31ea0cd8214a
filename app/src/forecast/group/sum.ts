import { inBatches, LIMITS, type Steps } from '@monthcast/domain';
import { togetherMeter } from './together';
import type { GroupMember, GroupMonth, GroupPart, GroupSum } from './types';

const MEMBERS_PER_BATCH = 20;

const CANCELLED = 1e-13;

const emptyMonth = (): GroupMonth => ({
  value: 0,
  actualPart: 0,
  actualCount: 0,
  expectedCount: 0,
  unknownCount: 0,
  expectedSize: 0,
  unrangedSize: 0,
  hasWidth: false,
  noise: 0,
  lasting: 0,
  skew: 0,
});

const addTo = (
  months: GroupMonth[],
  first: number,
  { member, factor }: GroupPart,
): void => {
  const size = Math.abs(factor);
  const end = Math.min(member.end, first + months.length);
  for (let index = member.first; index < end; index++) {
    const month = months[index - first];
    const value = member.values[index - member.first] ?? null;
    if (value === null) {
      month.unknownCount++;
      continue;
    }
    const sum = month.value + factor * value;
    // Members that cancel leave 0, and not a loss of rounding error.
    month.value = Math.abs(sum) < CANCELLED * size * value ? 0 : sum;
    if (index < member.next) {
      month.actualPart += factor * value;
      month.actualCount++;
      continue;
    }
    const width = member.widths?.[index - member.next];
    month.expectedCount++;
    month.expectedSize += size * value;
    month.unrangedSize += member.widths ? 0 : size * value;
    if (width) {
      month.hasWidth = true;
      month.noise += size * width.noise;
      month.lasting += size * width.lasting;
      month.skew += factor * width.skew;
    }
  }
};

/** Half of the members have got this far. One with no actual yet, or no month left, has no say. */
export const nextIndexOf = (
  members: readonly Pick<GroupMember, 'first' | 'next' | 'end'>[],
): number => {
  const begun = members.filter(
    ({ first, next, end }) => next > first && next < end,
  );
  const nexts = Int32Array.from(
    begun.length > 0 ? begun : members,
    ({ next }) => next,
  ).sort();
  return nexts[Math.floor((nexts.length - 1) / 2)];
};

/** Adds up one or more members, as far as the engine forecasts. */
export function* groupSumSteps(parts: readonly GroupPart[]): Steps<GroupSum> {
  const members = parts.map(({ member }) => member);
  const next = nextIndexOf(members);
  const first = members.reduce(
    (least, one) => Math.min(least, one.first),
    next,
  );
  const end = members.reduce(
    (most, one) => Math.max(most, one.next),
    next + LIMITS.horizon,
  );
  const months = Array.from({ length: end - first }, emptyMonth);
  const meter = togetherMeter();
  yield* inBatches(
    parts.length,
    at => {
      addTo(months, first, parts[at]);
      meter.add(parts[at]);
    },
    MEMBERS_PER_BATCH,
  );
  return {
    first,
    next,
    months,
    together: meter.read(),
    signed: parts.some(({ factor }) => factor < 0),
  };
}
