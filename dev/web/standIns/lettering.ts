import { toBase64 } from '@exodus/bytes/base64.js';
import { memoize } from 'es-toolkit';
import { PAINTED_LINE } from '../../../app/src/services/paintedLine';
import type { Lettering } from '../../../app/src/services/types';

const { size, height, baseline, quality } = PAINTED_LINE;

const FONT_URLS = import.meta.glob<string>('../../../app/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

const contextOf = (bold: boolean, width = 1) => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height: Math.round(height * size),
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.font = `${bold ? 'bold ' : ''}${size}px sans-serif`;
  return context;
};

const widthOf: Lettering['widthOf'] = (text, bold) =>
  contextOf(bold).measureText(text).width / size;

/** Skia in a browser cannot reach the system's fonts, but a canvas can. */
export const lettering: Lettering = {
  readFont: memoize(async (name: string) => {
    const reply = await fetch(
      FONT_URLS[`../../../app/assets/fonts/${name}.ttf`],
    );
    return toBase64(new Uint8Array(await reply.arrayBuffer()));
  }),
  widthOf,
  paint: (text, { bold, color, background }) => {
    const context = contextOf(
      bold,
      Math.max(1, Math.ceil(widthOf(text, bold) * size)),
    );
    const { canvas } = context;
    context.fillStyle = background;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = color;
    context.fillText(text, 0, baseline * size);
    return canvas.toDataURL('image/jpeg', quality / 100).split(',')[1];
  },
};
