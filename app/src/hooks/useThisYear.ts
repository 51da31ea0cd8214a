import type { Month } from '@monthcast/domain';
import { yearHolding } from '../series/year/year';
import { selectYearStart } from '../store/selectors/planning';
import { useAppSelector } from './useAppSelector';
import { useCalendar } from './useCalendar';

/** The first month of the year that today is in. */
export const useThisYear = (): Month =>
  yearHolding(useCalendar().thisMonth, useAppSelector(selectYearStart));
