import type { Account } from '@monthcast/domain';
import type { Api } from '../../services/api/client';
import { ApiFailure, failedWith } from '../../services/api/failure';
import { MESSAGES } from '../../services/api/wording';
import { askStore, askStoreBriefly } from '../../services/askStore';
import type {
  PurchaseResult,
  StoreReceipt,
  StoreStatus,
} from '../../services/types';
import { isReceiptDue, pendingSince, summarize } from '../../sync/receipts';
import { Refusal } from '../../utils/refusal';
import { selectSubscription } from '../selectors/sync';
import {
  accountRefreshed,
  expiryPassed,
  paymentAwaited,
  purchaseBegun,
  purchaseSettled,
  receiptHandled,
} from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { requireAccount } from './connection';
import { deviceTime, stampTime } from './time';

const isRejection = (error: unknown): boolean =>
  failedWith(error, 'RECEIPT_INVALID', 'RECEIPT_IN_USE');

const noteHandled =
  (status: StoreStatus | null, account: Account): AppThunk =>
  dispatch => {
    const handledAt = dispatch(deviceTime());
    dispatch(
      receiptHandled(
        status && { summary: summarize(status, account), handledAt },
      ),
    );
  };

/**
 * The server confirms a receipt, and only then is it acknowledged. It is noted
 * as handled last of all, so the next sync repeats whatever was cut short.
 */
const sendReceipt =
  (
    api: Api,
    buyer: Account,
    { platform, receipt }: StoreReceipt,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const status = await askStoreBriefly(services, store =>
      store.getStatus(buyer.id),
    ).catch(() => null);
    try {
      const { account } = await api.confirmReceipt({ platform, receipt });
      dispatch(accountRefreshed(account));
      await askStoreBriefly(services, async store =>
        store.acknowledge?.(receipt),
      ).then(
        () => dispatch(noteHandled(status, account)),
        () => dispatch(receiptHandled(null)),
      );
    } catch (error) {
      if (isRejection(error)) {
        dispatch(noteHandled(status, buyer));
      }
      throw error;
    }
  };

/** A purchase stays open until the server has accepted or rejected it. */
export const settlePurchase =
  (api: Api, buyer: Account, result: PurchaseResult): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      if (result.status === 'purchased') {
        await dispatch(sendReceipt(api, buyer, result));
      }
      if (result.status === 'pending') {
        const since = dispatch(deviceTime());
        dispatch(paymentAwaited({ accountId: buyer.id, since }));
      }
      dispatch(purchaseSettled(buyer.id));
    } catch (error) {
      if (isRejection(error)) {
        dispatch(purchaseSettled(buyer.id));
        throw error;
      }
      throw error instanceof ApiFailure && error.code !== 'UNAUTHENTICATED'
        ? new Refusal(MESSAGES.purchaseUnconfirmed)
        : error;
    }
  };

/**
 * An adapter without `acknowledge` may ask for a password to restore. It is
 * called only when sync depends on it, and a user who declines is left alone.
 */
const resendReceipt =
  (api: Api, account: Account, status: StoreStatus): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const { id, subscriptionActive } = account;
    if (subscriptionActive && !services.billing?.acknowledge) {
      dispatch(purchaseSettled(id));
      return;
    }
    dispatch(purchaseBegun(id));
    const ask = subscriptionActive ? askStoreBriefly : askStore;
    const result = await ask(services, store => store.restore(id));
    if (result.status === 'cancelled') {
      dispatch(noteHandled(status, account));
    }
    await dispatch(settlePurchase(api, account, result));
  };

/** Tells the server what the store has done since the last receipt. */
const followStore =
  (api: Api, account: Account): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const { id } = account;
    const status = await askStoreBriefly(services, store =>
      store.getStatus(id),
    );
    const { saved } = getState().sync;
    const now = dispatch(deviceTime());
    dispatch(
      paymentAwaited({
        accountId: id,
        since: pendingSince(saved, status, now),
      }),
    );
    if (!status.active) {
      dispatch(purchaseSettled(id));
      dispatch(receiptHandled(null));
    } else if (
      saved.buyerIds.includes(id) ||
      isReceiptDue(saved, status, account, now)
    ) {
      await dispatch(resendReceipt(api, account, status));
    }
  };

/** The subscription counts as active, though its expiry has passed. */
export const isOverdue = (): AppThunk<boolean> => (dispatch, getState) => {
  const { active, expiresAt } = selectSubscription(getState());
  return active && (expiresAt ?? Infinity) <= dispatch(stampTime());
};

/** Learns of a purchase, lapse or cloud reset that happened elsewhere. */
export const refreshAccount =
  (api: Api): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { id } = requireAccount(getState());
    if (dispatch(isOverdue())) {
      dispatch(expiryPassed());
    }
    const { account } = await api.getAccount();
    // Keychain and storage are written apart, so a crash can part them.
    if (account.id !== id) {
      throw new ApiFailure('UNAUTHENTICATED');
    }
    dispatch(accountRefreshed(account));
    await dispatch(followStore(api, account)).catch(error => {
      // Trouble with the store matters only to someone who waits on a purchase.
      const ofStore = error instanceof Refusal || isRejection(error);
      if (!ofStore || selectSubscription(getState()).unconfirmed) {
        throw error;
      }
    });
  };
