import { toPlainText } from '@monthcast/domain';
import { ENGLISH_MONTHS } from './cells/monthNames';
import { dayOf, monthOf, type PackedDate } from './cells/packedDate';
import type { Place } from './types';

/** Plain text of at most `length` characters, with no emoji cut in half. */
export const shorten = (text: string, length: number): string => {
  const plain = toPlainText(text);
  return plain.length <= length
    ? plain
    : `${toPlainText(plain.slice(0, length - 1))}…`;
};

export const quote = (text: string): string => `“${shorten(text, 40)}”`;

export const unreadable = (name: string, cause: string): string =>
  `${quote(name)} can’t be read. ${cause}`;

export const spellPlace = ({ row, text }: Place): string =>
  `Row ${row}: ${quote(text)}`;

export const spellMonth = (index: number): string =>
  `${ENGLISH_MONTHS[index % 12]} ${Math.floor(index / 12)}`;

export const spellDate = (date: PackedDate): string =>
  `${dayOf(date) || ''} ${spellMonth(monthOf(date))}`.trim();

export const spellCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const joinParts = (parts: readonly string[]): string =>
  parts.filter(Boolean).join(' - ');
