import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { utils, write } from '@e965/xlsx';

const folder = mkdtempSync(join(tmpdir(), 'read-table-'));
afterAll(() => rmSync(folder, { recursive: true }));

// A process takes its time zone when it starts, so each zone needs its own.
test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  "prints a workbook's months unmoved in %s",
  zone => {
    const FIRST_OF_FEBRUARY_2025 = 45_689;
    const at = days => ({
      t: 'n',
      v: FIRST_OF_FEBRUARY_2025 + days,
      z: 'm/d/yy h:mm',
    });
    const sheet = utils.aoa_to_sheet([
      ['Date', 'Sales'],
      [at(-0.01), 1],
      [at(0), 2],
    ]);
    const path = join(folder, 'Sales.xlsx');
    writeFileSync(path, write(utils.book_new(sheet), { type: 'buffer' }));

    const printed = execFileSync(
      'npm',
      ['run', '-s', 'read-table', '--', path],
      {
        env: { ...process.env, TZ: zone },
        encoding: 'utf8',
      },
    );

    expect(JSON.parse(printed)).toEqual({
      series: [{ name: 'Sales', start: '2025-01', values: [1, 2] }],
    });
  },
);
