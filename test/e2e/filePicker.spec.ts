import { buildSync } from 'esbuild';
import { expect, test } from './fixtures';

const ARCHIVES = [
  { name: 'January.txt.gz', bytes: [0x1f, 0x8b, 0x08] },
  { name: 'February.zip', bytes: [0x50, 0x4b, 0x03, 0x04] },
];

test("the preview's picker takes several archives at once", async ({
  page,
}) => {
  const [{ text: content }] = buildSync({
    entryPoints: [require.resolve('../../dev/web/standIns/filePicker.ts')],
    bundle: true,
    globalName: 'standIn',
    write: false,
  }).outputFiles;
  const opening = page.waitForEvent('filechooser');
  await page.addScriptTag({ content });

  const picking = page.evaluate(async () =>
    Promise.all(
      (await window.standIn.filePicker.pickMany()).map(async file => ({
        name: file.name,
        bytes: [...(await file.read(0, file.sizeBytes))],
      })),
    ),
  );
  const chooser = await opening;
  await chooser.setFiles(
    ARCHIVES.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );

  expect(await chooser.element().getAttribute('accept')).toBeNull();
  expect(await picking).toEqual(ARCHIVES);
});
