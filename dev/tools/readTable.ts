import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { readFileBytes, reportOf } from './tableReport';

const main = async ([path, ...extra]: string[]): Promise<void> => {
  if (!path || extra.length > 0) {
    throw new Error('Usage: npm run -s read-table -- <file>');
  }
  // npm runs scripts from the root, and notes where it was called from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', path));
  const reading = await readFileBytes(basename(path), bytes);
  console.log(JSON.stringify(reportOf(reading)));
  if (reading.status === 'read') {
    reading.notes.forEach(note => console.error(note));
    reading.tables
      .flatMap(({ partMonths }) => partMonths)
      .forEach(({ month, firstDay, lastDay }) =>
        console.error(
          `${month} is left out: its rows run from day ${firstDay} to day ${lastDay}.`,
        ),
      );
  }
};

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
