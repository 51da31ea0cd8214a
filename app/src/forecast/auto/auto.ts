import type { Steps } from '@monthcast/domain';
import type { CleanHistory, Model } from '../model';
import { chooseFamily } from './choice';
import { refitHoltWinters, refitSma } from './refit';
import { trialSteps } from './trial';

/** Picks a family in a trial on held-out months, then refits it on them all. */
export function* autoSteps(history: CleanHistory): Steps<Model> {
  const trial = yield* trialSteps(history);
  const choice = { ...trial, ...chooseFamily(trial.heldOutMae, history) };
  const model =
    choice.family === 'sma'
      ? yield* refitSma(history.values)
      : yield* refitHoltWinters(history.values, choice.family === 'seasonal');
  return { ...model, choice };
}
