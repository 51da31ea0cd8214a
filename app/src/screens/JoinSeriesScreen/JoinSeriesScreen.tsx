import React from 'react';
import { InnerHeader } from '../../components/InnerHeader';
import { JoinForm } from '../../components/JoinForm';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { SubscribersOnly } from '../../components/SubscribersOnly';

export const JoinSeriesScreen: React.FC = () => (
  <Screen>
    <InnerHeader title="Join a shared series" accent="violet" />
    <ScrollArea>
      <SubscribersOnly to="join">
        <JoinForm />
      </SubscribersOnly>
    </ScrollArea>
  </Screen>
);
