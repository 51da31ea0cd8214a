import type { Asking, Question, Refused, RefusedCode } from './types';

/** Ends a reading from any depth. It never leaves this folder. */
export class Halt extends Error {
  readonly outcome: Refused | Asking;

  constructor(outcome: Refused | Asking) {
    super(outcome.status);
    this.outcome = outcome;
  }
}

export const refused = (code: RefusedCode, message: string): Refused => ({
  status: 'refused',
  code,
  message,
});

export const refuse = (code: RefusedCode, message: string): Halt =>
  new Halt(refused(code, message));

export const ask = (question: Question): Halt =>
  new Halt({ status: 'ask', question });

/** What a caught `Halt` carries. Any other error is a bug, and goes on up. */
export const outcomeOf = (error: unknown): Refused | Asking => {
  if (error instanceof Halt) {
    return error.outcome;
  }
  throw error;
};
