import { isUtf8 } from 'node:buffer';
import type { RequestHandler } from 'express';
import { badBody, bodyBytes, SMALL_BODY_BYTES } from './bodyBytes';

/** No request needs more than three. */
const MAX_DEPTH = 8;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\[]{}');

const isTooDeep = (bytes: Buffer): boolean => {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < bytes.length && depth <= MAX_DEPTH; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      inString = !inString;
    } else if (inString) {
      index += byte === BACKSLASH ? 1 : 0;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    }
  }
  return depth > MAX_DEPTH;
};

/** Depth is checked on the bytes, so that nothing ever walks a deep value. */
export const parseJson = (bytes: Buffer): unknown => {
  if (!isUtf8(bytes)) {
    throw badBody('The body is not UTF-8.');
  }
  if (isTooDeep(bytes)) {
    throw badBody(`The body is nested more than ${MAX_DEPTH} levels deep.`);
  }
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw badBody('The body is not valid JSON.');
  }
};

/** Reads a JSON body and leaves it as bytes, for `parseJson`. */
export const jsonBytes = (limit: number): RequestHandler =>
  bodyBytes('application/json', limit);

/** Reads and parses a JSON body, or refuses it with the cause. */
export const jsonBody = (limit = SMALL_BODY_BYTES): RequestHandler[] => [
  jsonBytes(limit),
  (request, _response, next) => {
    request.body = parseJson(request.body);
    next();
  },
];
