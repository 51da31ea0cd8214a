import React from 'react';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import type { Timeline } from '../../series/year/timeline';
import { wordStanding, wordTarget } from '../../series/year/wording';
import type { Year } from '../../series/year/year';

interface TargetCardProps {
  timeline: Timeline;
  year: Year;
  /** Absent for whoever may not change the target. */
  onPress?: () => void;
}

export const TargetCard: React.FC<TargetCardProps> = ({
  timeline,
  year,
  onPress,
}) => {
  const { target } = year;
  return target || onPress ? (
    <ListCard>
      <Row
        leading={<IconDisc icon="bullseye" accent="green" />}
        title={target ? wordTarget(timeline, year, target) : 'Set a target'}
        caption={target ? wordStanding(timeline, target) : undefined}
        onPress={onPress}
      />
    </ListCard>
  ) : null;
};
