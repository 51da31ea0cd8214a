import '../../app/src/native/polyfills';

import { Platform } from 'react-native';

import { filePicker } from '../../app/src/native/filePicker';
import { cachedFiles, disk } from './support/disk';
import { offerFile, offerFiles } from './support/files';
import { native, nativeError } from './support/nativeModules';

const { RNDocumentPicker: picker, FileAccess: files } = native;

// UTF-16 with its byte order mark: reading it as text would spoil it.
const BYTES = [0xff, 0xfe, 0xe9, 0x00];

const pickFile = (contents, size) => {
  offerFile('sales 100%.csv', Buffer.from(contents), size);
  return filePicker.pick();
};

const readAll = async file => [...(await file.read(0, 20 * 2 ** 20 + 1))];

test('gives the name and size before copying anything', async () => {
  expect(await pickFile(BYTES)).toMatchObject({
    name: 'sales 100%.csv',
    sizeBytes: 4,
  });
  expect(files.cp).not.toHaveBeenCalled();
});

test.each([4, null, 0, 9])(
  'reads the exact bytes when the system gives the size as %s',
  async size => {
    expect(await readAll(await pickFile(BYTES, size))).toEqual(BYTES);
  },
);

test('reads any range, again and in any order', async () => {
  const file = await pickFile(BYTES);
  const read = async (offset, length) => [...(await file.read(offset, length))];

  expect(await read(1, 2)).toEqual([0xfe, 0xe9]);
  expect(await read(2, 5)).toEqual([0xe9, 0x00]);
  expect(await read(4, 5)).toEqual([]);
  expect(await read(9, 5)).toEqual([]);
  expect(await read(0, 4)).toEqual(BYTES);
});

test('reads an empty file', async () => {
  expect(await readAll(await pickFile([]))).toEqual([]);
});

test('removes a copy when the next file is picked', async () => {
  const first = await pickFile('first');
  await readAll(first);
  await readAll(await pickFile('second'));

  expect(cachedFiles()).toEqual(['second']);
  await expect(readAll(first)).rejects.toThrow('No such file');
});

test('still gives the bytes when the last copy cannot be removed', async () => {
  files.unlink.mockRejectedValue(nativeError('ERR'));

  expect(await readAll(await pickFile(BYTES))).toEqual(BYTES);
});

describe('several files', () => {
  const ARCHIVES = [
    { name: 'January.txt.gz', bytes: Buffer.from([0x1f, 0x8b, 0x08]) },
    { name: 'February.zip', bytes: Buffer.from([0x50, 0x4b, 0x03, 0x04]) },
  ];

  beforeEach(() => offerFiles(ARCHIVES));

  test('each has its own name, size and bytes', async () => {
    const picked = await filePicker.pickMany();

    expect(picked).toMatchObject([
      { name: 'January.txt.gz', sizeBytes: 3 },
      { name: 'February.zip', sizeBytes: 4 },
    ]);
    expect(await Promise.all(picked.map(readAll))).toEqual(
      ARCHIVES.map(({ bytes }) => [...bytes]),
    );
  });

  test('all are removed at the next pick', async () => {
    await Promise.all((await filePicker.pickMany()).map(readAll));
    await readAll(await pickFile('next'));

    expect(cachedFiles()).toEqual(['next']);
  });

  test.each([
    ['pick', false],
    ['pickMany', true],
  ])('%s offers every type of file', async (method, allowMultiSelection) => {
    await filePicker[method]();

    expect(picker.pick.mock.lastCall[0]).toMatchObject({
      allowMultiSelection,
      type: [Platform.select({ ios: 'public.item', android: '*/*' })],
    });
  });
});

test('gives nothing when the user cancels', async () => {
  picker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'));

  expect(await filePicker.pick()).toBeNull();
  expect(await filePicker.pickMany()).toEqual([]);
});

test('fails when the picker does', async () => {
  picker.pick.mockRejectedValue(nativeError('NULL_PRESENTER'));

  await expect(filePicker.pick()).rejects.toThrow('NULL_PRESENTER');
});

if (Platform.OS === 'ios') {
  test('keeps no copy of an earlier file that was never read', async () => {
    offerFile('huge.csv', Buffer.from('first'));
    await filePicker.pick();
    await pickFile('second');

    expect([...disk.files.values()].map(String)).toEqual(['second']);
  });
} else {
  test('fails when the file cannot be copied, and keeps no part of it', async () => {
    files.cp.mockImplementation(async (_source, target) => {
      disk.files.set(target, Buffer.from('fir'));
      throw nativeError('EIO');
    });

    await expect(readAll(await pickFile('first'))).rejects.toThrow('EIO');
    expect(cachedFiles()).toEqual([]);
  });

  test('refuses a file that there is no room to copy', async () => {
    const file = await pickFile(BYTES, disk.freeBytes);

    await expect(readAll(file)).rejects.toThrow('storage is too full');
  });
}
