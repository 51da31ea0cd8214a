import React from 'react';
import { Notice } from '../../components/Notice';
import { OfferCard } from '../../components/OfferCard';
import { PatternChart } from '../../components/PatternChart';
import { useEdit } from '../../hooks/useEdit';
import { useOffer } from '../../hooks/useOffer';
import { usePatternEffect } from '../../hooks/usePatternEffect';
import { isBorrowed, restorePattern, setPattern } from '../../series/pattern';
import type { PatternTrial } from '../../series/patternEffect';
import { wordExposure, wordPatternSet } from '../../series/patternWording';
import { whyPattern } from './offerWording';

export const PatternOffer: React.FC<PatternTrial> = ({ doc, pattern }) => {
  const edit = useEdit(doc.series.id);
  const { decline } = useOffer('pattern', doc);
  const effect = usePatternEffect(doc, pattern);
  if (!effect) {
    return null;
  }
  // The pattern that the card shows, even if a newer one is on its way.
  const accept = () =>
    edit(setPattern(effect.pattern), {
      message: wordPatternSet(effect.pattern),
      undo: restorePattern,
    });
  return (
    <OfferCard
      icon="calendar-days"
      title={
        isBorrowed(effect.pattern)
          ? 'Borrow a yearly pattern?'
          : 'Use its yearly pattern?'
      }
      reason={whyPattern(effect)}
      acceptLabel="Use pattern"
      onAccept={accept}
      onDecline={decline}>
      <PatternChart effect={effect} />
      <Notice message={wordExposure([effect])} />
    </OfferCard>
  );
};
