import { randomUUID } from 'node:crypto';
import { addMonths } from '@monthcast/domain';
import { newDoc, setValues } from '../../app/src/series/edits';

/** 18 months from a January. */
export const QUARTERLY_BILL = new Array(6).fill([0, 0, 5500]).flat();

/** A series outside any store, with these values from January 2024. */
export const docWith = (name, values, unit = '') => {
  const startMonth = '2024-01';
  const cells = values.map((value, at) => ({
    month: addMonths(startMonth, at),
    value,
  }));
  const fields = {
    id: randomUUID(),
    name,
    unit,
    startMonth,
    technique: 'auto',
  };
  return setValues('observations', cells)(newDoc(fields, 1000), 1000);
};
