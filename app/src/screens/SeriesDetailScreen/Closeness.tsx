import React from 'react';
import { AppText } from '../../components/AppText';
import { MIN_SCORED, typicalMissSteps, type TypicalMiss } from '../../forecast';
import { useSteps } from '../../hooks/useSteps';
import { inputKeyOf, requestOf } from '../../series/forecastInput';
import { savedRecordOf } from '../../series/review/record';
import type { SeriesProps } from '../../types/navigation';
import { formatMiss } from '../../utils/formatMiss';
import { countOf } from '../../utils/formatNumber';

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
  const { unit } = doc.series;
  const record = savedRecordOf([{ doc, factor: 1 }]);
  const saved = record && record.months.length >= MIN_SCORED ? record : null;
  const miss = useSteps(
    typicalMissSteps,
    saved ? null : requestOf(doc),
    inputKeyOf(doc),
  );
  return (
    <AppText>
      {saved
        ? `What was forecast for ${countOf(saved.months.length, 'recent month')} ${saved.miss === 0 ? 'matched each one' : `missed by ${formatMiss(saved, unit)} on average`}.`
        : wordCloseness(miss, unit)}
    </AppText>
  );
};
