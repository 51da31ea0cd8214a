import {
  DEFAULT_ACCOUNT_SETTINGS,
  DEFAULT_PLANNING,
  type AccountSettings,
  type PlanningSettings,
} from '@monthcast/domain';
import { isLive } from '../records/access';
import { writeSettings } from '../records/settings';
import type { AccountDoc } from '../types/accountDoc';
import type { SeriesDoc } from '../types/seriesDoc';
import type { Edit } from './edits';

export const planningOf = (doc: SeriesDoc): PlanningSettings =>
  doc.planningSettings.find(isLive) ?? DEFAULT_PLANNING;

export const isDiscontinued = (doc: SeriesDoc): boolean =>
  planningOf(doc).lastMonthOnSale !== null;

export const changePlanning =
  (changes: Partial<PlanningSettings>): Edit =>
  (doc, now) => {
    const defaults = { ...DEFAULT_PLANNING, seriesId: doc.series.id };
    return writeSettings(doc, 'planningSettings', { defaults, changes }, now);
  };

export const accountSettingsOf = (doc: AccountDoc): AccountSettings =>
  doc.accountSettings.find(isLive) ?? DEFAULT_ACCOUNT_SETTINGS;

export const changeAccountSettings =
  (changes: Partial<AccountSettings>): Edit<AccountDoc> =>
  (doc, now) =>
    writeSettings(
      doc,
      'accountSettings',
      { defaults: DEFAULT_ACCOUNT_SETTINGS, changes },
      now,
    );
