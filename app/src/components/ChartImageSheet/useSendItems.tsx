import React from 'react';
import { useOverlay } from '../../hooks/useOverlay';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { ChartMonth } from '../Chart';
import { ExportSheet } from '../ExportSheet';
import type { MenuItem } from '../MenuSheet';
import { ChartImageSheet } from './ChartImageSheet';

/** The ways to send a series out, which need no account. None without values. */
export const useSendItems = (
  doc: SeriesDoc,
  months: readonly ChartMonth[],
): MenuItem[] => {
  const open = useOverlay();
  const items: MenuItem[] = [
    {
      icon: 'image',
      title: 'Share chart',
      caption: 'As a picture',
      onPress: () => open(<ChartImageSheet doc={doc} months={months} />),
    },
    {
      icon: 'file-export',
      title: 'Export CSV',
      caption: 'For a spreadsheet',
      onPress: () => open(<ExportSheet ids={[doc.series.id]} />),
    },
  ];
  return months.length > 0 ? items : [];
};
