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
  'Maerz 2024',
  '2024 MAR',
  '2024M3',
  'март 2024 г.',
  'мар.24',
  'березень 2024 року',
  'ΜΑΡΤΙΟΣ 2024',
  '2024年3月',
  '2024年03月度',
  '２０２４年３月',
  '24年3月',
  '2024년 3월',
  'Tháng 3 2024',
  'Tháng 03/2024',
  'thang 3 nam 2024',
  'مارس ٢٠٢٤',
  '۲۰۲۴/۰۳',
  'मार्च २०२४',
  'มีนาคม พ.ศ. ๒๕๖๗',
  'มี.ค.-67',
  'มี.ค.-24',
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
  'Thurs 31/10/2024',
  'Do., 31.10.2024',
  '2024-10-31, Thursday',
  '31 EKİM 2024 Perşembe',
  'чт, 31.10.2024 г.',
  '24年10月31日',
  '2024年10月31日(木) 23:59',
  '2024년 10월 31일 오후 11:59',
  'ngày 31 tháng 10 năm 2024',
  '٣١/١٠/٢٠٢٤ ٢٣:٥٩',
])('reads %s as the day that it names', text => {
  expect(spelled(text)).toBe('31 October 2024');
});

test.each([
  'Sept 2025',
  'Sep 2025(p)',
  'Sep. 2025 (r)',
  'Sep 2025 p',
  'Sep 2025p',
  '2025 SEP p',
  'Sep-25 (P)',
  '2025M09 [p] [note 3]',
  '2025-09 [note 3]',
  '2025-09p',
  'Sep 2025*',
  'Sep 2025¹',
  'Sep 2025 (2)',
  'September 2025 (provisional)',
  '2025年9月(p)',
])('reads %s as September, whatever its footnote', text => {
  expect(spelled(text)).toBe('September 2025');
});

test.each([
  ['KASIM', 11],
  ['ŞUB', 2],
  ['ابريل', 4],
  ['फरवरी', 2],
  ['3月', 3],
  ['Tháng 12', 12],
  ['červen', 6],
  ['Sep (p)', 9],
])('reads %s as a calendar month without a year', (text, monthNumber) => {
  expect(readPeriod(text)).toEqual({
    kind: 'bareMonth',
    monthNumber,
    numbered: false,
  });
});

test.each([2000, 2024])('reads 29 February %d', year => {
  expect(spelled(`${year}-02-29`)).toBe(`29 February ${year}`);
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
  '2023-02-29',
  '29 Feb 2100',
  '2024年13月',
  '3月5日',
  '3月5',
  '2024年3月期',
  '令和6年3月',
  '113年3月',
  '2024年1月1日～2024年3月31日',
  'Tháng 13 2024',
  'Sep 2025 (units)',
  'Sep 2025 (F)',
  'Set (2)',
  'Set P',
  '2025 p',
  'Hazi 2024',
  'Disc 12',
  'Avg 2024',
  'Sub',
  'Mac',
  'Nobel 2024',
  'No. V',
  'studeni 2024',
])('does not take %s for a date', text => {
  expect(readPeriod(text)).toBeNull();
});
