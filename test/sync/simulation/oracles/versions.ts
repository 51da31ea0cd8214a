import { mapValues, union } from 'es-toolkit';

// A version is what the oracles know of one copy of a record. Each field has
// its value and its `history`, the edits that led to it. From the true time and
// the device's clock error, the version has the `earliest` and `latest` moment
// that it may count as made. Mostly the two are one. It is `synced` if it is
// the server's, and else has `changed` fields. It may be `restored` from a backup.

export const CLOCK_LEAD_MS = 60_000;

export const valuesOf = version =>
  version && mapValues(version.fields, field => field.value);

export const isDeleted = version => version.fields.deleted?.value === true;

export const isLive = version =>
  !isDeleted(version) && version.fields.value?.value !== null;

/** Whoever made `field` had seen all of `other`. */
export const follows = (field, other) =>
  [...other.history].every(edit => field.history.has(edit));

export const onceHad = (field, value) =>
  [...field.history].some(edit => edit.value === value);

/** A field that comes after these. It is a new edit unless they all agree. */
export const fieldAfter = (value, ...olds) => {
  const known = olds.filter(Boolean);
  const isNew = known.length === 0 || known.some(old => old.value !== value);
  const history = new Set(known.flatMap(old => [...old.history]));
  return { value, history: isNew ? history.add({ value }) : history };
};

export const timeAfter = (old, { earliest, latest }) => ({
  earliest: Math.max(earliest, (old?.earliest ?? 0) + 1),
  latest: Math.max(latest, (old?.latest ?? 0) + 1),
});

/** For a version that may have either's time. */
export const timeOfEither = (one, other) => ({
  earliest: Math.min(one.earliest, other.earliest),
  latest: Math.max(one.latest, other.latest),
});

export const capped = (version, cap) => ({
  ...version,
  earliest: Math.min(version.earliest, cap),
  latest: Math.min(version.latest, cap),
});

/** The version after a user has entered these values. */
export const edited = (old, values, now) => {
  const changes = Object.entries(values).filter(
    ([name, value]) => value !== old?.fields[name].value,
  );
  if (changes.length === 0 || (!old && values.value === null)) {
    return old;
  }
  const fields = { ...old?.fields };
  for (const [name, value] of changes) {
    fields[name] = fieldAfter(value, fields[name]);
  }
  const restored = old?.restored && !old.synced;
  const changed = union(
    old?.changed ?? [],
    changes.map(([name]) => name),
  );
  return { fields, changed, ...timeAfter(old, now), synced: false, restored };
};

export const wordVersion = version =>
  version
    ? `${JSON.stringify(valuesOf(version))} of ${version.earliest} to ${version.latest}`
    : 'nothing';
