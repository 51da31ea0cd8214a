import { partition, sortBy, sumBy } from 'es-toolkit';
import type { RestoreChoices } from './restore';
import type { Comparison, RestorePlan } from './restorePlan';

const conflictCountOf = ({ newerCount, olderCount }: Comparison): number =>
  newerCount + olderCount;

export const differenceCountOf = (comparison: Comparison): number =>
  comparison.missingCount + conflictCountOf(comparison);

export type RestoreSummary = ReturnType<typeof summarizeRestore>;

/** What restoring would do, with these choices. */
export const summarizeRestore = (
  { series, account, readOnlyCount }: RestorePlan,
  { prefer, mergeNamesakes }: RestoreChoices,
) => {
  const namesOf = (planned: typeof series) =>
    planned.map(({ saved }) => saved.series.name);
  const [merged, added] = partition(
    series,
    ({ comparison, namesakeId }) =>
      comparison !== null && (mergeNamesakes || !namesakeId),
  );
  const comparisons = merged.flatMap(({ comparison }) => comparison ?? []);
  const differing = [...comparisons, account].filter(differenceCountOf);
  const takenCount = sumBy(
    differing,
    one => differenceCountOf(one) - (prefer === 'newer' ? one.olderCount : 0),
  );
  return {
    addedNames: namesOf(added),
    namesakeNames: namesOf(series.filter(({ namesakeId }) => namesakeId)),
    /** Those with a choice to make come first. */
    differing: sortBy(differing, [one => conflictCountOf(one) === 0]),
    conflictCount: sumBy(differing, conflictCountOf),
    sameCount: comparisons.filter(one => !differenceCountOf(one)).length,
    readOnlyCount,
    differs: added.length + differing.length > 0,
    changesSomething: added.length + takenCount > 0,
  };
};
