import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { PICTURE } from './styles';

const ACTUALS_SHOWN = 18;
const DOT_RADIUS = 2.2;

const pointsOf = (actuals: number[]) => {
  const low = Math.min(...actuals);
  const span = Math.max(...actuals) - low;
  const inside = (share: number, size: number) =>
    DOT_RADIUS + (Number.isNaN(share) ? 0.5 : share) * (size - 2 * DOT_RADIUS);
  return actuals.map((actual, at) => ({
    x: inside(at / (actuals.length - 1), PICTURE.width),
    y: inside(1 - (actual - low) / span, PICTURE.height),
  }));
};

/**
 * The latest actuals as a PNG's data URI. It is drawn once, off screen: a live
 * canvas in every row would hold a graphics surface each.
 */
export const drawSparkline = (
  values: readonly (number | null)[],
  color: string,
): string | null => {
  const actuals = values.filter(value => value !== null).slice(-ACTUALS_SHOWN);
  const scale = Math.ceil(PixelRatio.get());
  const surface =
    actuals.length > 0 &&
    Skia.Surface.Make(PICTURE.width * scale, PICTURE.height * scale);
  if (!surface) {
    return null;
  }
  const points = pointsOf(actuals);
  const newest = points[points.length - 1];
  const line = Skia.Path.Polygon(points, false);
  const paint = Skia.Paint();
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);
  paint.setColor(Skia.Color(color));
  canvas.drawCircle(newest.x, newest.y, DOT_RADIUS, paint);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(1.5);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(line, paint);
  const image = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  [image, paint, line, surface].forEach(resource => resource.dispose());
  return uri;
};
