import React from 'react';
import { Chip } from '../../components/Chip';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { MESSAGES } from '../../services/api/wording';
import { selectSubscription } from '../../store/selectors/sync';
import { formatDay } from '../../utils/formatDate';

export const SubscriptionSection: React.FC = () => {
  const navigation = useAppNavigation();
  const { active, lapsed, unchecked, expiresAt } =
    useAppSelector(selectSubscription);
  const inactive = unchecked
    ? MESSAGES.subscriptionUnchecked
    : 'Not subscribed';
  return (
    <Section title="Subscription">
      <ListCard>
        <Row
          leading={<IconDisc icon="cloud" accent="cyan" />}
          title="Cloud sync"
          caption={active ? 'Yearly, renews automatically' : inactive}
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
        {expiresAt !== null && !unchecked && (
          <Row
            leading={<IconDisc icon="calendar-day" accent="violet" />}
            title={lapsed ? 'Expired' : 'Expires'}
            trailing={formatDay(expiresAt)}
          />
        )}
      </ListCard>
    </Section>
  );
};
