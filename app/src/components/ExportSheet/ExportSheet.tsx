import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOverlay } from '../../hooks/useOverlay';
import {
  exportCsv,
  exportWorkbook,
  type ExportScope,
} from '../../store/thunks/exporting';
import { JobSheet } from '../JobSheet';
import { MenuSheet } from '../MenuSheet/MenuSheet';

interface ExportSheetProps {
  scope: ExportScope;
}

const FORMATS = [
  {
    icon: 'file-excel',
    title: 'Excel workbook',
    caption: 'Months across, with subtotals. Right in every region.',
    send: exportWorkbook,
  },
  {
    icon: 'file-csv',
    title: 'CSV file',
    caption: 'A row for each month, for other programs',
    send: exportCsv,
  },
] as const;

export const ExportSheet: React.FC<ExportSheetProps> = ({ scope }) => {
  const dispatch = useAppDispatch();
  const open = useOverlay();
  return (
    <MenuSheet
      title="Export"
      items={FORMATS.map(({ send, ...item }) => ({
        ...item,
        onPress: () =>
          open(
            <JobSheet
              title={item.title}
              label="Preparing the file…"
              job={options => dispatch(send(scope, options))}
            />,
          ),
      }))}
    />
  );
};
