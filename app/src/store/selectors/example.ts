import { createSelector } from '@reduxjs/toolkit';
import { isExampleName } from '../../series/example';
import { isOwner } from '../../series/rights';
import { selectGroups } from './groups';
import { selectActingId } from './ownership';
import { selectDocs } from './series';

export const selectExampleDocs = createSelector(
  [selectDocs, selectActingId],
  (docs, accountId) =>
    docs.filter(
      doc => isExampleName(doc.series.name) && isOwner(doc, accountId),
    ),
);

export const selectExampleGroups = createSelector([selectGroups], groups =>
  groups.filter(({ name }) => isExampleName(name)),
);
