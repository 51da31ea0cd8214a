import type { Api } from '../../services/api/client';
import { ApiFailure, failedWith } from '../../services/api/failure';
import { MESSAGES } from '../../services/api/wording';
import type {
  BillingService,
  PurchaseResult,
  Services,
} from '../../services/types';
import { Refusal } from '../../utils/refusal';
import { accountRefreshed, purchaseSettled } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { requireAccount } from './connection';

export const askStore = async <Answer>(
  { billing }: Services,
  ask: (store: BillingService) => Promise<Answer>,
): Promise<Answer> => {
  if (!billing) {
    throw new Refusal(MESSAGES.noBilling);
  }
  return ask(billing).catch(() => {
    throw new Refusal(MESSAGES.storeUnavailable);
  });
};

/** The subscription that the store already holds for the account, if any. */
const findPurchase = async (
  store: BillingService,
  accountId: string,
): Promise<PurchaseResult | null> =>
  (await store.getStatus(accountId)).active ? store.restore(accountId) : null;

/** A purchase stays open until the server has accepted or rejected it. */
export const settlePurchase =
  (
    api: Api,
    accountId: string,
    result: PurchaseResult | null,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      if (result?.status === 'purchased') {
        const { platform, receipt } = result;
        const { account } = await api.confirmReceipt({ platform, receipt });
        dispatch(accountRefreshed(account));
      }
      dispatch(purchaseSettled(accountId));
    } catch (error) {
      if (failedWith(error, 'RECEIPT_INVALID', 'RECEIPT_IN_USE')) {
        dispatch(purchaseSettled(accountId));
        throw error;
      }
      throw error instanceof ApiFailure && error.code !== 'UNAUTHENTICATED'
        ? new Refusal(MESSAGES.purchaseUnconfirmed)
        : error;
    }
  };

/**
 * Learns of a purchase, lapse or cloud reset that happened elsewhere, and sends
 * the receipt of a purchase that a lost call or a crash left open.
 */
export const refreshAccount =
  (api: Api): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const { id } = requireAccount(getState());
    const { account } = await api.getAccount();
    // Keychain and storage are written apart, so a crash can part them.
    if (account.id !== id) {
      throw new ApiFailure('UNAUTHENTICATED');
    }
    dispatch(accountRefreshed(account));
    if (getState().sync.saved.buyerIds.includes(id)) {
      const result = account.subscriptionActive
        ? null
        : await askStore(services, store => findPurchase(store, id));
      await dispatch(settlePurchase(api, id, result));
    }
  };
