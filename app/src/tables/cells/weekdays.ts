import { partsOfDate } from './dateParts';
import names from './monthNames.generated.json';

let weekdays: Set<string> | undefined;

const isWeekday = (words: string[]): boolean =>
  (weekdays ??= new Set(names.weekdays.split('|'))).has(
    partsOfDate(words.join(' ')).join(' '),
  );

const MOST_WORDS = 2;

/** What a folded text holds besides a weekday at its start or end, if it has one. */
export const besideWeekday = (text: string): string | null => {
  const words = text.split(' ');
  for (let count = Math.min(MOST_WORDS, words.length - 1); count > 0; count--) {
    if (isWeekday(words.slice(0, count))) {
      return words.slice(count).join(' ');
    }
    if (isWeekday(words.slice(-count))) {
      return words.slice(0, -count).join(' ').replace(/,$/, '');
    }
  }
  return null;
};
