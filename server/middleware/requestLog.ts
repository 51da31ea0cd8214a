import type { Request, RequestHandler, Response } from 'express';
import morgan from 'morgan';
import type { Context } from '../services/types';

/** Logs the route that matched, and nothing that the caller wrote. */
export const logRequests = ({ logger }: Context): RequestHandler =>
  morgan<Request, Response>(
    (tokens, request, response) =>
      [
        tokens.date(request, response, 'iso'),
        request.method,
        request.route?.path ?? '-',
        tokens.status(request, response) ?? 'aborted',
        `${tokens['response-time'](request, response, 1) ?? '-'} ms`,
      ].join(' '),
    { stream: { write: line => logger.info(line.trimEnd()) } },
  );
