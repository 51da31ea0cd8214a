import { ApiError } from './apiError';
import type { Logger } from './types';

interface Failure {
  name?: string;
  code?: string;
  stack?: string;
  /** Where Sequelize keeps the driver's error. */
  original?: { code?: string };
}

/**
 * Logs an error's kind, code and call stack. Its message is left out, because
 * database, SMTP and store errors quote addresses, values and receipts.
 */
export const logFailure = (logger: Logger, what: string, error: unknown) => {
  const root = error instanceof ApiError ? error.details.cause : error;
  const { name, code, stack = '', original }: Failure = Object(root ?? error);
  const summary = [`${what}:`, name, original?.code ?? code].filter(Boolean);
  const frames = stack.split('\n').filter(line => /^ {4}at /.test(line));
  logger.error([summary.join(' '), ...frames].join('\n'));
};
