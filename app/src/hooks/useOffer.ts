import { selectMayOffer } from '../store/selectors/offers';
import type { OfferName } from '../store/slices/declinedOffersSlice';
import { declineOffer } from '../store/thunks/offers';
import type { SeriesDoc } from '../types/seriesDoc';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';
import { useSnackbar } from './useSnackbar';

export const DECLINED_MESSAGE = 'Offer hidden. The choice stays in Tuning.';

/** Whether an offer may be made for a series, and the way to decline it. */
export const useOffer = (offer: OfferName, doc: SeriesDoc) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const hide = () => dispatch(declineOffer(offer, [doc.series.id]));
  return {
    allowed: useAppSelector(selectMayOffer)(offer, doc),
    declined: useAppSelector(state =>
      state.declinedOffers[offer].includes(doc.series.id),
    ),
    /** Declines without a word. */
    hide,
    decline: () => {
      const undo = hide();
      showSnackbar(DECLINED_MESSAGE, () => dispatch(undo));
    },
  };
};
