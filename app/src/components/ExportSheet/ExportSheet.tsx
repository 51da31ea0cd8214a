import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { exportCsv } from '../../store/thunks/exporting';
import { JobSheet } from '../JobSheet';

interface ExportSheetProps {
  ids: readonly string[] | 'all';
}

export const ExportSheet: React.FC<ExportSheetProps> = ({ ids }) => {
  const dispatch = useAppDispatch();
  return (
    <JobSheet
      title="Export CSV"
      label="Preparing the file…"
      job={options => dispatch(exportCsv(ids, options))}
    />
  );
};
