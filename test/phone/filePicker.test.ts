import { filePicker } from '../../app/src/native/filePicker';
import { native, nativeError } from './support/nativeModules';

const { RNDocumentPicker: picker, FileAccess: files } = native;

// UTF-16 with its byte order mark: reading it as text would spoil it.
const BYTES = [0xff, 0xfe, 0xe9, 0x00];
const DOCUMENT = { uri: 'content://sales', name: 'sales.csv', size: 4 };

let cache;

beforeEach(() => {
  cache = new Map();
  picker.pick.mockResolvedValue([{ ...DOCUMENT }]);
  picker.keepLocalCopy.mockImplementation(async ({ files: [file] }) => {
    const localUri = `file:///cache/1/${file.fileName}`;
    cache.set(localUri, Buffer.from(BYTES));
    return [{ status: 'success', sourceUri: file.uri, localUri }];
  });
  files.readFile.mockImplementation(async (uri, encoding) =>
    cache.get(uri).toString(encoding),
  );
  files.unlink.mockImplementation(async uri => cache.delete(uri));
});

const pickAndRead = async () => [...(await (await filePicker.pick()).read())];

const failCopy = copyError =>
  picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);

test('gives the name and size before copying anything', async () => {
  expect(await filePicker.pick()).toMatchObject({
    name: 'sales.csv',
    sizeBytes: 4,
  });
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
});

test('reads the exact bytes and leaves no copy', async () => {
  expect(await pickAndRead()).toEqual(BYTES);
  expect(cache.size).toBe(0);
});

test('reads a file again after iOS has moved it', async () => {
  const file = await filePicker.pick();
  await file.read();
  failCopy('No such file');

  expect([...(await file.read())]).toEqual(BYTES);
});

test('gives null when the user cancels', async () => {
  picker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'));

  expect(await filePicker.pick()).toBeNull();
});

test('fails when the picker does', async () => {
  picker.pick.mockRejectedValue(nativeError('NULL_PRESENTER'));

  await expect(filePicker.pick()).rejects.toThrow('NULL_PRESENTER');
});

test('fails when the file cannot be copied', async () => {
  failCopy('No space left');

  await expect(pickAndRead()).rejects.toThrow('No space left');
});

test('reads an empty file, which Android refuses to copy', async () => {
  picker.pick.mockResolvedValue([{ ...DOCUMENT, size: 0 }]);
  failCopy('No data was copied to the destination file');

  expect(await pickAndRead()).toEqual([]);
});

test('removes a copy that cannot be read', async () => {
  files.readFile.mockRejectedValue(nativeError('ERR'));

  await expect(pickAndRead()).rejects.toThrow('ERR');
  expect(cache.size).toBe(0);
});

test('still gives the bytes when the copy cannot be removed', async () => {
  files.unlink.mockRejectedValue(nativeError('ERR'));

  expect(await pickAndRead()).toEqual(BYTES);
});
