import React from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import { useImportFile } from '../../components/RestoreSheet';
import { SeriesSheet } from '../../components/SeriesSheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { useOverlay } from '../../hooks/useOverlay';
import { useThisYear } from '../../hooks/useThisYear';
import { selectSeriesCount } from '../../store/selectors/series';
import { addExample } from '../../store/thunks/example';
import { pasteTable } from '../../store/thunks/importing';
import { createSeries } from '../../store/thunks/series';
import { PasteSheet } from './PasteSheet';
import { useMakeGroup } from './useMakeGroup';

/** The three ways to a new series. */
export const useNewSeries = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const { lastMonth } = useCalendar();
  const thisYear = useThisYear();
  const { getState } = useAppStore();
  const makeGroup = useMakeGroup();
  const { importFile, busy } = useImportFile();

  const create = () =>
    open(
      <SeriesSheet
        mode="create"
        onMakeGroup={selectSeriesCount(getState()) > 1 ? makeGroup : undefined}
        initial={{ name: '', unit: '', startMonth: lastMonth }}
        onSave={fields => {
          const seriesId = dispatch(createSeries(fields));
          navigation.navigate('SeriesDetail', { seriesId });
          navigation.navigate('DataEntry', { seriesId });
        }}
      />,
    );

  const tryExample = () =>
    navigation.navigate('SeriesDetail', {
      seriesId: dispatch(addExample(lastMonth, thisYear)),
    });

  const importCells = (text: string) => {
    dispatch(pasteTable(text));
    navigation.navigate('ImportPreview');
  };
  const startImport = () =>
    open(
      <MenuSheet
        title="Import"
        items={[
          {
            icon: 'file-import',
            title: 'Choose a file',
            caption: 'One or several: CSV, text, Excel or zip',
            onPress: importFile,
          },
          {
            icon: 'paste',
            title: 'Paste cells',
            caption: 'Copied from any spreadsheet',
            onPress: () => open(<PasteSheet onRead={importCells} />),
          },
        ]}
      />,
    );

  return { create, tryExample, startImport, openingFile: busy };
};
