import type { Month } from '@monthcast/domain';
import type { Mapping, Method, Skip } from './mapping';

/** A cell as the user can find it. Rows count from 1. */
export interface Place {
  row: number;
  text: string;
}

/** Storable values, one a month. The first and the last are never null. */
export interface MonthlyValues {
  start: Month;
  values: (number | null)[];
}

/** Something wrong with the figures themselves. */
type FaultCode = 'negativeMonth' | 'notANumber' | 'valueTooLarge';

/** Why a series should be looked at before it is stored. */
export interface Warning {
  code: FaultCode | 'allNegative' | 'mixedUnits';
  message: string;
}

/** What a series is known by in the next file of its layout. */
export interface Identity {
  /** Its column, and the columns that tell its item from the others. */
  measure: string;
  /** Its item, currency and sign. */
  key: string;
  /** The rest of its row, which tells two series of one key apart. */
  labels: string;
  /** Its file, sheet and title, which tell two sources of one layout apart. */
  origin: string;
}

export interface FoundSeries extends MonthlyValues {
  /** Unique within the reading. */
  name: string;
  unit: string;
  /** Its category, or its section of a report. */
  group: string;
  /** The profit line that it is a part of, where the arithmetic bears that out. */
  profitName: string | null;
  /** 1 or −1: how its values, as they are stored, count in that profit or else in its group. */
  factor: number;
  /** Only a main series without a warning starts out ticked. */
  kind: 'main' | 'offered' | 'total';
  warning: Warning | null;
  /** Months that stay empty because their value cannot be stored. */
  leftOut: Month[];
  tableAt: number;
  columnId: string;
  method: Method;
  identity: Identity;
  /** Only from the app's own exports. A series that has nothing else has no `values`. */
  plans?: Partial<Record<'overrides' | 'targets', MonthlyValues>>;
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

/** A change of mapping that answers a question or gets past a refusal. */
export interface Remedy {
  label: string;
  changes: Partial<Mapping>;
}

export interface Refused {
  status: 'refused';
  code: RefusedCode;
  /** For the user: the cause, where it is, and the fix. */
  message: string;
  remedies?: Remedy[];
}

interface Question {
  status: 'ask';
  message: string;
  remedies: Remedy[];
}

export type Problem = Refused | Question;

/** The days of one month on which a list has rows. */
export interface ListMonth {
  month: Month;
  firstDay: number;
  lastDay: number;
  dayCount: number;
}

export interface LeftOutRows {
  reason: Skip | 'heading' | 'noFigure' | 'status';
  count: number;
  /** The first few. */
  examples: Place[];
}

/** What a mapping made of a table, apart from its series. */
export interface Account {
  /** The months that it holds, but for stray rows far outside them. */
  span: { first: Month; last: Month } | null;
  listMonths: ListMonth[];
  /** Those that it holds only in part. */
  partMonths: ListMonth[];
  /** Its first row lies far inside the first month of its span. */
  startsLate: boolean;
  /** Months within its span about which it says nothing. */
  gaps: Month[];
  leftOut: LeftOutRows[];
  notes: string[];
}
