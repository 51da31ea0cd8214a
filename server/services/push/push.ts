import {
  seriesSchema,
  SYNC_LIMITS,
  type PushEnvelope,
  type PushReply,
} from '@monthcast/domain';
import { ApiError } from '../apiError';
import { distinct } from '../collections';
import type { ChildKind } from '../repository';
import { SeriesWrite } from '../seriesWrite';
import type { Context } from '../types';
import { requireSameCloud } from '../versions';
import { CHILD_RULES } from './childRules';
import { parseEntries } from './entries';
import { pushChildren } from './pushChildren';
import { pushSeries } from './pushSeries';

const requireWithinLimit = (request: PushEnvelope) => {
  const { series, observations, events, overrides } = request;
  const count =
    series.length + observations.length + events.length + overrides.length;
  if (count > SYNC_LIMITS.pushRecords) {
    throw new ApiError(
      'TOO_LARGE',
      `A push takes at most ${SYNC_LIMITS.pushRecords} records, and this has ${count}.`,
    );
  }
};

/** One transaction, whose number of statements does not grow with the push. */
export const push = async (
  { repository, clock }: Context,
  accountId: string,
  request: PushEnvelope,
): Promise<Omit<PushReply, 'serverTime'>> => {
  requireWithinLimit(request);
  const parseChildren = <Kind extends ChildKind>(kind: Kind) =>
    parseEntries(CHILD_RULES[kind].schema, request[kind]);
  const series = parseEntries(seriesSchema, request.series);
  const observations = parseChildren('observations');
  const events = parseChildren('events');
  const overrides = parseChildren('overrides');
  const seriesIds = distinct([
    ...series.records.map(({ id }) => id),
    ...[observations, events, overrides].flatMap(({ records }) =>
      records.map(({ seriesId }) => seriesId),
    ),
  ]);

  return repository.transaction(async store => {
    const now = clock.now();
    const write = await SeriesWrite.begin(store, now, accountId, seriesIds);
    requireSameCloud(write.caller, request);

    const { results, revived } = await pushSeries(write, series);
    const reply = {
      series: results,
      observations: await pushChildren(write, 'observations', observations),
      events: await pushChildren(write, 'events', events),
      overrides: await pushChildren(write, 'overrides', overrides),
    };
    await write.save();

    const before = write.caller.version;
    const holdsEverything = request.since === before && !revived;
    const after = write.hasNews ? write.version : before;
    return { ...reply, cursor: holdsEverything ? after : null };
  });
};
