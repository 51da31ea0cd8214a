import type { AccountSettings } from '@monthcast/domain';
import type { Group } from '../../series/group/tree';
import { accountSettingsOf } from '../../series/planning';
import { isOfOtherAccount } from '../../series/rights';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { RootState } from '../types';
import { selectGroup } from './groups';
import { selectAccountDoc, selectActingId } from './ownership';
import { selectDoc, selectDocsOf } from './series';

export const selectAccountSettings = (state: RootState): AccountSettings =>
  accountSettingsOf(selectAccountDoc(state));

export const selectYearStart = (state: RootState): number =>
  selectAccountSettings(state).yearStart;

export const selectPinnedId = (state: RootState): string | null =>
  selectAccountSettings(state).pinnedId;

/** The series that the app chose for the home screen, while it is the user's. */
export const selectChosenHeadline = (state: RootState): SeriesDoc | undefined =>
  selectDocsOf(state, state.preferences.headlineIds).find(
    doc => !isOfOtherAccount(doc, selectActingId(state)),
  );

export const selectPinnedGroup = (state: RootState): Group | undefined =>
  selectGroup(state, selectPinnedId(state));

/** The series whose year the home screen leads with, unless a group is pinned. */
export const selectHeadline = (state: RootState): SeriesDoc | undefined =>
  selectDoc(state, selectPinnedId(state) ?? '') ?? selectChosenHeadline(state);
