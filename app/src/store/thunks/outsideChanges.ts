import { difference, groupBy } from 'es-toolkit';
import { withLink } from '../../series/link';
import {
  outsideChangesOf,
  withOutsideChanges,
} from '../../series/outsideChanges';
import type { OutsideChange } from '../../types/outsideChange';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { ListedChange } from '../selectors/outsideChanges';
import type { AppThunk } from '../types';
import { changeAll } from './revisions';

/** Takes these changes off the list. Returns the thunk that undoes it. */
export const dismissChanges =
  (listed: readonly ListedChange[]): AppThunk<AppThunk> =>
  dispatch => {
    const byId = groupBy(listed, ({ doc }) => doc.series.id);
    const revise = (
      change: (doc: SeriesDoc, dismissed: OutsideChange[]) => SeriesDoc,
    ) => {
      dispatch(
        changeAll(doc => {
          const own = byId[doc.series.id]?.filter(
            one => one.doc.link?.accountId === doc.link?.accountId,
          );
          return own?.length
            ? change(
                doc,
                own.map(one => one.change),
              )
            : doc;
        }),
      );
    };
    revise((doc, dismissed) =>
      withLink(doc, { changes: difference(outsideChangesOf(doc), dismissed) }),
    );
    return () =>
      revise((doc, dismissed) =>
        withOutsideChanges(doc, dismissed, outsideChangesOf(doc)),
      );
  };
