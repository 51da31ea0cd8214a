import { runToEnd } from '@monthcast/domain';
import { gzipSync, zipSync } from 'fflate';
import { outcomeOf, outline, seriesIn } from '../../../test/support/tables';
import { openFiles, readTable } from '.';

const readFiles = async files =>
  outcomeOf(
    runToEnd(
      readTable(
        await openFiles(
          Object.entries(files).map(([name, content]) => ({
            name,
            bytes: new Uint8Array(Buffer.from(content)),
          })),
        ),
      ),
    ),
  );

const sales = (...rows) =>
  ['Date,Amount', ...rows.map(row => `2025-${row}`)].join('\n');

test('joins a file for each month, whatever they are called', async () => {
  const report = (month, units) =>
    Buffer.from(
      `Title\tUnits\tBegin Date\tEnd Date\nMoth\t${units}\t${month}/01/2025\t${month}/31/2025`,
    );
  const reading = await readFiles({
    'S_M_8a.txt.gz': gzipSync(report('07', 4)),
    'reports.zip': zipSync({
      'b/S_M_9f.txt': report('08', 6),
      'README.txt': Buffer.from('Thanks'),
    }),
  });
  expect(outline(reading)).toEqual(['Moth: 2025-07 4,6']);
  expect(reading.notes).toEqual([
    expect.stringContaining('“README” can’t be read'),
  ]);
});

test('counts once the rows that two exports share, and equal sales within one twice', async () => {
  const reading = await readFiles({
    'first.csv': sales('01-02,1', '01-20,2', '01-20,2'),
    'second.csv': sales('01-20,2', '01-20,2', '01-30,8'),
  });
  expect(outline(reading)).toEqual(['Amount: 2025-01 13']);
  expect(reading.leftOut).toMatchObject([{ reason: 'copy', count: 2 }]);
});

test('keeps apart two files that cover the same days', async () => {
  expect(
    outline(
      await readFiles({
        'Quay 2025-01.csv': sales('01-02,1', '01-20,2', '01-30,4'),
        'Mill 2025-01.csv': sales('01-03,10', '01-20,2', '01-29,40'),
      }),
    ),
  ).toEqual(['Quay - Amount: 2025-01 7', 'Mill - Amount: 2025-01 52']);
});

test('follows a later file that has gained a column and moved another', async () => {
  expect(
    outline(
      await readFiles({
        '2024.csv': 'Month,Tea,Jam\nNov,1,2\nDec,3,4',
        '2025.csv': 'Month,Jam,Tea,Cake\nJan,6,5,7',
      }),
    ),
  ).toEqual(['Tea: 2024-11 1,3,5', 'Jam: 2024-11 2,4,6', 'Cake: 2025-01 7']);
});

test('names the file that holds a broken row', async () => {
  const { message } = await readFiles({
    'a.csv': sales('01-02,1'),
    'b.csv': sales('02-02,"1', '02-03,1'),
  });
  expect(message).toMatch(/^“b.csv” can’t be read. Row 2/);
});

test('tells sections apart that give the same months', () => {
  expect(
    seriesIn(
      'Month,Sales\nNorth\nJan 24,1\nFeb 24,2\nSouth\nJan 24,3\nFeb 24,4',
    ),
  ).toEqual(['North - Sales: 2024-01 1,2', 'South - Sales: 2024-01 3,4']);
});

test('counts an order once though its status has moved on', async () => {
  const orders = (...rows) => ['Date,Order,Status,Total', ...rows].join('\n');
  const reading = await readFiles({
    'a.csv': orders(
      '2025-01-02,A1,Completed,1',
      '2025-01-19,A2,Processing,2',
      '2025-01-20,A3,Processing,4',
    ),
    'b.csv': orders(
      '2025-01-19,A2,Completed,2',
      '2025-01-20,A3,Completed,4',
      '2025-01-30,A4,Completed,8',
    ),
  });
  expect(outline(reading)).toEqual(['Total: 2025-01 15']);
});

test('leaves empty a month whose file was not picked', async () => {
  const reading = await readFiles({
    'jan.csv': sales('01-02,1', '01-30,2'),
    'mar.csv': sales('03-02,4', '03-30,8'),
  });
  expect(outline(reading)).toEqual(['Amount: 2025-01 3,,12']);
});

test('takes a summary’s month from its name, but not the day of its export', async () => {
  const summary = sold => `Item Name,Sold\nLatte,${sold}\nScone,5`;
  const reading = await readFiles({
    'items-2025-01-01-2025-01-31.csv': summary(100),
    'Items February 2025.csv': summary(110),
  });
  expect(outline(reading)).toEqual([
    'Latte: 2025-01 100,110',
    'Scone: 2025-01 5,5',
  ]);
  expect((await readFiles({ 'items-2025-02-03.csv': summary(1) })).code).toBe(
    'noDates',
  );
});
