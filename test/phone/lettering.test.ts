import { Platform } from 'react-native';
import '../../app/src/native/polyfills';
import { lettering } from '../../app/src/native/lettering';
import { cachedFiles, disk } from './support/disk';

test('reads a font from where the platform ships it, and leaves no copy', async () => {
  const asset = Platform.select({
    android: 'asset:fonts/Typeface.ttf',
    ios: 'asset:Typeface.ttf',
  });
  disk.files.set(asset, Buffer.from('glyphs'));

  expect(await lettering.readFont('Typeface')).toBe(
    Buffer.from('glyphs').toString('base64'),
  );
  expect(cachedFiles()).toEqual([]);
});
