import type { RequestHandler } from 'express';
import readBody, { type RawBodyError } from 'raw-body';
import { ApiError } from '../services/apiError';

export const SMALL_BODY_BYTES = 4 * 1024;

export const badBody = (reason: string) => new ApiError('BAD_REQUEST', reason);

/** Reads a body of this media type, and leaves it as bytes. */
export const bodyBytes =
  (mediaType: string, limit: number): RequestHandler =>
  async (request, _response, next) => {
    if (!request.is(mediaType)) {
      throw badBody(`Send a body of type ${mediaType}.`);
    }
    const encoding = request.get('Content-Encoding');
    if (encoding && encoding.toLowerCase() !== 'identity') {
      throw badBody('The body must not be compressed.');
    }
    // Express's own readers wait for the end of a body before they refuse it.
    request.body = await readBody(request, {
      limit,
      length: request.get('Content-Length'),
    }).catch(({ type }: RawBodyError) => {
      throw type === 'entity.too.large'
        ? new ApiError('TOO_LARGE', `The body is larger than ${limit} bytes.`)
        : badBody('The body did not arrive whole.');
    });
    next();
  };
