import React, { useMemo } from 'react';
import { MIN_LENDER_ACTUALS } from '../../forecast';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useJob } from '../../hooks/useJob';
import { useLayer } from '../../hooks/useLayer';
import { canLend, lentPatternSteps } from '../../series/lending';
import type { PatternChoice } from '../../series/patternChange';
import { selectDocsLendersFirst } from '../../store/selectors/seriesList';
import type { SeriesDoc } from '../../types/seriesDoc';
import { runInSlices } from '../../utils/runInSlices';
import { AppText } from '../AppText';
import { SeriesPicker } from '../SeriesPicker';

interface LenderSheetProps {
  borrowerId?: string;
  onPick: (choice: PatternChoice) => void;
}

/** Lists the series that a yearly pattern can be borrowed from. */
export const LenderSheet: React.FC<LenderSheetProps> = ({
  borrowerId,
  onPick,
}) => {
  const { close } = useLayer();
  const { start, error } = useJob();
  const docs = useAppSelector(selectDocsLendersFirst);
  const others = useMemo(
    () => docs.filter(doc => doc.series.id !== borrowerId),
    [borrowerId, docs],
  );

  const pick = (doc: SeriesDoc) =>
    start(async ({ signal }) => {
      const pattern = await runInSlices(lentPatternSteps(doc), { signal });
      if (pattern) {
        onPick({ pattern, lenderId: doc.series.id });
        close();
      }
    });

  return (
    <SeriesPicker
      title="Borrow from"
      docs={others}
      emptyText="You have no other series yet."
      error={error}
      objectionTo={doc => (canLend(doc) ? null : 'too few to borrow from')}
      onPick={pick}>
      <AppText tone="muted">
        Choose a series that is high and low in the same months. It needs{' '}
        {MIN_LENDER_ACTUALS} months with a value.
      </AppText>
    </SeriesPicker>
  );
};
