import { compact, uniq } from 'es-toolkit';
import { foldText } from '../../utils/foldText';
import type { Group, GroupTree } from '../group/tree';
import { unusedName } from '../names';
import { canBeMember, categoriesOf, unitsIn } from './categories';
import type { Offers } from './offers';
import type { PlannedRow } from './plan';

/** A group that the file has, and what it is made of there. */
export interface FileGroup {
  name: string;
  unit: string;
  /** The group on the device that it already is. */
  existing: Group | undefined;
  members: { of: PlannedRow | FileGroup; factor: number }[];
  /** The file's line that a profit should equal. */
  profitName?: string;
}

export const isRow = (member: PlannedRow | FileGroup): member is PlannedRow =>
  'offer' in member;

export const storedIdOf = (
  member: PlannedRow | FileGroup,
): string | undefined =>
  isRow(member) ? member.target?.series.id : member.existing?.id;

/** A group that was renamed still holds more than this share of its members. */
const RECOGNISED_SHARE = 2 / 3;

/**
 * Gives the function that finds a file's group on the device: by its name if it
 * holds a series of this file, so that two shops stay apart, or else by its members.
 */
const groupFinder = (
  tree: GroupTree,
  rows: readonly PlannedRow[],
  { missing }: Offers,
) => {
  const known = [...rows.flatMap(({ target }) => target ?? []), ...missing];
  const open = new Set(tree.groupsHolding(known.map(doc => doc.series.id)));
  const placed = new Set(
    rows.filter(({ offer }) => !offer.isAbsent).map(storedIdOf),
  );

  return (name: string, members: FileGroup['members']): Group | undefined => {
    const ids = new Set(compact(members.map(({ of }) => storedIdOf(of))));
    const groups = [...open];
    const found =
      groups.find(group => foldText(group.name) === foldText(name)) ??
      groups.find(({ id }) => {
        const held = tree
          .membersOf(id)
          .filter(({ memberId }) => placed.has(memberId));
        return (
          held.length > RECOGNISED_SHARE * ids.size &&
          held.every(({ memberId }) => ids.has(memberId))
        );
      });
    if (found) {
      open.delete(found);
      placed.add(found.id);
    }
    return found;
  };
};

/** A file's categories or sections, and then its profit. */
export const fileGroupsOf = (
  rows: readonly PlannedRow[],
  offers: Offers,
  tree: GroupTree,
): FileGroup[] => {
  const categories = categoriesOf(rows, offers);
  const lines = rows.filter(row => canBeMember(row) && row.offer.profitName);
  if (categories.length === 0 && lines.length === 0) {
    return [];
  }
  const find = groupFinder(tree, rows, offers);
  const names = new Set([...tree.groups.values()].map(({ name }) => name));
  const groupOf = (
    wanted: string,
    unit: string,
    members: FileGroup['members'],
  ): FileGroup => {
    const existing = find(wanted, members);
    const name = existing?.name ?? unusedName(wanted, one => names.has(one));
    names.add(name);
    return { name, unit, existing, members };
  };

  const sections = categories.map(({ name, unit, rows: own, sign }) => ({
    of: groupOf(
      name,
      unit,
      own.map(row => ({ of: row, factor: sign * row.offer.factor })),
    ),
    factor: sign,
    profitName: own[0].offer.profitName,
  }));
  const profitNames = uniq(compact(lines.map(({ offer }) => offer.profitName)));
  const profits = profitNames.flatMap(profitName => {
    const own = lines.filter(({ offer }) => offer.profitName === profitName);
    const [unit = '', ...otherUnits] = unitsIn(own);
    const members = [
      ...sections.filter(section => section.profitName === profitName),
      ...own
        .filter(({ offer }) => offer.group === '')
        .map(row => ({ of: row, factor: row.offer.factor })),
    ];
    return otherUnits.length > 0
      ? []
      : {
          ...groupOf(
            profitNames.length > 1 ? profitName : 'Profit',
            unit,
            members,
          ),
          profitName,
        };
  });
  const groups = [...sections.map(({ of }) => of), ...profits];
  // A column that gives each series a group of its own is no category.
  return groups.some(({ existing, members }) => existing || members.length > 1)
    ? groups
    : [];
};
