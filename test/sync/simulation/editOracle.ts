import assert from 'node:assert/strict';
import { NAME } from './views';

const CLOCK_LEAD_MS = 60_000;
export const TIMEOUT_MS = 15_000;

/**
 * Knows every edit that a user made, and decides whether a final value is
 * fair. It merges nothing and reads no stamp. From the true time and the
 * device's clock error it gives each edit the `earliest` and `latest` moment
 * that it may count as made; on a right clock the two are one.
 */
export const createEditOracle = clock => {
  const edits = [];
  const editsOf = (seriesId, key) =>
    edits.filter(edit => edit.seriesId === seriesId && edit.key === key);
  const lastBy = (device, seriesId, key) =>
    editsOf(seriesId, key).findLast(edit => edit.device === device);

  const mayBeat = (winner, other) =>
    other.excused ||
    (!other.replaced.has(winner) && winner.latest >= other.earliest);

  return {
    /** `seen` is the value on screen before; `believed`, the device's times. */
    made: ({ device, seriesId, key, value, seen, believed }) => {
      // Values are unique: only a null, or an Undo, repeats another's.
      const authors = editsOf(seriesId, key).filter(old => old.value === seen);
      const own = lastBy(device, seriesId, key);
      const parents = [
        ...(seen === null ? [] : authors.slice(0, 1)),
        ...(own && !own.excused ? [own] : []),
      ];
      const latest = Math.max(
        ...believed,
        // An Undo starts from its deletion as it was before any cap.
        ...authors.map(old => (old === own ? old.uncapped : old.latest) + 1),
      );
      edits.push({
        device,
        seriesId,
        key,
        value,
        replaced: new Set(parents.flatMap(old => [old, ...old.replaced])),
        earliest: Math.min(
          Math.max(
            Math.min(...believed),
            ...parents.map(old => old.earliest + 1),
          ),
          clock.now() + CLOCK_LEAD_MS - TIMEOUT_MS,
        ),
        latest,
        uncapped: latest,
      });
    },

    /** The edit that a record carries as it leaves a device. */
    carriedBy: (device, { seriesId, key, value }) => {
      const edit = lastBy(device, seriesId, key);
      return edit?.value === value ? edit : undefined;
    },

    arrived: edit => {
      edit.latest = Math.min(edit.latest, clock.now() + CLOCK_LEAD_MS);
      edit.arrived = true;
      edit.excused = edit.purged;
    },

    /** The series has rightly left the device, and its unsent months with it. */
    droppedBy: (device, seriesId) => {
      for (const edit of edits) {
        if (edit.device === device && edit.seriesId === seriesId) {
          edit.excused ||= !edit.arrived && edit.key !== NAME;
        }
      }
    },

    /** The server has forgotten a deletion, which beat all that it had seen. */
    purged: (seriesId, key) => {
      for (const edit of editsOf(seriesId, key)) {
        edit.mayRevive ||= edit.value !== null && !edit.acknowledged;
        edit.purged = edit.excused = true;
      }
    },

    /** `views` has each series that is left, by id. */
    check: views => {
      for (const { seriesId, key } of edits) {
        if (key !== NAME && !views.has(seriesId)) {
          continue;
        }
        const value = views.get(seriesId)?.[key] ?? null;
        const rivals = editsOf(seriesId, key);
        const history = `${key} ended as ${value}, after ${rivals
          .map(edit => `${edit.value} on ${edit.device.name}`)
          .join(', ')}`;
        const nothingStands =
          value === null && rivals.every(edit => edit.excused);
        const fairlyWon = rivals.some(
          winner =>
            winner.value === value &&
            rivals.every(other => mayBeat(winner, other)),
        );
        assert(nothingStands || fairlyWon, `An edit was lost: ${history}`);
        assert(
          value === null || rivals.some(edit => !edit.purged || edit.mayRevive),
          `A deletion did not hold: ${history}`,
        );
      }
    },
  };
};
