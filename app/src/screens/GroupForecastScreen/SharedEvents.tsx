import type { Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React, { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button/Button';
import { IconDisc } from '../../components/IconDisc/IconDisc';
import { ListCard } from '../../components/ListCard/ListCard';
import { Row } from '../../components/Row/Row';
import { Section } from '../../components/Section';
import { isPromotion } from '../../forecast';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import type { EventFields } from '../../series/edits';
import { sharedEventsOf } from '../../series/many/events';
import { selectWithin } from '../../store/selectors/groups';
import { selectOwnDocs } from '../../store/selectors/ownership';
import type { GroupProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { formatChange, formatCount } from '../../utils/formatNumber';

interface SharedEventsProps extends GroupProps {
  from: Month;
  onPress: (event: EventFields) => void;
}

const SHOWN_AT_A_TIME = 20;

/** The members' coming events. Those that are alike are one row, and change together. */
export const SharedEvents: React.FC<SharedEventsProps> = ({
  group,
  from,
  onPress,
}) => {
  const docs = useScreenSelector(
    state => selectWithin(state, selectOwnDocs(state), group.id),
    shallowEqual,
  );
  const events = useMemo(() => sharedEventsOf(docs, from), [docs, from]);
  const [count, setCount] = useState(SHOWN_AT_A_TIME);

  return events.length === 0 ? null : (
    <Section title="Coming events">
      <ListCard>
        {events.slice(0, count).map(({ key, event, names }) => (
          <Row
            key={key}
            leading={
              isPromotion(event) ? (
                <IconDisc icon="tag" accent="amber" />
              ) : (
                <IconDisc icon="star" accent="cyan" />
              )
            }
            title={
              event.label ||
              (isPromotion(event) ? 'Promotion' : 'Special event')
            }
            caption={compact([
              formatMonth(event.month),
              event.upliftPct !== null && formatChange(event.upliftPct),
              names.length === 1
                ? names[0]
                : `${formatCount(names.length)} series`,
            ]).join(' · ')}
            onPress={() => onPress(event)}
          />
        ))}
      </ListCard>
      {events.length > count && (
        <Button
          variant="quiet"
          label="Show more"
          onPress={() => setCount(count + SHOWN_AT_A_TIME)}
        />
      )}
    </Section>
  );
};
