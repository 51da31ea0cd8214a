import type { Month } from '@monthcast/domain';
import React from 'react';
import { IconDisc } from '../../components/IconDisc/IconDisc';
import { ListCard } from '../../components/ListCard/ListCard';
import { Row } from '../../components/Row/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import type { Group } from '../../series/group/tree';
import { selectReview, selectReviewMonths } from '../../store/selectors/review';
import { formatMonthName } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';

interface ReviewCardProps {
  lastMonth: Month;
  /** Only its series are reviewed. */
  group: Group | undefined;
}

/** Leads to last month if a value of it is odd, or else to the latest with a saved forecast. */
export const ReviewCard: React.FC<ReviewCardProps> = ({ lastMonth, group }) => {
  const navigation = useAppNavigation();
  const month = useScreenSelector(state =>
    selectReview(state, lastMonth, group?.id).queue.some(
      ({ actual }) => actual !== null,
    )
      ? lastMonth
      : selectReviewMonths(state, lastMonth).at(0),
  );
  const count = useScreenSelector(state =>
    month ? selectReview(state, month, group?.id).queue.length : 0,
  );

  return (
    month && (
      <ListCard>
        <Row
          leading={
            <IconDisc
              icon="clipboard-check"
              accent={count > 0 ? 'amber' : 'violet'}
            />
          }
          title={`${formatMonthName(month)} review`}
          caption={
            count > 0
              ? `${formatCount(count)} to look at`
              : 'What was forecast, and what happened'
          }
          onPress={() =>
            navigation.navigate('Review', { month, groupId: group?.id })
          }
        />
      </ListCard>
    )
  );
};
