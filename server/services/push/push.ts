import { sumBy, uniq } from 'es-toolkit';
import {
  byKind,
  CHILD_KINDS,
  RECORD_KINDS,
  SYNC_LIMITS,
  type PushEnvelope,
  type PushReply,
  type RecordKind,
  type RecordsByKind,
} from '@monthcast/domain';
import { ApiError } from '../apiError';
import { byKindInTurn, NESTED_KINDS, type NestedKind } from '../nestedKinds';
import type { Context } from '../types';
import { latestStampFor, requireSameCloud } from '../versions';
import { Write } from '../write';
import { parseEntries, type Entries } from './entries';
import { pushNested } from './pushNested';
import { pushSeries } from './pushSeries';

type EntriesByKind = { [Kind in RecordKind]: Entries<RecordsByKind[Kind]> };

const requireWithinLimit = (request: PushEnvelope) => {
  const count = sumBy(RECORD_KINDS, kind => request[kind].length);
  if (count > SYNC_LIMITS.pushRecords) {
    throw new ApiError(
      'TOO_LARGE',
      `A push takes at most ${SYNC_LIMITS.pushRecords} records, and this has ${count}.`,
    );
  }
};

/**
 * One transaction. Its number of statements grows with the kinds that the push
 * holds, and not with its records.
 */
export const push = async (
  { repository, clock }: Context,
  callerId: string,
  request: PushEnvelope,
): Promise<Omit<PushReply, 'serverTime'>> => {
  requireWithinLimit(request);
  const entries = byKind(RECORD_KINDS, kind =>
    parseEntries(kind, request[kind]),
  ) as EntriesByKind;
  const seriesIds = uniq([
    ...entries.series.records.map(({ id }) => id),
    ...CHILD_KINDS.flatMap(kind =>
      entries[kind].records.map(({ seriesId }) => seriesId),
    ),
  ]);

  return repository.transaction(async store => {
    const now = clock.now();
    const write = await Write.begin(store, now, { callerId, seriesIds });
    const before = write.caller;
    requireSameCloud(before, request);

    const latestStamp = latestStampFor(before, now);
    const series = await pushSeries(write, entries.series, latestStamp);
    const nested = await byKindInTurn(NESTED_KINDS, kind =>
      pushNested(write, kind, entries[kind], latestStamp),
    );
    await write.save();

    const holdsEverything = request.since === before.version && !series.revived;
    return {
      series: series.results,
      ...(nested as Pick<PushReply, NestedKind>),
      cursor: holdsEverything ? write.caller.version : null,
      latestStamp: latestStampFor(write.caller, now),
    };
  });
};
