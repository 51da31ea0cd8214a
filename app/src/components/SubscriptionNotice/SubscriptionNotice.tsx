import React from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLinks } from '../../hooks/useLinks';
import { selectSubscription } from '../../store/selectors/sync';
import { formatDay } from '../../utils/formatDate';
import { Notice } from '../Notice';
import { Pill } from '../Pill';

/** Says that the subscription has ended, or that its payment has failed. */
export const SubscriptionNotice: React.FC = () => {
  const { lapsed, renewal, expiresAt } = useAppSelector(selectSubscription);
  const { manageSubscription } = useLinks();
  if (expiresAt === null) {
    return null;
  }
  const day = formatDay(expiresAt);
  if (renewal === 'paymentFailed') {
    return (
      <Notice
        kind="warning"
        message={
          lapsed
            ? `Sync stopped on ${day} because the store couldn’t take your payment. What is on this device stays.`
            : `The store couldn’t take your payment. Unless it can by ${day}, sync stops then.`
        }>
        <Pill
          label="Update payment"
          icon="credit-card"
          onPress={manageSubscription}
        />
      </Notice>
    );
  }
  return (
    lapsed && (
      <Notice
        kind="warning"
        message={`Your subscription ended on ${day}. What is on this device stays.`}
      />
    )
  );
};
