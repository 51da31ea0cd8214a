import { compact } from 'es-toolkit';
import React from 'react';
import type { ChartMonth } from '../../charts/chartMonths';
import { useOverlay } from '../../hooks/useOverlay';
import { lastActualOf } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { ExportSheet } from '../ExportSheet';
import { useReport } from '../JobSheet';
import type { MenuItem } from '../MenuSheet';
import { ChartImageSheet } from './ChartImageSheet';

/** The ways to send a series out, which need no account.  */
export const useSendItems = (
  doc: SeriesDoc,
  months: readonly ChartMonth[],
): MenuItem[] => {
  const open = useOverlay();
  const sendReport = useReport();
  const { id } = doc.series;
  return compact([
    (months.length > 0 || lastActualOf(doc.overrides)) && {
      icon: 'file-pdf' as const,
      title: 'PDF report',
      caption: 'The year, to send or print',
      onPress: () => sendReport({ id }),
    },
    {
      icon: 'file-export' as const,
      title: 'Export',
      caption: 'For a spreadsheet',
      onPress: () => open(<ExportSheet scope={[id]} />),
    },
    months.length > 0 && {
      icon: 'image' as const,
      title: 'Share chart',
      caption: 'As a picture',
      onPress: () => open(<ChartImageSheet doc={doc} months={months} />),
    },
  ]);
};
