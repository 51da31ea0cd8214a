import type { z } from 'zod';
import type { PushResult } from '@monthcast/domain';
import { describeIssue } from '../apiError';

/** The pushed records of one kind, on their way to a result each. */
export interface Entries<Pushed> {
  /** The well-formed ones. */
  records: Pushed[];
  /** Gives every record's result, in the request's order. */
  judge(decide: (record: Pushed) => PushResult<Pushed>): PushResult<Pushed>[];
}

export const parseEntries = <Pushed extends { deleted: boolean }>(
  schema: z.ZodType<Pushed>,
  inputs: unknown[],
): Entries<Pushed> => {
  const results = new Array<PushResult<Pushed>>(inputs.length);
  const valid: { record: Pushed; index: number }[] = [];
  inputs.forEach((input, index) => {
    const { data: record, error } = schema.safeParse(input);
    if (error) {
      results[index] = { status: 'invalid', reason: describeIssue(error) };
    } else {
      valid.push({ record, index });
    }
  });
  // Deletions go first: at a limit, they make room for what replaces them.
  valid.sort((a, b) => Number(b.record.deleted) - Number(a.record.deleted));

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
