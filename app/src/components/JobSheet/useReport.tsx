import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOverlay } from '../../hooks/useOverlay';
import { shareReport, type ReportRequest } from '../../store/thunks/reports';
import { JobSheet } from './JobSheet';

/** Gives the function that makes a PDF report and offers it for sharing. */
export const useReport = () => {
  const dispatch = useAppDispatch();
  const open = useOverlay();
  return (request: ReportRequest) =>
    open(
      <JobSheet
        title="PDF report"
        label="Preparing the report…"
        job={options => dispatch(shareReport(request, options))}
      />,
    );
};
