import { range } from 'es-toolkit';
import { packDate } from '../../../app/src/tables/cells/packedDate';
import { readPeriod } from '../../../app/src/tables/cells/period';
import { listMonthNames, LOCALES } from './lists';

test('refuses a language whose name for a month means another elsewhere', () => {
  expect(() => listMonthNames(['pl', 'hr'])).toThrow(
    '“lip” names months 6 and 7',
  );
});

/** In these, an abbreviation such as "avg" is left out as an ordinary word. */
const WHOLE_NAMES_ONLY = ['ca', 'fil', 'sl', 'sr-Latn', 'sw'];

test.each(LOCALES)('the app reads every month as %s writes it', locale => {
  const short = WHOLE_NAMES_ONLY.includes(locale) ? 'long' : 'short';
  const bare = month => ({ monthNumber: month });
  const whole = month => ({ dayFirst: packDate(2024, month) });
  const day = month => ({ dayFirst: packDate(2024, month, 13 + month) });
  for (const [options, periodOf] of [
    [{ month: 'long' }, bare],
    [{ month: 'long', year: 'numeric' }, whole],
    [{ month: short, year: 'numeric' }, whole],
    [{ day: 'numeric', month: short, year: 'numeric' }, day],
    [{ dateStyle: 'long' }, day],
    [{ dateStyle: 'full' }, day],
  ]) {
    const { format } = new Intl.DateTimeFormat(locale, {
      ...options,
      calendar: 'gregory',
    });
    for (const month of range(1, 13)) {
      const text = format(new Date(2024, month - 1, 13 + month));
      expect({ [text]: readPeriod(text) }).toMatchObject({
        [text]: periodOf(month),
      });
    }
  }
});
