import { fullYear } from './packedDate';

export interface YearLabel {
  /** For a split year such as 2023/24, the first of the two. */
  year: number;
  kind: 'plain' | 'fiscal' | 'split';
  /** The other words of the label: "Sales" of "Sales 2024". */
  rest: string;
}

const YEAR =
  /^(\D*?)(?:(fy|gj|wj)[\s'-]*(\d{4}|\d\d)|((?:19|20|21)\d\d)(?:\.0)?)(?:\s*[-–/]\s*(\d{4}|\d\d))?(\D*)$/i;

/** The year in a label that holds no other number. */
export const findYear = (text: string): YearLabel | null => {
  const match = text.length <= 120 && YEAR.exec(text);
  if (!match) {
    return null;
  }
  const [, before, fiscal, fiscalDigits, digits, second, after] = match;
  const year = fullYear(fiscalDigits ?? digits);
  const rest = `${before} ${after}`
    .replace(/[\s()_*]+/g, ' ')
    .replace(/^[\s,:–-]+|[\s,:–-]+$/g, '');
  if (second) {
    return fullYear(second) === year + 1 ? { year, kind: 'split', rest } : null;
  }
  return { year, kind: fiscal ? 'fiscal' : 'plain', rest };
};

export const isYear = (text: string): boolean => findYear(text)?.rest === '';
