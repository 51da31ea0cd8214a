import { formatDay, formatMonth, formatMonthName } from './formatDate';
import { formatExact } from './formatNumber';
import { intlLocale, setLocale } from './locale';
import { parseTyped, toTyped, typedPercentSchema } from './parseTyped';
import { withoutDirectionMarks } from './textDirection';

test.each([
  ['en-US', '.', ',', '1,234,567.5', 1250],
  ['en-US', ',', '.', '1.234.567,5', 1.25],
  ['de-DE', '.', ',', '1,234,567.5', 1250],
  ['fr-FR', '.', '’', '1’234’567.5', 1250],
  ['en-US', ',', '', '1234567,5', 1.25],
  ['en-IN', '.', ',', '12,34,567.5', 1250],
  ['ar-EG', '٫', '٬', '١٬٢٣٤٬٥٦٧٫٥', 1250],
  ['ar-EG', '.', ',', '1,234,567.5', 1250],
  ['ar-AE', '٫', '٬', '١٬٢٣٤٬٥٦٧٫٥', 1250],
])(
  '%s with %j and %j writes %s, and reads 1,250 as %d',
  (languageTag, decimalSeparator, groupingSeparator, text, value) => {
    setLocale({ languageTag, decimalSeparator, groupingSeparator });
    const written = formatExact(1234567.5);

    expect(withoutDirectionMarks(written)).toBe(text);
    expect(
      [written, '1,250', toTyped(1.125)].map(one => parseTyped(one)),
    ).toEqual([1234567.5, value, 1.125]);
  },
);

test('a limit in a message follows the locale', () => {
  setLocale(intlLocale('de-DE'));

  expect(
    typedPercentSchema.safeParse('99999999').error.issues[0].message,
  ).toMatch(/^Enter \d+\.000 or less/);
});

test.each([
  ['th-TH', '14 มี.ค. 2027', 'มี.ค. 2027', 'มีนาคม'],
  ['fa-IR', '۱۴ مارس ۲۰۲۷', 'مارس ۲۰۲۷', 'مارس'],
  ['ar-SA', '١٤ مارس ٢٠٢٧', 'مارس ٢٠٢٧', 'مارس'],
])('%s has Gregorian dates', (languageTag, ...texts) => {
  setLocale(intlLocale(languageTag));

  expect(
    [
      formatDay(+new Date(2027, 2, 14)),
      formatMonth('2027-03'),
      formatMonthName('2027-03'),
    ].map(withoutDirectionMarks),
  ).toEqual(texts);
});
