import type { Api } from '../../services/api/client';
import { MESSAGES } from '../../services/api/wording';
import { askStore } from '../../services/askStore';
import type { BillingService, PurchaseResult } from '../../services/types';
import { Refusal } from '../../utils/refusal';
import { selectSubscription } from '../selectors/sync';
import { purchaseBegun } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { createCloudThunk, requireAccount } from './connection';
import { settlePurchase } from './entitlement';
import { saveNow } from './storage';
import { syncNow } from './sync';

export type PurchaseOutcome = 'subscribed' | 'pending' | 'cancelled';

type Buy = (
  store: BillingService,
  accountId: string,
) => Promise<PurchaseResult>;

const REFUSALS = {
  failed: MESSAGES.purchaseFailed,
  expired: MESSAGES.subscriptionExpired,
  nothingToRestore: MESSAGES.nothingToRestore,
};

/** It takes a sync's turn, since closing the store's sheet starts one. */
const purchase =
  (api: Api, buy: Buy): AppThunk<Promise<PurchaseResult['status']>> =>
  (dispatch, getState, { services, syncQueue }) => {
    const buyer = requireAccount(getState());
    return syncQueue.run(async () => {
      const result = await askStore(services, async store => {
        dispatch(purchaseBegun(buyer.id));
        await dispatch(saveNow());
        return buy(store, buyer.id);
      });
      await dispatch(settlePurchase(api, buyer, result));
      return result.status;
    });
  };

const createPurchaseThunk = (type: string, buy: Buy) =>
  createCloudThunk<PurchaseOutcome>(
    type,
    async (_, { api, dispatch, getState }) => {
      const status = await dispatch(purchase(api, buy));
      if (status === 'cancelled' || status === 'pending') {
        return status;
      }
      if (status !== 'purchased') {
        throw new Refusal(REFUSALS[status]);
      }
      if (!selectSubscription(getState()).active) {
        throw new Refusal(MESSAGES.subscriptionExpired);
      }
      dispatch(syncNow());
      return 'subscribed';
    },
  );

/** Buys the subscription. The first sync goes on in the background. */
export const subscribe = createPurchaseThunk(
  'subscription/subscribe',
  (store, accountId) => store.purchase(accountId),
);

export const restoreSubscription = createPurchaseThunk(
  'subscription/restore',
  (store, accountId) => store.restore(accountId),
);

export const hasBilling =
  (): AppThunk<boolean> =>
  (_dispatch, _getState, { services }) =>
    services.billing !== null;

/** The yearly price as the store words it. */
export const getPrice = createCloudThunk(
  'subscription/getPrice',
  (_: void, { services }) => askStore(services, store => store.getPrice()),
);
