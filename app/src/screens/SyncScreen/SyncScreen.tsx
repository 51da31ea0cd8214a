import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ClaimNotice } from '../../components/ClaimNotice';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Offer } from '../../components/Offer';
import { Row } from '../../components/Row';
import { SignInCard } from '../../components/SignInCard';
import { SubscriptionNotice } from '../../components/SubscriptionNotice';
import { SyncNotices } from '../../components/SyncNotices';
import { TabHeader } from '../../components/TabHeader';
import { TabPage } from '../../components/TabPage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import {
  selectAccount,
  selectSubscription,
  selectSyncFailure,
} from '../../store/selectors/sync';
import { selectStatus } from './status';
import { SyncFigures } from './SyncFigures';
import { useSyncNow } from './useSyncNow';

export const SyncScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const account = useScreenSelector(selectAccount);
  const { active, lapsed, unchecked } = useScreenSelector(selectSubscription);
  const status = useScreenSelector(selectStatus);
  const failure = useScreenSelector(selectSyncFailure);
  const { sync, busy } = useSyncNow();

  return (
    <TabPage
      header={
        <TabHeader title="Sync">
          <View accessible aria-live="polite">
            <AppText variant="emphasis" tone="soft">
              Cloud sync
            </AppText>
            <AppText variant="title">{status}</AppText>
          </View>
        </TabHeader>
      }>
      <SyncNotices />
      <ClaimNotice />
      {!account && (
        <SignInCard
          title="Your series, on every device"
          hint="Sync and sharing are an optional yearly subscription. Everything else works without an account."
        />
      )}
      <SubscriptionNotice />
      {(active || unchecked || lapsed) && <SyncFigures />}
      {account && !active && !unchecked && (
        <Card>
          <AppText role="heading" variant="section">
            Monthcast Sync
          </AppText>
          <Offer />
        </Card>
      )}
      <Notice kind="error" message={failure} />
      {account && (
        <Button
          label="Sync Now"
          icon="arrows-rotate"
          variant={active || unchecked ? 'primary' : 'secondary'}
          busy={busy}
          onPress={sync}
        />
      )}
      <ListCard>
        <Row
          leading={<IconDisc icon="user-group" accent="violet" />}
          title="Join a shared series"
          caption="With a code from its owner"
          onPress={() => navigation.navigate('JoinSeries')}
        />
      </ListCard>
    </TabPage>
  );
};
