import React from 'react';
import { OfferCard } from '../../components/OfferCard';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { DECLINED_MESSAGE } from '../../hooks/useOffer';
import { useOverlay } from '../../hooks/useOverlay';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectImportOffers } from '../../store/selectors/offers';
import { declineImportOffer } from '../../store/thunks/importOffer';
import { countOf } from '../../utils/formatNumber';
import { ImportOfferSheet } from './ImportOfferSheet';

/** A card, since a sheet that opened by itself would cover the import's Undo. */
export const ImportOfferCard: React.FC = () => {
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const offers = useScreenSelector(selectImportOffers);
  const decline = () => {
    const ids = offers.map(({ doc }) => doc.series.id);
    const undo = dispatch(declineImportOffer(ids));
    showSnackbar(DECLINED_MESSAGE, () => dispatch(undo));
  };
  return offers.length === 0 ? null : (
    <OfferCard
      icon="calendar-days"
      title="Use a yearly pattern?"
      reason={countOf(
        offers.length,
        'imported series is too short for a season, but its months fit a yearly pattern.',
        'imported series are too short for a season, but their months fit a yearly pattern.',
      )}
      acceptLabel="Review"
      onAccept={() => open(<ImportOfferSheet />)}
      onDecline={decline}
    />
  );
};
