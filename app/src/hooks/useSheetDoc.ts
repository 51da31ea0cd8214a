import { useEffect } from 'react';
import { selectDoc } from '../store/selectors/series';
import type { SeriesDoc } from '../types/seriesDoc';
import { useAppSelector } from './useAppSelector';
import { useLayer } from './useLayer';

/** Follows a sheet's series, and closes the sheet if a sync removes it. */
export const useSheetDoc = (seriesId: string): SeriesDoc | undefined => {
  const { close } = useLayer();
  const doc = useAppSelector(state => selectDoc(state, seriesId));
  useEffect(() => {
    if (!doc) {
      close();
    }
  }, [close, doc]);
  return doc;
};
