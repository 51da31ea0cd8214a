import { range } from 'es-toolkit';
import { fold } from '../../../app/src/tables/cells/cell';
import {
  partsOfDate,
  withoutFillers,
} from '../../../app/src/tables/cells/dateParts';

type Field = 'month' | 'weekday';

/** With any letters that a date joins to the name, as in "d’abril". */
const nameIn = (parts: Intl.DateTimeFormatPart[], field: Field): string => {
  const at = parts.findIndex(({ type }) => type === field);
  const before = parts[at - 1]?.value.match(/[\p{L}’]*$/u) ?? '';
  const after = parts[at + 1]?.value.match(/^[\p{L}\p{M}]*/u) ?? '';
  return `${before}${parts[at].value}${after}`;
};

/** Wide and abbreviated, standing alone and within a date. Numbers are not names. */
const namesOf = (locale: string, field: Field, time: number): string[][] =>
  (['long', 'short'] as const)
    .flatMap((width): Intl.DateTimeFormatOptions[] => [
      { [field]: width },
      { month: 'long', year: 'numeric', [field]: width },
      { day: 'numeric', month: 'long', year: 'numeric', [field]: width },
    ])
    .map(options =>
      new Intl.DateTimeFormat(locale, {
        ...options,
        calendar: 'gregory',
        numberingSystem: 'latn',
        timeZone: 'UTC',
      }).formatToParts(time),
    )
    .map(parts => nameIn(parts, field))
    .filter(name => !/\d/.test(name))
    .map(name => partsOfDate(fold(name)));

export const monthNamesIn = (locale: string, monthNumber: number): string[] =>
  namesOf(locale, 'month', Date.UTC(2024, monthNumber - 1)).map(parts =>
    withoutFillers(parts).join(' '),
  );

export const weekdayNamesIn = (locale: string): string[] =>
  range(1, 8)
    .flatMap(day => namesOf(locale, 'weekday', Date.UTC(2024, 0, day)))
    .map(parts => parts.join(' '));
