import { runToEnd } from '@monthcast/domain';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import {
  openFiles,
  readTable,
  startsTicked,
  withoutMonths,
  type FoundSeries,
  type Method,
  type Reading,
} from '../../app/src/tables';

// The decoder that the phone uses. Node 20's own reads Windows-1252 as Latin-1,
// which loses the euro sign.
Object.assign(globalThis, { TextDecoder });

/** Reads a file as the app does, without the pauses. */
export const readFileBytes = async (
  name: string,
  bytes: Uint8Array,
): Promise<Reading> => runToEnd(readTable(await openFiles([{ name, bytes }])));

const briefly = ({ name, start, values }: FoundSeries) => ({
  name,
  start,
  values,
});

const CAUSES: Partial<Record<Method, string>> = {
  timesQuantity: 'An amount per unit, shown times the quantity.',
  average: 'A rate, price or average, shown as each month’s average.',
  last: 'A running level, such as a balance, shown as each month’s last value.',
};

const causeOf = ({ warning, method }: FoundSeries): string =>
  warning?.message ?? CAUSES[method] ?? 'Not the table’s main figure.';

/** What the preview would tick and offer on an empty device, or else say. */
export const reportOf = (reading: Reading) => {
  if (reading.status === 'refused') {
    return { refuse: reading.message };
  }
  const { problem } = reading.tables[reading.mainAt];
  if (problem) {
    return { [problem.status === 'ask' ? 'ask' : 'refuse']: problem.message };
  }
  const found = reading.series.flatMap(series => {
    const { partMonths } = reading.tables[series.tableAt];
    const whole = withoutMonths(
      series,
      partMonths.map(({ month }) => month),
    );
    return whole && series.kind !== 'total' ? { ...series, ...whole } : [];
  });
  if (found.length === 0) {
    return {
      ask: 'The table holds no whole month. Should a part of one be imported?',
    };
  }
  const setAside = found
    .filter(series => !startsTicked(series))
    .map(series => ({ ...briefly(series), cause: causeOf(series) }));
  return {
    series: found.filter(startsTicked).map(briefly),
    ...(setAside.length > 0 && { setAside }),
  };
};
