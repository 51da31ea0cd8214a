import React from 'react';
import { AppText } from '../../components/AppText';
import { typicalMissSteps, type TypicalMiss } from '../../forecast';
import { useSteps } from '../../hooks/useSteps';
import { inputKeyOf, requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { formatMiss } from '../../utils/formatMiss';

const wordCloseness = (
  miss: TypicalMiss | null | undefined,
  unit: string,
): string => {
  if (!miss) {
    return miss === null
      ? 'It is too early to say how close this forecast tends to be.'
      : 'Checking how close this forecast tends to be…';
  }
  return miss.miss === 0
    ? 'Tried on your recent months, this forecast matched each ordinary one.'
    : `Tried on your recent months, this forecast missed by ${formatMiss(miss, unit)} on average.`;
};

/** The track record in one sentence. MAE and MAPE flatter, as the fit has seen their months. */
export const Closeness: React.FC<SeriesProps> = ({ doc }) => {
  const miss = useSteps(typicalMissSteps, requestOf(doc), inputKeyOf(doc));
  return <AppText>{wordCloseness(miss, doc.series.unit)}</AppText>;
};
