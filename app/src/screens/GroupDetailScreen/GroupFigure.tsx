import React from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Figure } from '../../components/Figure/Figure';
import { TotalLines } from '../../components/TotalLines/TotalLines';
import { WORKING_OUT } from '../../series/group/wording';
import type { Timeline } from '../../series/year/timeline';
import { wordAgainstTarget, wordOutlook } from '../../series/year/wording';
import type { Year } from '../../series/year/year';
import { formatRounded } from '../../utils/formatNumber';

interface GroupFigureProps {
  unit: string;
  /** These two are absent while the total is being worked out. */
  timeline?: Timeline;
  year?: Year;
}

export const GroupFigure: React.FC<GroupFigureProps> = ({
  unit,
  timeline,
  year,
}) => {
  if (!timeline || !year?.total) {
    return (
      <Figure
        label={year ? 'No values yet' : WORKING_OUT}
        figure={year ? '–' : '…'}
      />
    );
  }
  const againstTarget = wordAgainstTarget(timeline, year);

  return (
    <>
      <Figure
        label={wordOutlook(timeline, year, year.total)}
        figure={formatRounded(year.total.value)}
        unit={unit}
        aside={
          againstTarget && (
            <AppText variant="emphasis" tone="soft">
              {againstTarget}
            </AppText>
          )
        }
      />
      <TotalLines
        range={year.total.range}
        change={year.change}
        year={year.first}
      />
    </>
  );
};
