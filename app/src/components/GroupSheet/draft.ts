import { LIMITS } from '@monthcast/domain';
import { group } from 'd3-array';
import { compact, maxBy } from 'es-toolkit';
import type { Term } from '../../series/group/tree';
import { signOf, type Sign } from '../../series/many/batch';
import { foldText } from '../../utils/foldText';
import { formatNames } from '../../utils/formatNames';
import { parseTyped, toTyped } from '../../utils/parseTyped';
import { Refusal } from '../../utils/refusal';

/** A member as the sheet holds it. */
export interface DraftMember {
  memberId: string;
  name: string;
  unit: string;
  sign: Sign;
  /** Its price or rate as typed. Empty is 1, where the units allow. */
  rate: string;
}

const isSameUnit = (one: string, other: string): boolean =>
  foldText(one) === foldText(other);

export const commonestUnitOf = (members: readonly DraftMember[]): string => {
  const units = compact(members.map(({ unit }) => unit));
  return (
    maxBy(
      [...group(units, unit => foldText(unit)).values()],
      alike => alike.length,
    )?.[0] ?? ''
  );
};

/** A member with no unit may be in the group's, or may not. */
export const mayNeedRate = (
  { unit }: DraftMember,
  groupUnit: string,
): boolean => !isSameUnit(unit, groupUnit);

export const lacksRate = (member: DraftMember, groupUnit: string): boolean =>
  member.unit !== '' &&
  mayNeedRate(member, groupUnit) &&
  member.rate.trim() === '';

export const draftOf = (
  { memberId, factor }: Term,
  { name, unit }: Pick<DraftMember, 'name' | 'unit'>,
  groupUnit: string,
): DraftMember => ({
  memberId,
  name,
  unit,
  sign: signOf({ factor }),
  rate:
    Math.abs(factor) === 1 && isSameUnit(unit, groupUnit)
      ? ''
      : toTyped(Math.abs(factor)),
});

const factorOf = ({ name, rate, sign }: DraftMember): number => {
  const size = rate.trim() === '' ? 1 : parseTyped(rate);
  if (!(size > 0 && size <= LIMITS.value)) {
    throw new Refusal(
      `The price or rate of “${name}” must be a number above 0, such as 4.5.`,
    );
  }
  return sign * size;
};

/** The members with their factors, or a `Refusal` that names what is wrong. */
export const membersOfDraft = (
  draft: readonly DraftMember[],
  groupUnit: string,
): Term[] => {
  const lacking = draft.filter(member => lacksRate(member, groupUnit));
  if (lacking.length > 0) {
    const names = formatNames(lacking.map(({ name }) => name));
    throw new Refusal(
      lacking.length === 1
        ? `${names} is in ${lacking[0].unit}. Enter the price or rate that turns it into ${groupUnit}.`
        : `${names} are in other units. Enter the price or rate that turns each into ${groupUnit}.`,
    );
  }
  if (draft.length === 0) {
    throw new Refusal('Add at least one member.');
  }
  return draft.map(member => ({
    memberId: member.memberId,
    factor: factorOf(member),
  }));
};
