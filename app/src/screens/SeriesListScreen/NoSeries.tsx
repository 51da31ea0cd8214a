import React from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SyncNotices } from '../../components/SyncNotices';
import { TabHeader } from '../../components/TabHeader';
import { TabPage } from '../../components/TabPage';
import { UnreadableNotice } from './UnreadableNotice';
import { useNewSeries } from './useNewSeries';

export const NoSeries: React.FC = () => {
  const { create, tryExample, startImport, openingFile } = useNewSeries();
  return (
    <TabPage header={<TabHeader title="Series" />}>
      <UnreadableNotice />
      <SyncNotices />
      <EmptyState
        icon="chart-line"
        title="No series yet"
        hint="Track sales, bills or anything else by the month, and see what comes next.">
        <Button label="Create" icon="plus" onPress={create} />
        <Button
          variant="secondary"
          label="Import"
          icon="file-import"
          busy={openingFile}
          onPress={startImport}
        />
        <Button variant="quiet" label="Try an example" onPress={tryExample} />
      </EmptyState>
    </TabPage>
  );
};
