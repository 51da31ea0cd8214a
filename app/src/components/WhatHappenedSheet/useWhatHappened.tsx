import type { Month } from '@monthcast/domain';
import React from 'react';
import { Keyboard } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import { WhatHappenedSheet } from './WhatHappenedSheet';

/** Gives the function that asks what happened in one of the series' months. */
export const useWhatHappened = (seriesId: string) => {
  const open = useOverlay();
  return (month: Month) => {
    Keyboard.dismiss();
    open(<WhatHappenedSheet seriesId={seriesId} month={month} />);
  };
};
