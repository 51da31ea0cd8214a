import { toCanvas } from 'html-to-image';
import type { PlatformUi } from '../../../app/src/types/platformUi';

/** A WebGL canvas copies as blank, so Skia's own snapshot is laid over it. */
export const captureChart: PlatformUi['captureChart'] = async ({
  view,
  canvas,
}) => {
  const element = view as unknown as HTMLElement;
  const picture = await toCanvas(element);
  const plot = new Image();
  plot.src = `data:image/png;base64,${canvas.makeImageSnapshot().encodeToBase64()}`;
  await plot.decode();

  const outer = element.getBoundingClientRect();
  const inner = (
    element.querySelector('canvas') ?? element
  ).getBoundingClientRect();
  const scale = window.devicePixelRatio;
  picture
    .getContext('2d')
    ?.drawImage(plot, (inner.x - outer.x) * scale, (inner.y - outer.y) * scale);
  return picture.toDataURL().split(',')[1];
};
