import type { Asking, Question, Refusal, RefusalCode } from './types';

/** Ends a reading from any depth. It never leaves this folder. */
export class Halt extends Error {
  readonly outcome: Refusal | Asking;

  constructor(outcome: Refusal | Asking) {
    super(outcome.status);
    this.outcome = outcome;
  }
}

export const refusal = (code: RefusalCode, message: string): Refusal => ({
  status: 'refused',
  code,
  message,
});

export const refuse = (code: RefusalCode, message: string): Halt =>
  new Halt(refusal(code, message));

export const ask = (question: Question): Halt =>
  new Halt({ status: 'ask', question });

/** What a caught `Halt` carries. Any other error is a bug, and goes on up. */
export const outcomeOf = (error: unknown): Refusal | Asking => {
  if (error instanceof Halt) {
    return error.outcome;
  }
  throw error;
};
