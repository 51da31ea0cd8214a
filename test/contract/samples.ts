import { byKind } from '@monthcast/domain';
import {
  aGroup,
  aGroupMember,
  aGroupTarget,
  aMonthSoFar,
  anEvent,
  anObservation,
  anOverride,
  anOverrideNote,
  aReview,
  aSavedForecast,
  aTarget,
  someAccountSettings,
  somePlanningSettings,
} from '../../dev/api/records';
import { NESTED_KINDS } from '../../server/services/nestedKinds';

const idAt = step =>
  `00000000-0000-4000-8000-${String(step).padStart(12, '0')}`;

/** For each kind, a maker of the record that `step` names in its parent. */
export const SAMPLES = {
  observations: anObservation,
  overrides: anOverride,
  events: (seriesId, step, fields = {}) =>
    anEvent(seriesId, { id: idAt(step), ...fields }),
  targets: aTarget,
  planningSettings: (seriesId, _step, fields = {}) =>
    somePlanningSettings(seriesId, fields),
  monthsSoFar: aMonthSoFar,
  savedForecasts: aSavedForecast,
  reviews: aReview,
  eventRepeats: (seriesId, step, fields = {}) => ({
    id: idAt(step),
    seriesId,
    updatedAt: 1000,
    deleted: false,
    ...fields,
  }),
  overrideNotes: anOverrideNote,
  accountSettings: (seriesId, _step, fields = {}) =>
    someAccountSettings({ pinnedId: seriesId, ...fields }),
  groups: (_seriesId, step, fields = {}) =>
    aGroup({ id: idAt(step), ...fields }),
  groupMembers: (_seriesId, step, fields = {}) =>
    aGroupMember(idAt(0), idAt(step), fields),
  groupTargets: (_seriesId, step, fields = {}) =>
    aGroupTarget(idAt(0), step, fields),
};

/** Lists for a push, with one record of each kind. */
export const oneOfEach = (seriesId, step, fields = {}, kinds = NESTED_KINDS) =>
  byKind(kinds, kind => [SAMPLES[kind](seriesId, step, fields)]);
