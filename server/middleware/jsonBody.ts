import { isUtf8 } from 'node:buffer';
import { json, type RequestHandler } from 'express';
import { ApiError } from '../services/apiError';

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

/** Runs before parsing, so that nothing ever walks a deep value. */
const inspect = (bytes: Buffer, charset: string) => {
  if (charset !== 'utf-8' || !isUtf8(bytes)) {
    throw badBody('The body is not UTF-8.');
  }
  if (isTooDeep(bytes)) {
    throw badBody(`The body is nested more than ${MAX_DEPTH} levels deep.`);
  }
};

const REASONS: Record<string, string> = {
  'entity.parse.failed': 'The body is not a valid JSON object.',
  'charset.unsupported': 'The body is not UTF-8.',
  'encoding.unsupported': 'The body must not be compressed.',
};

/** Reads a JSON body, or refuses it with the cause. */
export const jsonBody = (limit = SMALL_BODY_BYTES): RequestHandler => {
  const parse = json({
    limit,
    inflate: false,
    verify: (_request, _response, bytes, charset) => inspect(bytes, charset),
  });
  const tooLarge = () =>
    new ApiError('TOO_LARGE', `The body is larger than ${limit} bytes.`);
  const explain = ({ type = '' }: { type?: string }) =>
    type === 'entity.too.large'
      ? tooLarge()
      : badBody(REASONS[type] ?? 'The body did not arrive whole.');

  return (request, response, next) => {
    // The parser would wait for all of it before saying so.
    if (Number(request.get('Content-Length')) > limit) {
      throw tooLarge();
    }
    if (!request.is('application/json')) {
      throw badBody('Send a body of type application/json.');
    }
    parse(request, response, error =>
      next(!error || error instanceof ApiError ? error : explain(error)),
    );
  };
};
