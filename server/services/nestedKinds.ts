import { RECORD_KINDS, type RecordKind } from '@monthcast/domain';

/** A kind whose records have a parent: a series or an account. */
export type NestedKind = Exclude<RecordKind, 'series'>;

export const NESTED_KINDS = RECORD_KINDS.filter(kind => kind !== 'series');

/** A record with its parent's id, which an account's records do not carry. */
export interface Nested<Fields> {
  parentId: string;
  record: Fields;
}

/** An entry for each kind, one at a time, as a transaction runs statements. */
export const byKindInTurn = async <Kind extends NestedKind, Value>(
  kinds: readonly Kind[],
  valueOf: (kind: Kind) => Promise<Value>,
): Promise<Record<Kind, Value>> => {
  const values = {} as Record<Kind, Value>;
  for (const kind of kinds) {
    values[kind] = await valueOf(kind);
  }
  return values;
};
