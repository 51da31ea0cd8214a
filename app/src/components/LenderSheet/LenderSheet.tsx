import type { BorrowedPattern, Steps } from '@monthcast/domain';
import React, { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { MIN_LENDER_ACTUALS } from '../../forecast';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useJob } from '../../hooks/useJob';
import { useLayer } from '../../hooks/useLayer';
import { groupPatternSteps } from '../../series/group/lending';
import { canLend, lentPatternSteps } from '../../series/lending';
import type { PatternChoice } from '../../series/patternChange';
import { selectGroupLenders } from '../../store/selectors/offers';
import { selectDocsLendersFirst } from '../../store/selectors/seriesList';
import { accentOfSeries } from '../../styles/theme';
import { formatCount } from '../../utils/formatNumber';
import { Refusal } from '../../utils/refusal';
import { runInSlices } from '../../utils/runInSlices';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc/IconDisc';
import { ListCard } from '../ListCard/ListCard';
import { Row } from '../Row/Row';
import { SeriesPicker } from '../SeriesPicker';

interface LenderSheetProps {
  borrowerIds: readonly string[];
  onPick: (choice: PatternChoice) => void;
}

/** Lists what a yearly pattern can be borrowed from: the borrowers' groups, and series. */
export const LenderSheet: React.FC<LenderSheetProps> = ({
  borrowerIds,
  onPick,
}) => {
  const { close } = useLayer();
  const { start, error } = useJob();
  const docs = useAppSelector(selectDocsLendersFirst);
  const groups = useAppSelector(
    state => selectGroupLenders(state, borrowerIds),
    shallowEqual,
  );
  // One of several may lend to the rest.
  const soleId = borrowerIds.length === 1 ? borrowerIds[0] : null;
  const others = useMemo(
    () => docs.filter(doc => doc.series.id !== soleId),
    [docs, soleId],
  );

  const borrow = (lenderId: string, steps: Steps<BorrowedPattern | null>) =>
    start(async ({ signal }) => {
      const pattern = await runInSlices(steps, { signal });
      if (!pattern) {
        throw new Refusal('It has too few recent months to borrow from.');
      }
      onPick({ pattern, lenderId });
      close();
    });

  return (
    <SeriesPicker
      title="Borrow from"
      docs={others}
      emptyText="You have no other series yet."
      error={error}
      objectionTo={doc => (canLend(doc) ? null : 'too few to borrow from')}
      onPick={doc => borrow(doc.series.id, lentPatternSteps(doc))}>
      <AppText tone="muted">
        Choose a series that is high and low in the same months. It needs{' '}
        {MIN_LENDER_ACTUALS} months with a value.
      </AppText>
      {groups.length > 0 && (
        <ListCard>
          {groups.map(group => (
            <Row
              key={group.id}
              leading={
                <IconDisc
                  icon="layer-group"
                  accent={accentOfSeries(group.id)}
                />
              }
              title={group.name}
              caption={`The group’s pattern, from ${formatCount(group.members.length)} series`}
              onPress={() => borrow(group.id, groupPatternSteps(group))}
            />
          ))}
        </ListCard>
      )}
    </SeriesPicker>
  );
};
