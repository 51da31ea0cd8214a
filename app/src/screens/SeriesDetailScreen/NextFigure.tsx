import { mapValues } from 'es-toolkit';
import React from 'react';
import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { TotalLines } from '../../components/TotalLines';
import { lastActualOf } from '../../records/column';
import type { Timeline } from '../../series/year/timeline';
import { changeOnActuals, totalOf } from '../../series/year/totals';
import type { SeriesProps } from '../../types/navigation';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';
import { formatBrief, roundingFor } from '../../utils/formatNumber';

interface NextFigureProps extends SeriesProps {
  timeline: Timeline;
  /** The forecast is on its way. */
  pending: boolean;
}

/** What is expected of the next month, over the last actual. Or that actual alone. */
export const NextFigure: React.FC<NextFigureProps> = ({
  doc,
  timeline,
  pending,
}) => {
  const { unit } = doc.series;
  const last = lastActualOf(doc.observations);
  const next = totalOf(timeline, [timeline.nextMonth]);
  const round = roundingFor(doc.observations.values);
  const lastLabel = last && `Last actual · ${formatMonth(last.month)}`;
  if (!next && !pending) {
    return (
      last &&
      lastLabel && (
        <Figure
          label={lastLabel}
          figure={formatBrief(last.value)}
          unit={unit}
        />
      )
    );
  }
  const source = next?.figures[0].source ?? 'forecast';
  const format = briefFormatOf([next && round(next.value), last?.value]);
  return (
    <>
      <Figure
        label={`${formatMonth(timeline.nextMonth)} ${source}`}
        figure={next ? format(round(next.value)) : '…'}
        unit={unit}
      />
      <TotalLines
        range={next?.range ? mapValues(next.range, round) : null}
        change={next && changeOnActuals(timeline, next)}
      />
      {last && (
        <AppText variant="emphasis" tone="soft">
          {lastLabel} · {format(last.value)}
        </AppText>
      )}
    </>
  );
};
