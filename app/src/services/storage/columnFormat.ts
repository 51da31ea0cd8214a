import { LIMITS, isMonth, type Month } from '@monthcast/domain';
import { z } from 'zod';
import type { Mark, MonthColumn } from '../../types/records';

const isValue = (item: unknown): boolean =>
  item === null ||
  (typeof item === 'number' && item >= 0 && item <= LIMITS.value);

/** `[start, values, each stamp less the one before, a digit per mark]` */
type ColumnData = [Month, (number | null)[], number[], string];

export const columnToData = ({
  start,
  values,
  stamps,
  marks,
}: MonthColumn): ColumnData => [
  start,
  values,
  stamps.map((stamp, at) => (at === 0 ? stamp : stamp - stamps[at - 1])),
  marks.join(''),
];

// One plain check, as a schema call for each month would dominate start-up.
const isColumnData = (data: unknown): boolean => {
  const [start, values, steps, digits]: unknown[] = Array.isArray(data)
    ? data
    : [];
  return (
    isMonth(start) &&
    Array.isArray(values) &&
    values.every(isValue) &&
    Array.isArray(steps) &&
    steps.every(Number.isSafeInteger) &&
    typeof digits === 'string' &&
    /^[012]*$/.test(digits) &&
    steps.length === values.length &&
    digits.length === values.length
  );
};

const ZERO_CODE = 48;

export const columnSchema = z
  .custom<ColumnData>(isColumnData)
  .transform(([start, values, steps, digits]): MonthColumn => {
    let stamp = 0;
    return {
      start,
      values,
      stamps: steps.map(step => (stamp += step)),
      marks: steps.map((_, at) => (digits.charCodeAt(at) - ZERO_CODE) as Mark),
    };
  });
