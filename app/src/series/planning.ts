import {
  DEFAULT_PLANNING,
  PLANNING_SETTINGS_ID,
  type PlanningSettings,
} from '@monthcast/domain';
import { isLive } from '../records/access';
import { changedNames } from '../records/content';
import { writeRecords } from '../records/write';
import { Mark } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import type { Edit } from './edits';

export const planningOf = (doc: SeriesDoc): PlanningSettings =>
  doc.planningSettings.find(isLive) ?? DEFAULT_PLANNING;

/**
 * The first edit changes a record of defaults, and so notes its fields like any
 * other. It can then be merged with a record that another device has made.
 */
const withRecord = (doc: SeriesDoc): SeriesDoc =>
  doc.planningSettings.length > 0
    ? doc
    : {
        ...doc,
        planningSettings: [
          {
            ...DEFAULT_PLANNING,
            id: PLANNING_SETTINGS_ID,
            seriesId: doc.series.id,
            updatedAt: 0,
            deleted: false,
            mark: Mark.synced,
          },
        ],
      };

export const changePlanning =
  (changes: Partial<PlanningSettings>): Edit =>
  (doc, now) => {
    if (changedNames(planningOf(doc), changes).length === 0) {
      return doc;
    }
    const content = {
      // A deleted record comes back without what it held.
      ...(!doc.planningSettings.some(isLive) && DEFAULT_PLANNING),
      ...changes,
      id: PLANNING_SETTINGS_ID,
      deleted: false,
    };
    return writeRecords(withRecord(doc), 'planningSettings', [content], now);
  };
