import React from 'react';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { StatCard } from '../../components/StatCard';
import { Wrap } from '../../components/Wrap';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { messageOf } from '../../services/api/wording';
import {
  selectCloudReset,
  selectLastSyncAt,
  selectOnline,
  selectPendingCount,
  selectRefusedCount,
  selectSubscription,
  selectSyncProgress,
} from '../../store/selectors/sync';
import { deviceTime } from '../../store/thunks/time';
import { formatDay, formatTime } from '../../utils/formatDate';
import { countOf, formatCount } from '../../utils/formatNumber';
import { describeProgress } from './status';

export const SyncFigures: React.FC = () => {
  const dispatch = useAppDispatch();
  const lastSyncAt = useScreenSelector(selectLastSyncAt);
  const pendingCount = useScreenSelector(selectPendingCount);
  const refusedCount = useScreenSelector(selectRefusedCount);
  const progress = useScreenSelector(selectSyncProgress);
  const { active } = useScreenSelector(selectSubscription);
  const online = useScreenSelector(selectOnline);
  const cloudReset = useScreenSelector(selectCloudReset);

  const when = (timeMs: number) =>
    formatDay(timeMs) === formatDay(dispatch(deviceTime()))
      ? formatTime(timeMs)
      : formatDay(timeMs);

  return (
    <>
      <Wrap cards>
        <StatCard
          icon="cloud"
          accent="cyan"
          label="Last sync"
          value={lastSyncAt === null ? 'Not yet' : when(lastSyncAt)}
        />
        <StatCard
          icon="clock"
          accent="amber"
          label="Pending changes"
          value={formatCount(pendingCount)}
        />
      </Wrap>
      {!online && (
        <Notice message="You’re offline. Changes are saved here and wait for the next sync." />
      )}
      {cloudReset && (
        <Notice kind="warning" message={messageOf('CLOUD_RESET')} />
      )}
      {refusedCount > 0 && (
        <Notice
          kind="warning"
          message={`The server didn’t accept ${countOf(refusedCount, 'change')}. Nothing is lost. To sync a series marked “Not synced”, choose Duplicate in its menu.`}
        />
      )}
      {active && progress && <Progress {...describeProgress(progress)} />}
    </>
  );
};
