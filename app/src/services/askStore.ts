import { Refusal } from '../utils/refusal';
import { MESSAGES } from './api/wording';
import type { BillingService, Services } from './types';

const BRIEF_WAIT_MS = 5000;

type Question<Answer> = (store: BillingService) => Promise<Answer>;

/** Any failure of the store becomes a `Refusal`. */
export const askStore = async <Answer>(
  { billing }: Services,
  ask: Question<Answer>,
): Promise<Answer> => {
  if (!billing) {
    throw new Refusal(MESSAGES.noBilling);
  }
  return ask(billing).catch(() => {
    throw new Refusal(MESSAGES.storeUnavailable);
  });
};

/** For a question that sync waits on, and that the user has no part in. */
export const askStoreBriefly = <Answer>(
  services: Services,
  ask: Question<Answer>,
): Promise<Answer> =>
  askStore(
    services,
    store =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(reject, BRIEF_WAIT_MS);
        ask(store)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
  );
