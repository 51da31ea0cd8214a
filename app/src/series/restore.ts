import type { Doc } from '../records/access';
import { fieldsOf } from '../records/content';
import { withoutShownCopy } from '../records/copies';
import { takeDifferences, type Preference } from '../records/differences';
import type { AccountDoc } from '../types/accountDoc';
import type { SeriesDoc } from '../types/seriesDoc';
import { withFields } from '../utils/withFields';
import { changeSeries, type Edit } from './edits';
import { followNewIds } from './group/records';
import { bindTo, withSeriesId } from './link';
import {
  pairNamesakes,
  writableKindsOf,
  type Pair,
  type RestorePlan,
} from './restorePlan';
import type { Outcome, Revised, Revision } from './revision';
import { canEdit } from './rights';

export interface RestoreChoices {
  prefer: Preference;
  mergeNamesakes: boolean;
}

interface Context extends RestoreChoices {
  signedInId: string | null;
  /** Whose rights hold. */
  accountId: string | null;
  now: number;
}

const merge = <D extends Doc>(
  { ours, saved }: Pair<D>,
  context: Pick<Context, 'prefer' | 'now'>,
): D =>
  writableKindsOf(ours).reduce(
    (doc, kind) => takeDifferences(doc, saved, kind, context),
    ours,
  );

const mergeSeries = (pair: Pair<SeriesDoc>, context: Context): SeriesDoc => {
  const { ownerId, shareCode } = pair.ours.series;
  const merged = merge(pair, context);
  return changeSeries({ deleted: false })(
    withFields(merged, {
      series: withFields(merged.series, { ownerId, shareCode }),
    }),
    context.now,
  );
};

/**
 * The backup's series may be in the cloud, from where it would arrive as a
 * second one. So a namesake that has never been sent takes its id. The series
 * that keeps its id takes the other's settings as an edit of single fields, so
 * that what was changed elsewhere since the backup stays.
 */
const mergeNamesake = (pair: Pair<SeriesDoc>, context: Context): Outcome => {
  const { ours, saved } = pair;
  const merged = mergeSeries(pairNamesakes(pair), context);
  const editing = ({ series }: SeriesDoc, doc: SeriesDoc) =>
    changeSeries(fieldsOf(doc.series))(
      withFields(doc, { series }),
      context.now,
    );
  if (ours.link?.sent || saved.restoredAs !== 'owner') {
    return { doc: editing(ours, merged) };
  }
  const moved = editing(saved, withSeriesId(merged, saved.series.id));
  return {
    doc: withoutShownCopy(ours),
    moved: { ...moved, restoredAs: 'owner' },
  };
};

export const revisionsOfRestore = (
  plan: RestorePlan,
  context: Context,
): Revision[] =>
  plan.series.map(({ saved, namesakeId }) => {
    const seriesId = (context.mergeNamesakes && namesakeId) || saved.series.id;
    const revise: Revision['revise'] = ours => {
      if (!ours) {
        return {
          doc: bindTo(withSeriesId(saved, seriesId), context.signedInId),
        };
      }
      if (!canEdit(ours, context.accountId)) {
        return { doc: ours };
      }
      return seriesId === saved.series.id
        ? { doc: mergeSeries({ ours, saved }, context) }
        : mergeNamesake({ ours, saved }, context);
    };
    return { seriesId, revise };
  });

/** For each of the backup's series that was merged into a namesake, that one's id. */
export const mergedIdsOf = (
  plan: RestorePlan,
  { mergeNamesakes }: RestoreChoices,
  changes: readonly Revised[],
): Map<string, string> => {
  const movedIds = new Set(
    changes.flatMap(({ seriesId, moved }) => (moved ? seriesId : [])),
  );
  const mergedInto = new Map<string, string>();
  for (const { saved, namesakeId } of mergeNamesakes ? plan.series : []) {
    if (namesakeId && !movedIds.has(namesakeId)) {
      mergedInto.set(saved.series.id, namesakeId);
    }
  }
  return mergedInto;
};

/** A group's member that is merged into a namesake is replaced by it. */
export const restoreAccount =
  (
    plan: RestorePlan,
    choices: RestoreChoices,
    changes: readonly Revised[],
  ): Edit<AccountDoc> =>
  (ours, now) => {
    const { prefer } = choices;
    const merged = merge({ ours, saved: plan.account.saved }, { prefer, now });
    return followNewIds(mergedIdsOf(plan, choices, changes))(merged, now);
  };
