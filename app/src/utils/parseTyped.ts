import { LIMITS, toPlainText } from '@monthcast/domain';
import { z } from 'zod';
import { deviceDecimalMark, formatCount } from './formatNumber';
import { withoutDirectionMarks } from './textDirection';

type DecimalMark = '.' | ',';

/** Whole digits, plain or grouped (in threes, or as in India), and a fraction. */
const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

const readWith = (digits: string, mark: DecimalMark): number | undefined => {
  const [, whole, fraction = ''] = SPELLINGS[mark].exec(digits) ?? [];
  return whole || fraction
    ? Number(`${whole.replace(/\D/g, '')}.${fraction}`)
    : undefined;
};

const DIGIT = /\p{Nd}/u;

/** Unicode lists each script's digits in a row, from 0 to 9. */
const toPlainDigit = (digit: string): string => {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) {
    first--;
  }
  return String((code - first) % 10);
};

/**
 * Keypads give their script's own digits, or full-width forms. Nothing else is
 * normalised, as that would make digits of ², ₂ or ②.
 */
const toPlainCharacters = (text: string): string =>
  withoutDirectionMarks(text)
    .replace(/[\uFF00-\uFFEF]/g, wide => wide.normalize('NFKC'))
    .replace(/\p{Nd}/gu, toPlainDigit);

/**
 * A typed number, or NaN. Either decimal mark is taken, as some keypads offer
 * only one; text that reads both ways, such as 1,234, follows the device.
 */
export const parseTyped = (
  text: string,
  mark: DecimalMark = deviceDecimalMark(),
): number => {
  const plain = toPlainCharacters(text)
    .replace(/^\s*[$€£¥₹]|[$€£¥₹]\s*$/, '')
    .trim()
    .replace(/(\d)[\s'’\u066C](?=\d{3}(?!\d))/g, '$1')
    .replace(/\u066B/g, mark);
  const digits = plain.replace(/^[-−+]/, '');
  const size =
    readWith(digits, mark) ?? readWith(digits, mark === '.' ? ',' : '.') ?? NaN;
  return /^[-−]/.test(plain) ? 0 - size : size;
};

/** A number as text to edit, which `parseTyped` reads back. */
export const toTyped = (
  value: number | null,
  mark: DecimalMark = deviceDecimalMark(),
): string => {
  if (value === null) {
    return '';
  }
  const text = String(value).includes('e')
    ? value.toFixed(20).replace(/\.?0+$/, '')
    : String(value);
  return text.replace('.', mark);
};

/** Empty text is null. */
const typedNumber = (checked: z.ZodNumber) =>
  z
    .string()
    .transform(text => (text.trim() === '' ? null : parseTyped(text)))
    .pipe(checked.nullable());

export const typedValueSchema = typedNumber(
  z
    .number('Enter a number, such as 1250.')
    .min(0, 'Enter zero or more.')
    .max(LIMITS.value, 'That number is too large.'),
);

const typedSignedSchema = typedNumber(
  z
    .number('Enter a number, such as 1250 or -300.')
    .min(-LIMITS.value, 'That number is too large.')
    .max(LIMITS.value, 'That number is too large.'),
);

/** A group that subtracts takes negative amounts, and nothing else does. */
export const typedAmountSchema = (signed = false) =>
  signed ? typedSignedSchema : typedValueSchema;

export const typedPercentSchema = z
  .string()
  .transform(text => text.replace('%', ''))
  .pipe(
    typedNumber(
      z
        .number('Enter a percentage, such as 20 or -10.')
        .min(LIMITS.minUpliftPct, `Enter ${LIMITS.minUpliftPct} or more.`)
        .max(LIMITS.maxUpliftPct, {
          error: () => `Enter ${formatCount(LIMITS.maxUpliftPct)} or less.`,
        }),
    ),
  );

export const typedTextSchema = z.string().transform(toPlainText);
