import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';
import { isLive } from '../../records/access';
import { sortedByName } from '../../series/names';
import { outsideChangesOf } from '../../series/outsideChanges';
import type { OutsideChange } from '../../types/outsideChange';
import type { SeriesDoc } from '../../types/seriesDoc';
import { selectOwnDocs } from './ownership';

export interface ListedChange {
  doc: SeriesDoc;
  change: OutsideChange;
}

const selectChangedDocs = createSelector([selectOwnDocs], docs =>
  docs.filter(doc => doc.link?.changes?.length),
);

/** Edits that lost come first, then what was replaced, and then what was added. */
export const selectOutsideChanges = createSelector(
  [selectChangedDocs],
  (docs): ListedChange[] =>
    sortBy(
      sortedByName(docs).flatMap(doc =>
        outsideChangesOf(doc).map(change => ({ doc, change })),
      ),
      [
        ({ change }) => !change.lost,
        ({ change }) => !(change.before && isLive(change.before)),
      ],
    ),
);
