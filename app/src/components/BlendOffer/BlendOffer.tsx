import React from 'react';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { blendOfferSteps, settingsOnSwitch } from '../../forecast';
import { useOffer } from '../../hooks/useOffer';
import { useSteps } from '../../hooks/useSteps';
import { useSwitchTechnique } from '../../hooks/useSwitchTechnique';
import { inputKeyOf, requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { formatMiss } from '../../utils/formatMiss';
import { OfferCard } from '../OfferCard';

/** Shown only where Blend did clearly better on the series' own recent past. */
export const BlendOffer: React.FC<SeriesProps> = ({ doc }) => {
  const { allowed, decline } = useOffer('blend', doc);
  const { technique, unit } = doc.series;
  const switchTechnique = useSwitchTechnique(doc);
  const offer = useSteps(
    blendOfferSteps,
    allowed && technique !== 'blend' ? requestOf(doc) : null,
    inputKeyOf(doc),
  );
  if (!offer) {
    return null;
  }
  const accept = () =>
    switchTechnique(settingsOnSwitch(requestOf(doc), 'blend'));
  return (
    <OfferCard
      icon="wand-magic-sparkles"
      title="Try Blend?"
      reason={`Blend did better on your recent months: on average it missed by ${formatMiss(offer.blend, unit)}, and ${TECHNIQUE_NAMES[technique]} by ${formatMiss(offer.current, unit)}.`}
      acceptLabel="Use Blend"
      onAccept={accept}
      onDecline={decline}
    />
  );
};
