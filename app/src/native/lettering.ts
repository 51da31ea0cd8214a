import { FontWeight, ImageFormat, Skia } from '@shopify/react-native-skia';
import { invariant } from 'es-toolkit';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';
import { PAINTED_LINE } from '../services/paintedLine';
import type { Lettering, PaintStyle } from '../services/types';
import { removeFromCache } from './cache';

const { size, height, baseline, quality } = PAINTED_LINE;

/** Wider than any line, so that none wraps. */
const UNBOUNDED = 1e6;

/** Without a font provider, Skia shapes the text in the system's fonts. */
const lineOf = (
  text: string,
  { bold, color = 'black' }: Partial<PaintStyle>,
) => {
  const paragraph = Skia.ParagraphBuilder.Make()
    .pushStyle({
      fontSize: size,
      color: Skia.Color(color),
      fontStyle: { weight: bold ? FontWeight.Bold : FontWeight.Normal },
    })
    .addText(text)
    .build();
  paragraph.layout(UNBOUNDED);
  return paragraph;
};

export const lettering: Lettering = {
  readFont: async name => {
    const asset = `${Platform.OS === 'android' ? 'fonts/' : ''}${name}.ttf`;
    const copy = `${Dirs.CacheDir}/${uuid()}.ttf`;
    try {
      await FileSystem.cpAsset(asset, copy);
      return await FileSystem.readFile(copy, 'base64');
    } finally {
      await removeFromCache(copy);
    }
  },

  widthOf: (text, bold) => lineOf(text, { bold }).getLongestLine() / size,

  paint: (text, style) => {
    const line = lineOf(text, style);
    const surface = Skia.Surface.Make(
      Math.max(1, Math.ceil(line.getLongestLine())),
      Math.round(height * size),
    );
    invariant(surface, 'Skia gave no surface for a line of text.');
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(style.background));
    line.paint(canvas, 0, baseline * size - line.getLineMetrics()[0].baseline);
    const image = surface.makeImageSnapshot();
    const jpeg = image.encodeToBase64(ImageFormat.JPEG, quality);
    [image, surface, line].forEach(resource => resource.dispose());
    return jpeg;
  },
};
