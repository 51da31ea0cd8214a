import React from 'react';
import { useSheetDoc } from '../../hooks/useSheetDoc';
import { PatternForm } from './PatternForm';

interface PatternSheetProps {
  seriesId: string;
}

export const PatternSheet: React.FC<PatternSheetProps> = ({ seriesId }) => {
  const doc = useSheetDoc(seriesId);
  return doc ? <PatternForm doc={doc} /> : null;
};
