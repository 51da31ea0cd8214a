import React from 'react';
import { JoinForm } from '../../components/JoinForm';
import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Section } from '../../components/Section';
import { SeriesHeader } from '../../components/SeriesHeader';
import { SubscribersOnly } from '../../components/SubscribersOnly';
import { useAppSelector } from '../../hooks/useAppSelector';
import { isOwner } from '../../series/rights';
import { selectAccountId, selectBadges } from '../../store/selectors/sync';
import type { SeriesProps } from '../../types/navigation';
import { Sharing } from './Sharing';

export const ShareSeriesScreen: React.FC<SeriesProps> = ({ doc }) => {
  const accountId = useAppSelector(selectAccountId);
  const { otherAccount, readOnly } = useAppSelector(state =>
    selectBadges(state, doc),
  );
  return (
    <Screen>
      <SeriesHeader doc={doc} title="Share Series" />
      <ScrollArea>
        <ReadOnlyNotice doc={doc} />
        {otherAccount && (
          <Notice message="This series syncs with another account. Sign in with that one to share it." />
        )}
        {accountId === null && <SubscribersOnly to="share" />}
        {accountId !== null && !otherAccount && !readOnly && (
          <Sharing key={accountId} doc={doc} accountId={accountId} />
        )}
        {accountId !== null && !isOwner(doc) && (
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
