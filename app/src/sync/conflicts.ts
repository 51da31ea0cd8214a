import {
  beatsServerCopy,
  KIND_RULES,
  type RecordKind,
} from '@monthcast/domain';
import { difference, omit, pick, union } from 'es-toolkit';
import { changedNames, fieldsOf } from '../records/content';
import { stampAfter } from '../records/write';
import { Mark, type FieldRecord, type HeldRecord } from '../types/records';

/** A record that beats the server's copy must be sent, even if it once was. */
const unsentMark = ({ mark }: HeldRecord): Mark =>
  mark === Mark.synced ? Mark.pending : mark;

const areMinor = (kind: RecordKind, names: string[]): boolean =>
  names.length > 0 &&
  difference(names, KIND_RULES[kind].minorFields ?? []).length === 0;

/** Where a copy is deleted the later one wins, but a minor change revives nothing. */
const winsAsWhole = (
  kind: RecordKind,
  local: FieldRecord,
  server: FieldRecord,
  changedHere: string[],
): boolean => {
  const later = beatsServerCopy(local, server);
  if (server.deleted) {
    return later && !areMinor(kind, changedHere);
  }
  const differing = changedNames(fieldsOf(local), fieldsOf(server));
  return later || areMinor(kind, difference(differing, changedHere));
};

/**
 * Puts the fields that were changed here onto the server's copy. Of two changes
 * to one field, the one in the later record stays.
 */
const mergeFields = (
  kind: RecordKind,
  local: FieldRecord,
  server: FieldRecord,
  replaced: Record<string, unknown[]>,
): FieldRecord => {
  const changedHere = Object.keys(replaced);
  const later = beatsServerCopy(local, server);
  const ours = fieldsOf(local);
  const theirs = fieldsOf(server);
  const kept = union(changedHere, ['deleted']).filter(
    name =>
      ours[name] !== theirs[name] &&
      (later || replaced[name]?.includes(theirs[name])),
  );
  const stands =
    local.deleted || server.deleted
      ? winsAsWhole(kind, local, server, changedHere)
      : later || kept.length > 0;
  if (!stands) {
    return server;
  }
  return {
    ...server,
    ...pick(ours, kept),
    ...(server.unknown && { unknown: omit(server.unknown, kept) }),
    updatedAt: stampAfter(server, local.updatedAt),
    mark: unsentMark(local),
    unsent: {
      baseStamp: server.updatedAt,
      replaced: Object.fromEntries(
        kept.map(name => [name, union(replaced[name] ?? [], [theirs[name]])]),
      ),
    },
  };
};

/** What the device holds once it has seen the server's copy of a record. */
export const resolveConflict = (
  kind: RecordKind,
  local: HeldRecord,
  server: HeldRecord,
): HeldRecord => {
  const later = beatsServerCopy(local, server);
  if ('id' in local && 'id' in server && local.unsent) {
    const { baseStamp, replaced } = local.unsent;
    // Otherwise even the unchanged fields are newer here.
    if (!later || baseStamp <= server.updatedAt) {
      return mergeFields(kind, local, server, replaced);
    }
  }
  return later ? { ...local, mark: unsentMark(local) } : server;
};
