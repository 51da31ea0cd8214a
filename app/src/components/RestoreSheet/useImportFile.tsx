import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { isBackup } from '../../services/storage/backupFile';
import { chooseTables, pickFiles } from '../../store/thunks/importing';
import { RestoreSheet } from './RestoreSheet';

/** Picks files to import. Tables lead to their preview, and a backup to Restore. */
export const useImportFile = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const { run, busy } = useTask(useSnackbar());

  const importFile = () =>
    run(async () => {
      const files = await dispatch(pickFiles());
      const [file] = files;
      if (files.length === 1 && (await isBackup(file))) {
        navigation.popTo('SeriesList');
        open(<RestoreSheet file={file} />);
      } else if (file) {
        await dispatch(chooseTables(files));
        navigation.navigate('ImportPreview');
      }
    });

  return { importFile, busy };
};
