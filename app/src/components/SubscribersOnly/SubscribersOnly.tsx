import React, { type PropsWithChildren } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { messageOf } from '../../services/api/wording';
import { selectAccount, selectSubscription } from '../../store/selectors/sync';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Offer } from '../Offer';
import { SignInCard } from '../SignInCard';

interface SubscribersOnlyProps extends PropsWithChildren {
  /** What the subscription is needed for, such as "share". */
  to: string;
}

/** Shows its children to a subscriber, and to anyone else the next step there. */
export const SubscribersOnly: React.FC<SubscribersOnlyProps> = ({
  to,
  children,
}) => {
  const account = useAppSelector(selectAccount);
  const { active, unchecked } = useAppSelector(selectSubscription);
  if (!account) {
    return (
      <SignInCard
        title={`Sign in to ${to}`}
        hint="Shared series go through cloud sync, so each person needs an account and a subscription."
      />
    );
  }
  if (unchecked) {
    return <Notice kind="warning" message={messageOf('BILLING_UNAVAILABLE')} />;
  }
  return active ? (
    children
  ) : (
    <Card>
      <AppText role="heading" variant="section">
        Subscribe to {to}
      </AppText>
      <Offer />
    </Card>
  );
};
