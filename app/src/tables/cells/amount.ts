import type { DecimalMark } from '../types';
import type { Cell } from './cell';
import { isUnit } from './units';

export interface Amount {
  /** With an ambiguous mark, the whole number: 1234 for "1.234". */
  value: number;
  unit: string;
  /** The decimal mark that this spelling shows the writer to use. */
  provenMark: DecimalMark | null;
  /** A mark that could set off thousands or three decimals. */
  ambiguousMark: DecimalMark | null;
}

const amountOf = (
  value: number,
  provenMark: DecimalMark | null = null,
  ambiguousMark: DecimalMark | null = null,
): Amount => ({ value, unit: '', provenMark, ambiguousMark });

const WHOLE = /^-?\d+$/;
const ONE_MARK = /^(\d*)([.,])(\d+)$/;
const SPACED = /^\d{1,3}(?:[\s'’]\d{3})+(?:[.,]\d+)?$/;
// Groups of two are India's lakhs and crores.
const COMMA_GROUPS = /^\d{1,3}(?:(?:,\d\d)*|(?:,\d{3})*),\d{3}(?:\.\d+)?$/;
const POINT_GROUPS = /^\d{1,3}(?:\.\d{3})+(?:,\d+)?$/;

const readDigits = (digits: string, exponent: string): Amount | null => {
  const single = ONE_MARK.exec(digits);
  if (single) {
    const whole = single[1];
    const mark = single[2] as DecimalMark;
    const fraction = single[3];
    return fraction.length === 3 && !exponent && /^[1-9]\d{0,2}$/.test(whole)
      ? amountOf(Number(whole + fraction), null, mark)
      : amountOf(
          Number(`${whole}.${fraction}${exponent}`),
          exponent ? null : mark,
        );
  }
  if (WHOLE.test(digits)) {
    return amountOf(Number(digits + exponent));
  }
  if (COMMA_GROUPS.test(digits)) {
    return amountOf(Number(digits.replace(/,/g, '') + exponent), '.');
  }
  if (POINT_GROUPS.test(digits)) {
    const plain = digits.replace(/\./g, '').replace(',', '.');
    return amountOf(Number(plain + exponent), ',');
  }
  return SPACED.test(digits)
    ? readDigits(digits.replace(/[\s'’]/g, ''), exponent)
    : null;
};

/** What the text before and after the digits says, as in "-$12" or "12 kg". */
interface Affixes {
  negative: boolean;
  unit: string;
}

// "12,-" for a round sum, a statistical flag ("136.4 p"), or a bank's CR or DR.
const SUFFIX_NOISE =
  /^[.,][-–]*|\s(?:[bdefprsuEP]|[bde][ep])$|\s?(?:C[Rr]|D[Rr])$/g;

const readAffixes = (before: string, after: string): Affixes | null => {
  const around = `${before} ${after.replace(SUFFIX_NOISE, '')}`;
  const unit = around.replace(/[\s()+−–*='"\u200e\u200f-]/g, '');
  const bracketed = before.includes('(') && after.includes(')');
  return unit === '' || isUnit(unit)
    ? {
        unit,
        negative: bracketed || /[−–-]/.test(around) || /dr$/i.test(after),
      }
    : null;
};

// A column repeats a handful of affixes, and each costs several patterns.
const affixCache = new Map<string, Affixes | null>();
const AFFIX_CACHE_SIZE = 200;

const affixesOf = (before: string, after: string): Affixes | null => {
  const key = `${before}0${after}`;
  let affixes = affixCache.get(key);
  if (affixes === undefined) {
    if (affixCache.size >= AFFIX_CACHE_SIZE) {
      affixCache.clear();
    }
    affixes = readAffixes(before, after);
    affixCache.set(key, affixes);
  }
  return affixes;
};

// Most cells of a long list of sales, which one pattern reads in place of four.
const PLAIN_MONEY = /^[$€£]?\d+\.\d\d?$/;
const PARTS = /^(\D*)(\d(?:[\d.,'’\s]*\d)?)([eE][+-]?\d+)?(\D*|\s?m[23])$/;
const LEADING_MARK = /(?:^|[^a-zA-Z])[.,]$/;
const NO_VALUE =
  /^(?:\.{1,3}|…|:(?: [a-z]+)?|-{2,}|#?n[./]?[adv]\.?|nan|null|none|tb[cd])$/i;
const DASH = /^([^−–—-]*)[−–—-]([^−–—-]*)$/;
const FULL_WIDTH = /[\uff01-\uff5e]/;
const LONGEST = 48;

const readDigitless = (text: string): Amount | 'empty' | 'text' => {
  if (NO_VALUE.test(text)) {
    return 'empty';
  }
  // Accounting formats print zero as a dash.
  const dash = DASH.exec(text);
  const affixes = dash && readAffixes(dash[1], dash[2]);
  if (affixes) {
    return { ...amountOf(0), unit: affixes.unit };
  }
  return FULL_WIDTH.test(text) ? readAmount(text.normalize('NFKC')) : 'text';
};

export const readAmount = (cell: Cell): Amount | 'empty' | 'text' => {
  if (typeof cell !== 'string') {
    return {
      value: cell.value,
      unit: cell.unit,
      provenMark: null,
      ambiguousMark: null,
    };
  }
  if (cell === '') {
    return 'empty';
  }
  if (cell.length > LONGEST) {
    return 'text';
  }
  if (WHOLE.test(cell)) {
    return amountOf(Number(cell));
  }
  if (PLAIN_MONEY.test(cell)) {
    const unit = cell[0] >= '0' && cell[0] <= '9' ? '' : cell[0];
    return {
      value: Number(cell.slice(unit.length)),
      unit,
      provenMark: '.',
      ambiguousMark: null,
    };
  }
  const parts = PARTS.exec(cell);
  if (!parts) {
    return readDigitless(cell);
  }
  let before = parts[1];
  let digits = parts[2];
  const after = parts[4];
  // The point of ".5" is the number's, but that of "kr.5" is not.
  if (before !== '' && LEADING_MARK.test(before)) {
    digits = before.slice(-1) + digits;
    before = before.slice(0, -1);
  }
  const amount = readDigits(digits, parts[3] ?? '');
  if (!amount || (before === '' && after === '')) {
    return amount ?? 'text';
  }
  const affixes = affixesOf(before, after);
  if (!affixes) {
    return 'text';
  }
  amount.unit = affixes.unit;
  amount.value *= affixes.negative ? -1 : 1;
  return amount;
};

export const isFigure = (cell: Cell): boolean =>
  typeof readAmount(cell) !== 'string';

export const isText = (cell: Cell): boolean => readAmount(cell) === 'text';

/** Good enough to compare cells by, before the decimal mark is settled. */
export const roughValue = (cell: Cell): number => {
  const amount = readAmount(cell);
  return typeof amount === 'string' ? 0 : amount.value;
};
