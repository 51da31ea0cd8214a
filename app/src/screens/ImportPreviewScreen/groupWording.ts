import { LIMITS } from '@monthcast/domain';
import { compact, partition } from 'es-toolkit';
import { wordTerms } from '../../series/group/wording';
import { isRow, type FileGroup } from '../../series/import/fileGroups';
import type { GroupPlan } from '../../series/import/groupPlan';
import type { PlannedRow } from '../../series/import/plan';
import { formatNames } from '../../utils/formatNames';
import { formatCount } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

const MOST_NAMED = 5;

const namesOf = (groups: readonly FileGroup[]): string =>
  formatNames(
    groups.map(({ name }) => name),
    MOST_NAMED,
  );

const nameOf = ({ of }: FileGroup['members'][number]): string =>
  isRow(of) ? of.incoming.name : of.name;

export const wordFresh = ({ fresh, hasRoom }: GroupPlan): string => {
  if (!hasRoom) {
    return `Monthcast holds at most ${formatCount(LIMITS.groups)} groups, with ${formatCount(LIMITS.groupMembers)} members in all. Choose another column under Grouped by.`;
  }
  const [profits, others] = partition(
    fresh,
    ({ profitName }) => profitName !== undefined,
  );
  return joinSentences(
    others.length > 0 && `${namesOf(others)}.`,
    ...profits.map(({ name, members }) => {
      const terms = members.map(member => ({
        name: nameOf(member),
        factor: member.factor,
      }));
      return `${name} = ${wordTerms(terms)}.`;
    }),
  );
};

export const wordAdditions = ({ additions }: GroupPlan): string => {
  const names = additions.flatMap(({ members }) => members.map(nameOf));
  return `${formatNames(names)} ${names.length === 1 ? 'joins' : 'join'} ${namesOf(additions)}.`;
};

/** Why a report's profit will not be the file's. Null if it will. */
export const wordProfitGap = (rows: readonly PlannedRow[]): string | null => {
  const lines = rows.filter(({ offer }) => offer.profitName);
  const namesWhere = (isMeant: (row: PlannedRow) => boolean) =>
    lines.filter(isMeant).map(row => row.incoming.name);
  const unticked = namesWhere(({ ticked, hasMonths }) => hasMonths && !ticked);
  const faulty = namesWhere(
    ({ ticked, offer }) => ticked && offer.leftOut.length > 0,
  );
  const reasons = compact([
    unticked.length > 0 &&
      `${formatNames(unticked)} ${unticked.length === 1 ? 'is' : 'are'} not ticked`,
    faulty.length > 0 &&
      `${formatNames(faulty)} ${faulty.length === 1 ? 'has' : 'have'} a month that can’t be stored`,
  ]);
  return reasons.length > 0
    ? `The profit can differ from the file’s “${lines[0].offer.profitName}”: ${reasons.join(', and ')}.`
    : null;
};
