import {
  KIND_RULES,
  type PushResult,
  type RecordKind,
  type RecordsByKind,
} from '@monthcast/domain';
import { describeIssue } from '../apiError';
import { isLive } from '../usage';

/** The pushed records of one kind, on their way to a result each. */
export interface Entries<Pushed> {
  /** The well-formed ones. */
  records: Pushed[];
  /** Gives every record's result, in the request's order. */
  judge(decide: (record: Pushed) => PushResult<Pushed>): PushResult<Pushed>[];
}

/**
 * An id that follows from other fields is derived again rather than trusted, so
 * within a parent the id is the key of every kind. A deleted month keeps no value.
 */
const normalize = <Kind extends RecordKind>(
  kind: Kind,
  record: RecordsByKind[Kind],
): RecordsByKind[Kind] => {
  const { idOf, valueField } = KIND_RULES[kind];
  return {
    ...record,
    id: idOf?.(record) ?? record.id,
    ...(valueField && record.deleted && { [valueField]: null }),
  };
};

export const parseEntries = <Kind extends RecordKind>(
  kind: Kind,
  inputs: unknown[],
): Entries<RecordsByKind[Kind]> => {
  type Pushed = RecordsByKind[Kind];
  const results = new Array<PushResult<Pushed>>(inputs.length);
  const valid: { record: Pushed; index: number }[] = [];
  inputs.forEach((input, index) => {
    const { data, error } = KIND_RULES[kind].schema.safeParse(input);
    if (error) {
      results[index] = { status: 'invalid', reason: describeIssue(error) };
    } else {
      valid.push({ record: normalize(kind, data), index });
    }
  });
  // Deleting and clearing go first: at a limit, they make room for the rest.
  valid.sort(
    (a, b) => Number(isLive(kind, a.record)) - Number(isLive(kind, b.record)),
  );

  return {
    records: valid.map(({ record }) => record),
    judge: decide => {
      for (const { record, index } of valid) {
        results[index] = decide(record);
      }
      return results;
    },
  };
};
