import React, { useEffect } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLayer } from '../../hooks/useLayer';
import { selectDoc } from '../../store/selectors/series';
import { PatternForm } from './PatternForm';

interface PatternSheetProps {
  seriesId: string;
}

/** Follows the series, which a sync may change or remove under the sheet. */
export const PatternSheet: React.FC<PatternSheetProps> = ({ seriesId }) => {
  const { close } = useLayer();
  const doc = useAppSelector(state => selectDoc(state, seriesId));
  useEffect(() => {
    if (!doc) {
      close();
    }
  }, [close, doc]);
  return doc ? <PatternForm doc={doc} /> : null;
};
