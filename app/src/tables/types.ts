import type { Month } from '@monthcast/domain';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type DecimalMark = '.' | ',';

/** What the user has said. It counts only where the table leaves a doubt. */
export interface Answers {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Whether a financial year is named after the year it starts or ends in. */
  fiscalYear?: 'starts' | 'ends';
  /** One of a reading's `splits`. */
  splitBy?: string;
}

/** A cell as the user can find it. Rows count from 1. */
export interface Place {
  row: number;
  text: string;
}

export interface Question {
  topic: 'dateOrder' | 'decimalMark' | 'fiscalYear';
  message: string;
  example: Place;
  /** Each label spells the example out. Add `answer` to the earlier answers. */
  options: { label: string; answer: Answers }[];
}

/** Storable values, one a month. The first and the last are never null. */
export interface MonthlyValues {
  start: Month;
  values: (number | null)[];
}

/**
 * How a month's cells become its value. `positives` and `negatives` add up one
 * sign only, the latter without its minus: money in and money out.
 */
export type Method =
  | 'asWritten'
  | 'sum'
  | 'last'
  | 'average'
  | 'timesQuantity'
  | 'positives'
  | 'negatives';

export interface Choice extends MonthlyValues {
  method: Method;
  /** Months that stay empty because their value cannot be stored. */
  leftOut: Month[];
}

/** Something wrong with the figures themselves. */
export type FaultCode = 'negativeMonth' | 'notANumber' | 'valueTooLarge';

export interface SetAsideReason {
  code:
    FaultCode | 'allNegative' | 'unitPrice' | 'rate' | 'level' | 'mixedUnits';
  message: string;
}

/** `start` and `values` are those of the first choice. */
export interface FoundSeries extends MonthlyValues {
  /** Unique within the reading. */
  name: string;
  unit: string;
  /** Only an ordinary series starts out ticked. */
  kind: 'ordinary' | 'total' | 'setAside';
  /** Never null when set aside; a total may have one too. */
  reason: SetAsideReason | null;
  /** At least one, and the suggested one first. */
  choices: Choice[];
}

export type RefusedCode =
  | FaultCode
  | 'fileTooLarge'
  | 'tooManySeries'
  | 'tooManyMonths'
  | 'unreadableFile'
  | 'empty'
  | 'brokenRow'
  | 'noDates'
  | 'noYear'
  | 'badDate'
  | 'notMonthly'
  | 'duplicateMonth'
  | 'noFigures';

export interface Refused {
  status: 'refused';
  code: RefusedCode;
  /** For the user: the cause, where it is, and the fix. */
  message: string;
}

export interface Asking {
  status: 'ask';
  question: Question;
}

export interface Found {
  status: 'found';
  series: FoundSeries[];
  /** What the reader decided or left out, to show with the preview. */
  notes: string[];
  /** Headings by which summed rows can be split into a series each. */
  splits: string[];
}

export type Reading = Found | Asking | Refused;
