import React from 'react';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { blendOfferSteps, type TypicalMiss } from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useOffer } from '../../hooks/useOffer';
import { useSteps } from '../../hooks/useSteps';
import { changeSeries } from '../../series/edits';
import { inputKeyOf, requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import {
  formatPercent,
  formatRounded,
  withUnit,
} from '../../utils/formatNumber';
import { OfferCard } from '../OfferCard';

export const formatMiss = (
  { miss, missPct }: TypicalMiss,
  unit: string,
): string =>
  missPct === null
    ? withUnit(formatRounded(miss), unit)
    : formatPercent(missPct);

/** Shown only where Blend did clearly better on the series' own recent past. */
export const BlendOffer: React.FC<SeriesProps> = ({ doc }) => {
  const { allowed, decline } = useOffer('blend', doc);
  const { id, technique, unit } = doc.series;
  const edit = useEdit(id);
  const offer = useSteps(
    blendOfferSteps,
    allowed && technique !== 'blend' ? requestOf(doc) : null,
    inputKeyOf(doc),
  );
  if (!offer) {
    return null;
  }
  const accept = () =>
    edit(changeSeries({ technique: 'blend' }), {
      message: 'This series now uses Blend',
      undo: () => changeSeries({ technique }),
    });
  return (
    <OfferCard
      icon="wand-magic-sparkles"
      title="Try Blend?"
      reason={`Blend did better on your recent months: it usually missed by ${formatMiss(offer.blend, unit)}, and ${TECHNIQUE_NAMES[technique]} by ${formatMiss(offer.current, unit)}.`}
      acceptLabel="Use Blend"
      onAccept={accept}
      onDecline={decline}
    />
  );
};
