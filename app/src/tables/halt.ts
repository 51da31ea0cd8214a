import type { Problem, Refused, RefusedCode, Remedy } from './types';

/** Ends a reading from any depth. It never leaves this folder. */
export class Halt extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.status);
    this.problem = problem;
  }
}

export const refused = (code: RefusedCode, message: string): Refused => ({
  status: 'refused',
  code,
  message,
});

export const refuse = (
  code: RefusedCode,
  message: string,
  remedies?: Remedy[],
): Halt => new Halt({ ...refused(code, message), remedies });

export const ask = (message: string, remedies: Remedy[]): Halt =>
  new Halt({ status: 'ask', message, remedies });

/** What a caught `Halt` carries. Any other error is a bug, and goes on up. */
export const problemOf = (error: unknown): Problem => {
  if (error instanceof Halt) {
    return error.problem;
  }
  throw error;
};

/** For work that asks no questions. */
export const refusalOf = (error: unknown): Refused => {
  const problem = problemOf(error);
  if (problem.status === 'ask') {
    throw error;
  }
  return problem;
};
