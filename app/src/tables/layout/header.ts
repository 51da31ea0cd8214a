import type { Period } from '../cells/period';
import type { YearLabel } from '../cells/year';
import type { Place } from '../types';

/** A column of the sheet, with the part of a date that its heading gives. */
export interface Slot {
  column: number;
  period: Period | null;
  year: YearLabel | null;
}

/** One column, or all the months or years over which one measure is spread. */
export interface Heading {
  text: string;
  unit: string;
  spread: boolean;
  slots: Slot[];
}

export interface Header {
  headings: Heading[];
  bodyAt: number;
  /** A heading that stands where a month belongs, and is not one. */
  lostMonth: Place | null;
}

export const plainHeading = (
  column: number,
  text: string,
  unit = '',
): Heading => ({
  text,
  unit,
  spread: false,
  slots: [{ column, period: null, year: null }],
});
