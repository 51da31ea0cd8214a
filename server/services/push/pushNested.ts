import {
  mayWrite,
  type PushResult,
  type RecordsByKind,
} from '@monthcast/domain';
import { memoize } from 'es-toolkit';
import type { Nested, NestedKind } from '../nestedKinds';
import { scopeOf, usageAfter, usageOfKind, type Parent } from '../parents';
import type { Usage } from '../rows';
import {
  fitsAccountLimit,
  fitsKindLimit,
  minus,
  NO_USAGE,
  plus,
  usageOfAccount,
  usageOfRecord,
} from '../usage';
import type { Write } from '../write';
import type { Entries } from './entries';
import { verdictOn } from './verdict';

const keyOf = ({ parentId, record }: Nested<{ id: string }>) =>
  parentId + record.id;

/** The parent if the caller may write this kind in it, or else the refusal. */
const openParent = (
  write: Write,
  kind: NestedKind,
  parentId: string,
): Parent | 'gone' | 'noSeries' | 'forbidden' => {
  const scope = scopeOf(kind);
  const access = scope.accessTo(write, parentId);
  if (access === 'gone' || access === 'noSeries') {
    return access;
  }
  if (!mayWrite(access, kind)) {
    return 'forbidden';
  }
  return scope.find(write, parentId) ?? 'noSeries';
};

/** Totals of what a push adds, so that each counter is written only once. */
const createGains = <Key>() => {
  const totals = new Map<Key, Usage>();
  const of = (key: Key) => totals.get(key) ?? NO_USAGE;
  const add = (key: Key, gain: Usage) => totals.set(key, plus(of(key), gain));
  return { totals, of, add };
};

export const pushNested = async <Kind extends NestedKind>(
  write: Write,
  kind: Kind,
  entries: Entries<RecordsByKind[Kind]>,
  latestStamp: number,
): Promise<PushResult<RecordsByKind[Kind]>[]> => {
  type Pushed = RecordsByKind[Kind];
  const nest = (record: Pushed): Nested<Pushed> => ({
    parentId: scopeOf(kind).parentIdOf(record, write.caller.id),
    record,
  });
  const parentOf = memoize((id: string) => openParent(write, kind, id));
  const mayBeStored = ({ parentId }: Nested<Pushed>) => {
    const parent = parentOf(parentId);
    return typeof parent !== 'string' && usageOfKind(parent, kind).stored > 0;
  };
  const matching = await write.store.records[kind].findMatching(
    entries.records.map(nest).filter(mayBeStored),
  );
  const found = new Map(matching.map(nested => [keyOf(nested), nested]));

  const ownerUsageOf = memoize((id: string) =>
    usageOfAccount(write.accounts.get(id)),
  );
  const parentGains = createGains<Parent>();
  const ownerGains = createGains<string>();
  const applied = new Map<string, Nested<Pushed>>();
  const results = entries.judge(record => {
    const nested = nest(record);
    const parent = parentOf(nested.parentId);
    if (typeof parent === 'string') {
      return { status: parent };
    }
    const key = keyOf(nested);
    const stored = (applied.get(key) ?? found.get(key))?.record;
    const gain = minus(
      usageOfRecord(kind, record),
      usageOfRecord(kind, stored),
    );
    const { ownerId } = parent;
    const hasRoom =
      fitsKindLimit(
        kind,
        plus(usageOfKind(parent, kind), parentGains.of(parent)),
        gain,
      ) &&
      fitsAccountLimit(
        plus(ownerUsageOf(ownerId), ownerGains.of(ownerId)),
        gain,
      );
    const result = verdictOn(kind, record, stored, { latestStamp, hasRoom });
    if (result.status === 'applied') {
      applied.set(key, nested);
      parentGains.add(parent, gain);
      ownerGains.add(ownerId, gain);
    }
    return result;
  });
  for (const [parent, gain] of parentGains.totals) {
    parent.announce();
    if (gain.live !== 0 || gain.stored !== 0) {
      parent.update({ usage: usageAfter(parent, kind, gain) });
    }
  }
  write.putRecords(kind, [...applied.values()]);
  return results;
};
