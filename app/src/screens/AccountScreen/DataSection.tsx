import React from 'react';
import { ExportSheet } from '../../components/ExportSheet';
import { IconDisc } from '../../components/IconDisc';
import { JobSheet } from '../../components/JobSheet';
import { ListCard } from '../../components/ListCard';
import { RestoreSheet } from '../../components/RestoreSheet';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOverlay } from '../../hooks/useOverlay';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { selectOwnDocs } from '../../store/selectors/ownership';
import { selectSeriesCount } from '../../store/selectors/series';
import { backUp } from '../../store/thunks/backup';
import { pickFile } from '../../store/thunks/importing';
import { formatCount } from '../../utils/formatNumber';

export const DataSection: React.FC = () => {
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const { run } = useTask(useSnackbar());
  const count = useScreenSelector(selectSeriesCount);
  const ownCount = useScreenSelector(state => selectOwnDocs(state).length);

  const startBackup = () =>
    open(
      <JobSheet
        title="Back up"
        label="Preparing the backup…"
        job={options => dispatch(backUp(options))}
      />,
    );
  const startRestore = () =>
    run(async () => {
      const file = await dispatch(pickFile());
      return file && open(<RestoreSheet file={file} />);
    });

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
            title="Export all"
            caption="Actuals and forecasts, for a spreadsheet"
            onPress={() => open(<ExportSheet scope="all" />)}
          />,
          <Row
            key="backup"
            leading={<IconDisc icon="box-archive" accent="violet" />}
            title="Back up"
            caption={
              ownCount === count
                ? 'One file with everything on this device'
                : 'One file, without other accounts’ series'
            }
            onPress={startBackup}
          />,
        ]}
        <Row
          leading={<IconDisc icon="clock-rotate-left" accent="cyan" />}
          title="Restore a backup"
          caption="Shows what differs before anything changes"
          onPress={startRestore}
        />
      </ListCard>
    </Section>
  );
};
