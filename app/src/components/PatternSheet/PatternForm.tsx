import React, { useState } from 'react';
import { useBulkSave } from '../../hooks/useBulkSave';
import { usePatternEffect } from '../../hooks/usePatternEffect';
import { useRights } from '../../hooks/useRights';
import { isBorrowed, patternOf } from '../../series/pattern';
import type { PatternChoice } from '../../series/patternChange';
import { patternName, wordPatternSet } from '../../series/patternWording';
import { setPatterns } from '../../store/thunks/patterns';
import type { SeriesProps } from '../../types/navigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { PatternChart } from '../PatternChart';
import { PatternFactors } from '../PatternFactors';
import { PatternOptions } from '../PatternOptions';
import { Sheet } from '../Sheet';
import { wordCautions } from './wording';

export const PatternForm: React.FC<SeriesProps> = ({ doc }) => {
  const { isOwner } = useRights(doc);
  const { save, busy, error } = useBulkSave();
  const seriesId = doc.series.id;
  const [picked, setPicked] = useState<PatternChoice | null>(null);
  const choice = picked ?? { pattern: patternOf(doc) };
  const { pattern } = choice;
  const effect = usePatternEffect(doc, pattern);
  const factors = isBorrowed(pattern)
    ? pattern.factors
    : effect?.forecast.factors;

  const footer = (
    <>
      <Notice kind="error" message={error} />
      <Button
        label="Save"
        busy={busy}
        onPress={() =>
          save(
            options => setPatterns([{ seriesId, pattern }], options),
            () => wordPatternSet(pattern),
          )
        }
      />
    </>
  );

  return (
    <Sheet title="Yearly pattern" footer={isOwner && footer}>
      {isOwner ? (
        <>
          <PatternOptions
            value={choice}
            borrowerIds={[seriesId]}
            onChange={setPicked}
          />
          <Notice message={wordCautions({ doc, pattern })} />
        </>
      ) : (
        <>
          <AppText variant="rowTitle">{patternName(pattern)}</AppText>
          <Notice message="Only the owner can change it." />
        </>
      )}
      {effect && <PatternChart effect={effect} />}
      {factors && <PatternFactors factors={factors} />}
    </Sheet>
  );
};
