import {
  beatsServerCopy,
  firstStays,
  KIND_RULES,
  type RecordKind,
} from '@monthcast/domain';
import {
  difference,
  isEqual,
  mapValues,
  omit,
  pick,
  unionWith,
} from 'es-toolkit';
import { putRecords, type Doc } from '../records/access';
import { changedNames, fieldsOf } from '../records/content';
import { stampAfter } from '../records/write';
import { Mark, type FieldRecord, type HeldRecord } from '../types/records';
import type { PushPart } from './gatherPush';

/** A record that beats the server's copy must be sent, even if it once was. */
const unsentMark = ({ mark }: HeldRecord): Mark =>
  mark === Mark.synced ? Mark.pending : mark;

const areMinor = (kind: RecordKind, names: string[]): boolean =>
  names.length > 0 &&
  difference(names, KIND_RULES[kind].minorFields ?? []).length === 0;

type Replaced = Record<string, unknown[]>;

const including = (values: unknown[], value: unknown): unknown[] =>
  unionWith(values, [value], isEqual);

/** The fields in which two copies differ, by where they were changed. */
const changesIn = (
  local: FieldRecord,
  server: FieldRecord,
  replaced: Replaced,
) => {
  const theirs = fieldsOf(server);
  const differing = changedNames(fieldsOf(local), theirs);
  return {
    here: differing.filter(name => name in replaced),
    there: differing.filter(
      name => !replaced[name]?.some(value => isEqual(value, theirs[name])),
    ),
  };
};

/** Against a deletion the later act wins, but a minor change revives nothing. */
const endsDeleted = (
  kind: RecordKind,
  local: FieldRecord,
  server: FieldRecord,
  replaced: Replaced,
): boolean => {
  if (local.deleted === server.deleted) {
    return local.deleted;
  }
  const later = beatsServerCopy(local, server);
  const { here, there } = changesIn(local, server, replaced);
  return local.deleted
    ? later || areMinor(kind, difference(there, ['deleted']))
    : !later || areMinor(kind, here) || areMinor(kind, Object.keys(replaced));
};

/**
 * Puts the fields that were changed here onto the server's copy. Of two changes
 * to one field, the one in the later record stays.
 */
const mergeFields = (
  kind: RecordKind,
  local: FieldRecord,
  server: FieldRecord,
  replaced: Replaced,
): FieldRecord => {
  const later = beatsServerCopy(local, server);
  const { here, there } = changesIn(local, server, replaced);
  const deleted = endsDeleted(kind, local, server, replaced);
  const kept = [
    ...difference(here, [...(later ? [] : there), 'deleted']),
    ...(deleted === server.deleted ? [] : ['deleted']),
  ];
  const stands =
    deleted && server.deleted
      ? later && local.deleted
      : later || kept.length > 0;
  if (!stands) {
    return server;
  }
  const ours = fieldsOf(local);
  const theirs = fieldsOf(server);
  return {
    ...server,
    ...pick(ours, kept),
    ...(server.unknown && { unknown: omit(server.unknown, kept) }),
    updatedAt: stampAfter(server, local.updatedAt),
    mark: unsentMark(local),
    unsent: {
      baseStamp: server.updatedAt,
      replaced: Object.fromEntries(
        kept.map(name => [name, including(replaced[name] ?? [], theirs[name])]),
      ),
    },
  };
};

/** Notes that the server may have a push's values, even if no reply comes. */
export const noteSent = <D extends Doc>(
  doc: D,
  { kind, records }: PushPart,
): D =>
  putRecords(
    doc,
    kind,
    records.flatMap(record => {
      if (!('id' in record && record.unsent)) {
        return [];
      }
      const replaced = mapValues(record.unsent.replaced, (values, name) =>
        including(values, fieldsOf(record)[name]),
      );
      return { ...record, unsent: { ...record.unsent, replaced } };
    }),
  );

/** What the device holds once it has seen the server's copy of a record. */
export const resolveConflict = (
  kind: RecordKind,
  local: HeldRecord,
  server: HeldRecord,
): HeldRecord => {
  if (firstStays(kind, server, local)) {
    return server;
  }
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
