import React from 'react';
import { ExportSheet } from '../../components/ExportSheet';
import { IconDisc } from '../../components/IconDisc';
import { JobSheet } from '../../components/JobSheet';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOverlay } from '../../hooks/useOverlay';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectSeriesCount } from '../../store/selectors/series';
import {
  backUp,
  restoreBackup,
  type Restored,
} from '../../store/thunks/backup';
import { formatCount } from '../../utils/formatNumber';

const describe = ({ addedCount, updatedCount }: Restored): string =>
  addedCount + updatedCount === 0
    ? 'This device already has everything in that backup'
    : `Restored: ${formatCount(addedCount)} series added, ${formatCount(updatedCount)} updated`;

export const DataSection: React.FC = () => {
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const count = useScreenSelector(selectSeriesCount);

  const startBackup = () =>
    open(
      <JobSheet
        title="Back up"
        label="Preparing the backup…"
        job={options => dispatch(backUp(options))}
      />,
    );
  const startRestore = () =>
    open(
      <JobSheet
        title="Restore"
        label="Merging the backup that you choose…"
        job={options =>
          dispatch(restoreBackup(options)).then(
            restored => restored && showSnackbar(describe(restored)),
          )
        }
      />,
    );

  return (
    <Section title="Your data">
      <ListCard>
        <Row
          leading={<IconDisc icon="mobile-screen" accent="green" />}
          title="On this device"
          trailing={`${formatCount(count)} series`}
        />
        {count > 0 && [
          <Row
            key="export"
            leading={<IconDisc icon="file-export" accent="amber" />}
            title="Export all as CSV"
            caption="Actuals and forecasts, for a spreadsheet"
            onPress={() => open(<ExportSheet ids="all" />)}
          />,
          <Row
            key="backup"
            leading={<IconDisc icon="box-archive" accent="violet" />}
            title="Back up"
            caption="One file with everything on this device"
            onPress={startBackup}
          />,
        ]}
        <Row
          leading={<IconDisc icon="clock-rotate-left" accent="cyan" />}
          title="Restore a backup"
          caption="Adds what is missing, keeps newer work"
          onPress={startRestore}
        />
      </ListCard>
    </Section>
  );
};
