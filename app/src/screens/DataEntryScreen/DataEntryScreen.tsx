import React from 'react';
import type { SeriesProps } from '../../types/navigation';
import { MonthGrid } from './MonthGrid';

/** A grid only grows, so a history that has moved gets a new one. */
export const DataEntryScreen: React.FC<SeriesProps> = ({ doc }) => (
  <MonthGrid key={doc.series.startMonth} doc={doc} />
);
