import { randomUUID } from 'node:crypto';
import { monthsFrom, runToEnd } from '@monthcast/domain';
import { saveGroup } from '../../app/src/series/group/save';
import {
  selectGroup,
  selectGroupFigures,
  selectGroups,
  selectGroupTree,
  selectMemberNamer,
} from '../../app/src/store/selectors/groups';
import { selectDocs } from '../../app/src/store/selectors/series';
import { editAccount } from '../../app/src/store/thunks/accountDoc';
import {
  cachedForecastSteps,
  keepForecasts,
} from '../../app/src/store/thunks/forecasts';
import { groupTotalsSteps } from '../../app/src/store/thunks/groupTotals';

/** Does what the background pass does, without waiting. */
export const addUp = device => {
  const results = selectDocs(device.getState()).map(doc =>
    runToEnd(device.dispatch(cachedForecastSteps(doc))),
  );
  device.dispatch(keepForecasts(results));
  runToEnd(device.dispatch(groupTotalsSteps()));
};

/** `factors` are by member id. Gives the group's id. */
export const addGroup = (device, name, factors, id = randomUUID()) => {
  const members = Object.entries(factors).map(([memberId, factor]) => ({
    memberId,
    factor,
  }));
  const isNew = !selectGroup(device.getState(), id);
  device.dispatch(
    editAccount(saveGroup({ id, fields: { name }, isNew, members })),
  );
  return id;
};

export const addedUp = (device, id) => {
  addUp(device);
  return selectGroupFigures(device.getState(), id, '2027-01');
};

export const groupValuesOf = (device, id, first, count) => {
  const { timeline } = addedUp(device, id);
  return monthsFrom(first, count).map(month => timeline.figureAt(month)?.value);
};

export const groupIdOf = (device, name) =>
  selectGroups(device.getState()).find(group => group.name === name)?.id;

/** Each group's members by name, with a minus before those that are subtracted. */
export const outlineOfGroups = device => {
  const state = device.getState();
  return Object.fromEntries(
    selectGroups(state).map(({ id, name }) => [
      name,
      selectGroupTree(state)
        .membersOf(id)
        .map(
          ({ memberId, factor }) =>
            (factor < 0 ? '-' : '') + selectMemberNamer(state)(memberId)?.name,
        )
        .sort(),
    ]),
  );
};
