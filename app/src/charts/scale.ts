import { clamp } from 'es-toolkit';
import { valueTicks } from './axes';

export interface Point {
  x: number;
  y: number;
}

/** Room for the event caps above the plot, and for marks at its other edges. */
const INSET = { top: 16, side: 7, bottom: 7 };

export type Scale = ReturnType<typeof scaleOf>;

/** Places so many months, and these values, on a canvas of this size. */
export const scaleOf = (
  monthCount: number,
  values: readonly (number | null | undefined)[],
  width: number,
  height: number,
) => {
  const numbers = values.filter(value => typeof value === 'number');
  const ticks = valueTicks(Math.min(...numbers), Math.max(...numbers));
  const low = ticks[0].value;
  const high = ticks[ticks.length - 1].value;
  const floor = height - INSET.bottom;
  const monthWidth = (width - 2 * INSET.side) / monthCount;
  const yOf = (value: number) =>
    floor - ((value - low) / (high - low)) * (floor - INSET.top);
  return {
    width,
    height,
    floor,
    monthWidth,
    xOf: (at: number) => INSET.side + (at + 0.5) * monthWidth,
    yOf,
    monthAt: (x: number) =>
      clamp(Math.floor((x - INSET.side) / monthWidth), 0, monthCount - 1),
    gridLines: ticks.map(({ value, label }) => ({ y: yOf(value), label })),
  };
};
