import { difference } from 'es-toolkit';
import {
  declinedOffersChanged,
  type OfferName,
} from '../slices/declinedOffersSlice';
import { rowOf } from '../table';
import type { AppThunk } from '../types';

/** Returns the thunk that undoes it. Series that are gone are forgotten. */
export const declineOffer =
  (offer: OfferName, ids: readonly string[]): AppThunk<AppThunk> =>
  (dispatch, getState) => {
    const declinedIds = () => getState().declinedOffers[offer];
    const store = (all: string[]) =>
      dispatch(declinedOffersChanged({ [offer]: all }));
    const added = difference(ids, declinedIds());
    if (added.length > 0) {
      const { series } = getState();
      store([...declinedIds().filter(id => rowOf(series, id)), ...added]);
    }
    return () => {
      store(difference(declinedIds(), added));
    };
  };
