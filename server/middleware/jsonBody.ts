import { isUtf8 } from 'node:buffer';
import { raw, type RequestHandler } from 'express';
import { ApiError } from '../services/apiError';

const JSON_TYPE = 'application/json';
const SMALL_BODY_BYTES = 4 * 1024;
/** No request needs more than three. */
const MAX_DEPTH = 8;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\[]{}');

const badBody = (reason: string) => new ApiError('BAD_REQUEST', reason);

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
export const jsonBytes = (limit: number): RequestHandler => {
  const read = raw({ type: JSON_TYPE, limit, inflate: false });
  const tooLarge = () =>
    new ApiError('TOO_LARGE', `The body is larger than ${limit} bytes.`);
  const explain = ({ type }: { type?: string }) => {
    switch (type) {
      case 'entity.too.large':
        return tooLarge();
      case 'encoding.unsupported':
        return badBody('The body must not be compressed.');
      default:
        return badBody('The body did not arrive whole.');
    }
  };

  return (request, response, next) => {
    // The reader would wait for all of it before saying so.
    if (Number(request.get('Content-Length')) > limit) {
      throw tooLarge();
    }
    if (!request.is(JSON_TYPE)) {
      throw badBody(`Send a body of type ${JSON_TYPE}.`);
    }
    read(request, response, error =>
      // A caller who has already hung up leaves neither an error nor a body.
      next(error || !request.body ? explain(error ?? {}) : undefined),
    );
  };
};

/** Reads and parses a JSON body, or refuses it with the cause. */
export const jsonBody = (limit = SMALL_BODY_BYTES): RequestHandler[] => [
  jsonBytes(limit),
  (request, _response, next) => {
    request.body = parseJson(request.body);
    next();
  },
];
