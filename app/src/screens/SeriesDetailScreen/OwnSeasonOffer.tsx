import React from 'react';
import { OfferCard } from '../../components/OfferCard';
import { PatternChart } from '../../components/PatternChart';
import { useEdit } from '../../hooks/useEdit';
import { usePatternEffect } from '../../hooks/usePatternEffect';
import { restorePattern, setPattern } from '../../series/pattern';
import { wordPatternSet } from '../../series/patternWording';
import type { SeriesProps } from '../../types/navigation';
import { whyDropPattern } from './offerWording';

interface OwnSeasonOfferProps extends SeriesProps {
  onDecline: () => void;
}

/** For a series with a yearly pattern, once it has the months for a season. */
export const OwnSeasonOffer: React.FC<OwnSeasonOfferProps> = ({
  doc,
  onDecline,
}) => {
  const edit = useEdit(doc.series.id);
  const effect = usePatternEffect(doc, 'none');
  const accept = () =>
    edit(setPattern('none'), {
      message: wordPatternSet('none'),
      undo: restorePattern,
    });
  return effect ? (
    <OfferCard
      icon="calendar-days"
      title="Remove the yearly pattern?"
      reason={whyDropPattern(doc, effect.forecast.fit)}
      acceptLabel="Remove it"
      declineLabel="Keep it"
      onAccept={accept}
      onDecline={onDecline}>
      <PatternChart effect={effect} />
    </OfferCard>
  ) : null;
};
