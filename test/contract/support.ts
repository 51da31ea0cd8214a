import { HttpError } from '../../dev/api/client';
import { aSeries, monthsOf } from '../../dev/api/records';

export { DAY_MS, HOUR_MS, MINUTE_MS } from '../../server/services/durations';

/** `ok`, or a refusal's status and code, such as `404 CODE_INVALID`. */
export const outcomeOf = call =>
  call.then(
    () => 'ok',
    error => {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      return `${error.status} ${error.code}`;
    },
  );

export const tally = items => {
  const counts = {};
  for (const item of items) {
    counts[item] = (counts[item] ?? 0) + 1;
  }
  return counts;
};

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

/** Makes `count` calls at once, and counts their outcomes. */
export const inParallel = async (count, call) =>
  tally(await Promise.all(times(count, index => outcomeOf(call(index)))));

export const statusesOf = results => results.map(({ status }) => status);

/** A new subscriber, with one series on the server and a cursor after it. */
export const ownedSeries = async (server, months = 3) => {
  const owner = await server.subscriber();
  const series = aSeries();
  await owner.push({
    series: [series],
    observations: monthsOf(series.id, months),
  });
  const { cursor } = await owner.pull();
  return { owner, series, id: series.id, cursor };
};

/** The same, with an editor who has joined. */
export const sharedSeries = async server => {
  const owned = await ownedSeries(server);
  const editor = await server.subscriber();
  const { shareCode } = await owned.owner.share(owned.id);
  await editor.join(shareCode);
  const { cursor } = await owned.owner.pull();
  return { ...owned, editor, shareCode, cursor };
};
