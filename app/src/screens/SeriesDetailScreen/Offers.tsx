import React from 'react';
import { BlendOffer } from '../../components/BlendOffer';
import { useOffer } from '../../hooks/useOffer';
import { hasPattern } from '../../series/pattern';
import { hasMonthsForSeason, isNewToSeason } from '../../series/patternOffer';
import type { SeriesProps } from '../../types/navigation';
import { OwnSeasonNotice } from './OwnSeasonNotice';
import { OwnSeasonOffer } from './OwnSeasonOffer';
import { PatternOffer } from './PatternOffer';
import { useOfferedPattern } from './useOfferedPattern';

/** One offer at a time. The season comes first, as it bears on Blend's lead. */
export const Offers: React.FC<SeriesProps> = ({ doc }) => {
  const pattern = useOfferedPattern(doc);
  const ownSeason = useOffer('ownSeason', doc);
  if (pattern === undefined) {
    return null;
  }
  if (pattern !== null) {
    return <PatternOffer doc={doc} pattern={pattern} />;
  }
  if (ownSeason.allowed && hasPattern(doc) && hasMonthsForSeason(doc)) {
    return <OwnSeasonOffer doc={doc} onDecline={ownSeason.decline} />;
  }
  return (
    <>
      {ownSeason.allowed && isNewToSeason(doc) && (
        <OwnSeasonNotice doc={doc} onDismiss={ownSeason.hide} />
      )}
      <BlendOffer doc={doc} />
    </>
  );
};
