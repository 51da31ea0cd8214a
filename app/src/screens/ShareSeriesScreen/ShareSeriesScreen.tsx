import React from 'react';
import { ClaimNotice } from '../../components/ClaimNotice';
import { JoinForm } from '../../components/JoinForm';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Section } from '../../components/Section';
import { SeriesHeader } from '../../components/SeriesHeader';
import { SubscribersOnly } from '../../components/SubscribersOnly';
import { SyncStoppedNotice } from '../../components/SyncStoppedNotice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRights } from '../../hooks/useRights';
import { selectAccountId, selectBadges } from '../../store/selectors/sync';
import type { SeriesProps } from '../../types/navigation';
import { SendCard } from './SendCard';
import { Sharing } from './Sharing';

export const ShareSeriesScreen: React.FC<SeriesProps> = ({ doc }) => {
  const accountId = useAppSelector(selectAccountId);
  const { canEdit, isOwner } = useRights(doc);
  const { unclaimed } = useAppSelector(state => selectBadges(state, doc));
  return (
    <Screen>
      <SeriesHeader doc={doc} title="Share Series" />
      <ScrollArea>
        <SendCard doc={doc} />
        <ReadOnlyNotice doc={doc} />
        {unclaimed && <ClaimNotice />}
        {accountId === null && (
          <>
            <SyncStoppedNotice doc={doc} />
            <SubscribersOnly to="share" />
          </>
        )}
        {accountId !== null && canEdit && !unclaimed && (
          <Sharing key={accountId} doc={doc} accountId={accountId} />
        )}
        {accountId !== null && !isOwner && (
          <Section title="Join with a code">
            <SubscribersOnly to="join">
              <JoinForm />
            </SubscribersOnly>
          </Section>
        )}
      </ScrollArea>
    </Screen>
  );
};
