import type { Month } from '@monthcast/domain';
import React from 'react';
import { nameMonths } from '../../series/year/wording';
import { AppText } from '../AppText/AppText';
import { Wrap } from '../Wrap/Wrap';
import { wordMove } from './wording';

interface MoveProps {
  months: readonly Month[];
  before: number;
  after: number;
  unit: string;
}

/** What a change does to the total of some months. */
export const Move: React.FC<MoveProps> = ({ months, before, after, unit }) => (
  <Wrap spread>
    <AppText tone="muted">{nameMonths(months)}</AppText>
    <AppText variant="value">{wordMove(before, after, unit)}</AppText>
  </Wrap>
);
