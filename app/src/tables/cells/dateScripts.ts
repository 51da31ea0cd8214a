import { ENGLISH_MONTHS } from './monthNames';
import { fullYear } from './packedDate';

/** The zeros of Arabic, Persian, nine Indian scripts, Thai and full-width text. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xff10,
];
const OTHER_DIGIT = new RegExp(
  `[${ZEROS.map(zero => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join('')}]`,
  'g',
);

const asciiDigit = (digit: string): string =>
  String(
    ZEROS.map(zero => digit.charCodeAt(0) - zero).find(value => value < 10),
  );

const withAsciiDigits = (text: string): string =>
  text.replace(OTHER_DIGIT, asciiDigit);

/** "3月", "2024年3月" and "2024년 3월 5일", with any weekday or time after the day. */
const EAST_ASIAN =
  /^(?:(\d{4}|\d\d)\s*[年년]\s*)?(\d\d?)\s*[月월][份分度]?(?:\s*(\d\d?)\s*[日号일]\D*(?:\d\d?[:時时시].*)?)?$/;
/** "Tháng 3", "thg 3, 2024" and "ngày 5 tháng 3 năm 2024". */
const VIETNAMESE =
  /(?:ng[aà]y (\d+ ))?\bth(?:[aá]n)?g\s*(\d\d?)\b(?: n[aă]m)?/i;
const THAI_LETTER = /[ก-ฮ]/;
const THAI_ERA = /[พค]\.ศ\./;
/** Thai dates count from 543 BC, and shorten 2567 to 67. */
const BUDDHIST_YEAR = /\b(?:25\d\d|[4-9]\d)\b/;

const nameOf = (month: string): string =>
  ENGLISH_MONTHS[Number(month) - 1] ?? '?';

const fromEastAsian = (text: string): string =>
  text.replace(EAST_ASIAN, (written, year, month, day) => {
    if (!year) {
      return day ? written : nameOf(month);
    }
    return `${fullYear(year)} ${nameOf(month)} ${day ?? ''}`.trim();
  });

const fromVietnamese = (text: string): string =>
  text.replace(VIETNAMESE, (_, day, month) => `${day ?? ''}${nameOf(month)}`);

const fromThai = (text: string): string =>
  THAI_LETTER.test(text)
    ? text
        .replace(THAI_ERA, '')
        .replace(BUDDHIST_YEAR, year =>
          String(2500 + (Number(year) % 100) - 543),
        )
    : text;

// Without its cedilla, the Turkish for "Feb" would be the English "sub".
const fromTurkish = (text: string): string => text.replace(/[şŞ]ub\b/i, 'Feb');

const REWRITES = [
  withAsciiDigits,
  fromEastAsian,
  fromVietnamese,
  fromThai,
  fromTurkish,
];
const MAY_NEED_REWRITING = /[^ -~]|[Tt][Hh](?:an|AN)?[Gg]/;

/** Rewrites what a list of names cannot cover: digits, numbered months and eras. */
export const withWesternSpelling = (text: string): string =>
  MAY_NEED_REWRITING.test(text)
    ? REWRITES.reduce((rewritten, rewrite) => rewrite(rewritten), text)
    : text;
