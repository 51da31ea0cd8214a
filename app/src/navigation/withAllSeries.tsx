import React from 'react';
import { Progress } from '../components/Progress';
import { TabHeader } from '../components/TabHeader';
import { TabPage } from '../components/TabPage';
import { useAppSelector } from '../hooks/useAppSelector';

/**
 * The app opens on its first series while thousands more are still being read.
 * A screen that works on all of them, such as backup or import, waits for the rest.
 */
export const withAllSeries = <Props extends object>(
  WholeScreen: React.FC<Props>,
): React.FC<Props> => {
  const Route: React.FC<Props> = props =>
    useAppSelector(state => state.storage.status === 'ready') ? (
      <WholeScreen {...props} />
    ) : (
      <TabPage header={<TabHeader title="Monthcast" />}>
        <Progress label="Opening your series…" />
      </TabPage>
    );
  return Route;
};
