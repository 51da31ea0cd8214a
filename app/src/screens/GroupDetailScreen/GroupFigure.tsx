import { compact } from 'es-toolkit';
import React from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Figure } from '../../components/Figure/Figure';
import { TotalLines } from '../../components/TotalLines/TotalLines';
import type { GroupTotal } from '../../series/group/total';
import { flagsOf, WORKING_OUT } from '../../series/group/wording';
import type { Timeline } from '../../series/year/timeline';
import { wordAgainstTarget, wordOutlook } from '../../series/year/wording';
import type { Year } from '../../series/year/year';
import { formatRounded } from '../../utils/formatNumber';

interface GroupFigureProps {
  unit: string;
  /** These three are absent while the total is being worked out. */
  total?: GroupTotal;
  timeline?: Timeline;
  year?: Year;
}

export const GroupFigure: React.FC<GroupFigureProps> = ({
  unit,
  total,
  timeline,
  year,
}) => {
  if (!total || !timeline || !year?.total) {
    return (
      <Figure
        label={year ? 'No values yet' : WORKING_OUT}
        figure={year ? '–' : '…'}
      />
    );
  }
  const notes = compact([
    wordAgainstTarget(timeline, year),
    ...flagsOf(total, year),
  ]);

  return (
    <>
      <Figure
        label={wordOutlook(timeline, year, year.total)}
        figure={formatRounded(year.total.value)}
        unit={unit}
        aside={
          notes.length > 0 && (
            <AppText variant="emphasis" tone="soft">
              {notes.join(' · ')}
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
