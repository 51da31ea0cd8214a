// The app's text runs left to right. Arabic digits, and Arabic or Hebrew words,
// turn the dashes, signs and spaces around them the other way, so that 10–20
// shows as 20–10. An invisible mark on each side of them stops that.

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const RIGHT_TO_LEFT_SCRIPT = /[\u0590-\u08FF]/;

export const withoutDirectionMarks = (text: string): string =>
  text.replace(DIRECTION_MARKS, '');

const betweenMarks = (text: string): string =>
  LEFT_TO_RIGHT_MARK + text + LEFT_TO_RIGHT_MARK;

/** A number that moves nothing around it, with any sign on its left. */
export const isolateNumber = (text: string): string =>
  RIGHT_TO_LEFT_SCRIPT.test(text)
    ? betweenMarks(withoutDirectionMarks(text))
    : text;

/** A date that moves nothing around it, with its parts in its script's order. */
export const isolateDate = (text: string): string =>
  RIGHT_TO_LEFT_SCRIPT.test(text)
    ? betweenMarks(RIGHT_TO_LEFT_MARK + text)
    : text;
