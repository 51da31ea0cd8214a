import { spellDate } from '../wording';
import { readPeriod } from './period';

const spelled = text => {
  const period = readPeriod(text);
  return period && spellDate(period.dayFirst || period.monthFirst);
};

test.each([
  '2024-03',
  '2024/3',
  '2024M03',
  '2024-M03',
  '03/2024',
  '3-2024',
  '03/24',
  'Mar-24',
  "Mar '24",
  'MAR2024',
  '24-Mar',
  '2024 March',
  'Mrz 24',
  'März 2024',
  'mars-24',
  'marzo de 2024',
  'março/2024',
  'mrt. 2024',
  'marzec 2024',
  'marts 2024',
  'maaliskuu 2024',
  'březen 2024',
])('reads %s as a month', text => {
  expect(spelled(text)).toBe('March 2024');
});

test.each([
  '2024-10-31',
  '2024/10/31',
  '31.10.2024',
  '31. 10. 2024',
  '10/31/24',
  '31-Oct-24',
  '31OCT2024',
  'October 31st, 2024',
  '31 de octubre de 2024',
  '31 ottobre 2024',
  '31 października 2024 r.',
  'Thursday, October 31, 2024',
  'Thu, 31 Oct 2024 23:59:59 GMT',
  '2024-10-31T23:59:59.999-11:00',
  'Oct 31, 2024 11:10:11 PM PST',
  '31.10.2024 09.30.00',
  '31/10/2024 à 23h59',
  '2024-10-31 - 2024-11-06',
])('reads %s as the day that it names', text => {
  expect(spelled(text)).toBe('31 October 2024');
});

test('reads a part of a month as its first day', () => {
  expect(spelled('Jan 1-12, 2026')).toBe('1 January 2026');
});

test.each([
  '2024-13',
  '2024-04-31',
  '32/01/2024',
  'Jan 1850',
  'Jan - Dec 2024',
  'Jan 2024 - Dec 2024',
  '2024-01-01 - 2024-03-31',
  'Total Jan 2024',
  'Marketing 2024',
  'Q1 2024',
  '17:54:19',
  '1.2.3',
])('does not take %s for a date', text => {
  expect(readPeriod(text)).toBeNull();
});
