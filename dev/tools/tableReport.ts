import { runToEnd } from '@monthcast/domain';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import {
  openFiles,
  readTable,
  type Answers,
  type FoundSeries,
  type Reading,
} from '../../app/src/tables';

// The decoder that the phone uses. Node 20's own reads Windows-1252 as Latin-1,
// which loses the euro sign.
Object.assign(globalThis, { TextDecoder });

/** Reads a file as the app does, without the pauses. */
export const readFileBytes = async (
  fileName: string,
  bytes: Uint8Array,
  answers?: Answers,
): Promise<Reading> =>
  runToEnd(readTable(await openFiles([{ name: fileName, bytes }]), answers));

const briefly = ({ name, start, values }: FoundSeries) => ({
  name,
  start,
  values,
});

/** What the preview would tick and set aside, or else say. */
export const reportOf = (reading: Reading) => {
  if (reading.status === 'refused') {
    return { refuse: reading.message };
  }
  if (reading.status === 'ask') {
    return { ask: reading.question.message };
  }
  const setAside = reading.series
    .filter(({ kind }) => kind === 'setAside')
    .map(series => ({ ...briefly(series), cause: series.reason?.message }));
  return {
    series: reading.series
      .filter(({ kind }) => kind === 'ordinary')
      .map(briefly),
    ...(setAside.length > 0 && { setAside }),
  };
};
