import type { Month } from '@monthcast/domain';
import React from 'react';
import { useSheetDoc } from '../../hooks/useSheetDoc';
import { AnswerForm } from './AnswerForm';

interface WhatHappenedSheetProps {
  seriesId: string;
  month: Month;
}

export const WhatHappenedSheet: React.FC<WhatHappenedSheetProps> = ({
  seriesId,
  month,
}) => {
  const doc = useSheetDoc(seriesId);
  return doc ? <AnswerForm doc={doc} month={month} /> : null;
};
