import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { isBackup } from '../../services/storage/backupFile';
import { chooseTable, pickFile } from '../../store/thunks/importing';
import { RestoreSheet } from './RestoreSheet';

/** Picks a file to import. A table leads to its preview, and a backup to Restore. */
export const useImportFile = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const { run, busy } = useTask(useSnackbar());

  const importFile = () =>
    run(async () => {
      const file = await dispatch(pickFile());
      if (file && (await isBackup(file))) {
        navigation.popTo('SeriesList');
        open(<RestoreSheet file={file} />);
      } else if (file) {
        await dispatch(chooseTable(file));
        navigation.navigate('ImportPreview');
      }
    });

  return { importFile, busy };
};
