import React from 'react';
import { Chip } from '../../components/Chip';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLinks } from '../../hooks/useLinks';
import { selectSubscription } from '../../store/selectors/sync';
import { formatDay } from '../../utils/formatDate';
import { wordSubscription } from './subscriptionWording';

export const SubscriptionSection: React.FC = () => {
  const navigation = useAppNavigation();
  const subscription = useAppSelector(selectSubscription);
  const { manageSubscription } = useLinks();
  const { active, pending, unconfirmed, expiresAt } = subscription;
  const { caption, dateLabel } = wordSubscription(subscription);
  return (
    <Section title="Subscription">
      <ListCard>
        <Row
          leading={<IconDisc icon="cloud" accent="cyan" />}
          title="Cloud sync"
          caption={caption}
          trailing={
            active && <Chip label="Active" accent="green" icon="check" />
          }
          onPress={
            active
              ? undefined
              : () =>
                  navigation.navigate('SyncTab', { screen: 'Sync', pop: true })
          }
        />
        {expiresAt !== null && (
          <Row
            leading={<IconDisc icon="calendar-day" accent="violet" />}
            title={dateLabel}
            trailing={formatDay(expiresAt)}
          />
        )}
        {(expiresAt !== null || pending || unconfirmed) && (
          <Row
            leading={<IconDisc icon="credit-card" accent="amber" />}
            title="Manage subscription"
            caption="In the store that sold it"
            onPress={manageSubscription}
          />
        )}
      </ListCard>
    </Section>
  );
};
