import { sharing } from '../../app/src/native/sharing';
import { native, nativeError } from './support/nativeModules';

const sheet = native.RNShare.open;
const file = { name: 'Café.csv', mimeType: 'text/csv', base64: 'MSwy' };

test('shares text', async () => {
  sheet.mockResolvedValue({ success: true, message: 'mail' });

  expect(await sharing.shareText('ABCD 2345')).toBe('shared');
  expect(sheet.mock.lastCall[0].message).toBe('ABCD 2345');
});

test('shares a file under its name, without a storage permission', async () => {
  sheet.mockResolvedValue({ success: true, message: 'mail' });

  expect(await sharing.shareFile(file)).toBe('shared');
  expect(sheet.mock.lastCall[0]).toMatchObject({
    urls: ['data:text/csv;base64,MSwy'],
    filenames: ['Café.csv'],
    useInternalStorage: true,
  });
});

test('keeps a slash in a name from becoming a folder', async () => {
  sheet.mockResolvedValue({ success: true, message: 'mail' });

  await sharing.shareFile({ ...file, name: 'Sales 24/25.csv' });

  expect(sheet.mock.lastCall[0].filenames).toEqual(['Sales 24-25.csv']);
});

test('reports a closed sheet as cancelled', async () => {
  sheet.mockResolvedValue({ success: false, message: '' });

  expect(await sharing.shareText('ABCD 2345')).toBe('cancelled');
  expect(await sharing.shareFile(file)).toBe('cancelled');
});

test('fails when the sheet does', async () => {
  sheet.mockRejectedValue(nativeError('not_available'));

  await expect(sharing.shareFile(file)).rejects.toThrow('not_available');
});
