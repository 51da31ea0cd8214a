import type { RequestHandler } from 'express';
import { badBody, bodyBytes, SMALL_BODY_BYTES } from './bodyBytes';

/** Reads the fields of a form on one of this server's own pages. */
export const formBody: RequestHandler[] = [
  bodyBytes('application/x-www-form-urlencoded', SMALL_BODY_BYTES),
  (request, _response, next) => {
    // Unlike JSON, a form can be posted by any site through its visitors.
    if (request.get('Sec-Fetch-Site') === 'cross-site') {
      throw badBody('The form is on another site.');
    }
    request.body = Object.fromEntries(new URLSearchParams(`${request.body}`));
    next();
  },
];
