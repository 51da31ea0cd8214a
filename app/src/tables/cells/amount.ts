import type { DecimalMark } from '../mapping';
import { textOf, type Cell } from './cell';
import { isUnit } from './units';
import { isYear } from './year';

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

const WHOLE = /^\d+$/;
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
  // In "106,082)" the last digit is the mark of a footnote.
  const hasFootnote = after.startsWith(')') && !bracketed;
  return !hasFootnote && (unit === '' || isUnit(unit))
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

const PARTS = /^(\D*)(\d(?:[\d.,'’\s]*\d)?)([eE][+-]?\d+)?(\D*|\s?m[23])$/;
const LEADING_MARK = /(?:^|[^a-zA-Z])[.,]$/;
// Statistics offices mark a withheld figure with a letter, such as (S) or [x].
const NO_VALUE =
  /^(?:\.{1,3}|…|[([][a-z*]{1,2}[)\]]|[x*]|:(?: [a-z]+)?|-{2,}|#?n[./]?[adv]\.?|nan|null|none|tb[cd])$/i;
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

const [COMMA, POINT, ZERO] = [',', '.', '0'].map(sign => sign.charCodeAt(0));
/** A double holds this many digits exactly. */
const MOST_DIGITS = 15;

/** 120, 12.5 or $1,234.50: most cells, and on Hermes far quicker without a pattern. */
const readPlain = (cell: string): Amount | null => {
  const { length } = cell;
  const sign = cell[0];
  const unit = sign === '$' || sign === '€' || sign === '£' ? sign : '';
  let whole = 0;
  let scale = 1;
  for (let at = unit.length; at < length; at++) {
    const code = cell.charCodeAt(at);
    const after = length - at - 1;
    if (code >= ZERO && code <= ZERO + 9) {
      whole = whole * 10 + code - ZERO;
    } else if (code === POINT && scale === 1 && (after === 1 || after === 2)) {
      scale = after === 1 ? 10 : 100;
    } else if (
      code !== COMMA ||
      after !== 6 ||
      cell[length - 3] !== '.' ||
      !(whole > 0 && whole < 1000)
    ) {
      return null;
    }
  }
  return length > unit.length && length <= MOST_DIGITS
    ? {
        value: whole / scale,
        unit,
        provenMark: scale > 1 ? '.' : null,
        ambiguousMark: null,
      }
    : null;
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
  const isNegative = cell[0] === '-' && cell.length > 1;
  const plain = readPlain(isNegative ? cell.slice(1) : cell);
  if (plain) {
    plain.value *= isNegative ? -1 : 1;
    return plain;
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

/** A figure, as opposed to the year in a heading. */
export const isQuantity = (cell: Cell): boolean =>
  isFigure(cell) && !isYear(textOf(cell));

export const isText = (cell: Cell): boolean => readAmount(cell) === 'text';

/** Good enough to compare cells by, before the decimal mark is settled. */
export const roughValue = (cell: Cell): number => {
  const amount = readAmount(cell);
  return typeof amount === 'string' ? 0 : amount.value;
};
