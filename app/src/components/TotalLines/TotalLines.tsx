import type { Month } from '@monthcast/domain';
import React from 'react';
import type { Range } from '../../forecast';
import type { YearChange } from '../../series/year/totals';
import { wordLikely } from '../../series/year/wording';
import { AppText } from '../AppText';
import { ChangeLine } from '../ChangeLine';
import { Wrap } from '../Wrap';

interface TotalLinesProps {
  range: Range | null;
  change: YearChange | null;
  year?: Month;
}

/** Under a header's figure: its likely range, and its change on last year. */
export const TotalLines: React.FC<TotalLinesProps> = ({
  range,
  change,
  year,
}) => (
  <Wrap spread>
    {range && (
      <AppText variant="emphasis" tone="soft">
        {wordLikely(range)}
      </AppText>
    )}
    <ChangeLine change={change} year={year} />
  </Wrap>
);
