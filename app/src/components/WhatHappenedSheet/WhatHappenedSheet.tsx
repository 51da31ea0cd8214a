import type { Month } from '@monthcast/domain';
import React, { useEffect } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLayer } from '../../hooks/useLayer';
import { selectDoc } from '../../store/selectors/series';
import { AnswerForm } from './AnswerForm';

interface WhatHappenedSheetProps {
  seriesId: string;
  month: Month;
}

/** It closes if the series goes, as by a sync. */
export const WhatHappenedSheet: React.FC<WhatHappenedSheetProps> = ({
  seriesId,
  month,
}) => {
  const { close } = useLayer();
  const doc = useAppSelector(state => selectDoc(state, seriesId));
  useEffect(() => {
    if (!doc) {
      close();
    }
  }, [close, doc]);
  return doc ? <AnswerForm doc={doc} month={month} /> : null;
};
