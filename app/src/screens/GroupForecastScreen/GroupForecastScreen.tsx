import { DEFAULT_HORIZON, monthsFrom } from '@monthcast/domain';
import React, { useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { useChangeMany } from '../../components/ChangeMany';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FigureScroll } from '../../components/FigureScroll/FigureScroll';
import { ForecastTotal } from '../../components/ForecastTotal';
import { InnerHeader } from '../../components/InnerHeader/InnerHeader';
import { Notice } from '../../components/Notice/Notice';
import { Progress } from '../../components/Progress/Progress';
import { Screen } from '../../components/Screen/Screen';
import { MIN_ACTUALS, MIN_RANGE_ACTUALS } from '../../forecast';
import { useGroupBatch } from '../../hooks/useGroupBatch';
import { useGroupFigures } from '../../hooks/useGroupFigures';
import { wordGaps, wordGone, WORKING_OUT } from '../../series/group/wording';
import { totalOf } from '../../series/year/totals';
import { accentOfSeries } from '../../styles/theme';
import type { GroupProps } from '../../types/navigation';
import { joinSentences } from '../../utils/joinSentences';
import { GroupTable } from './GroupTable';
import { SharedEvents } from './SharedEvents';

export const GroupForecastScreen: React.FC<GroupProps> = ({ group }) => {
  const { id, name, unit } = group;
  const figures = useGroupFigures(id);
  const batch = useGroupBatch(group, figures);
  const { openAdjust, openEvent } = useChangeMany();
  const [horizon, setHorizon] = useState(DEFAULT_HORIZON);
  const months = figures ? monthsFrom(figures.timeline.nextMonth, horizon) : [];
  const total = figures && totalOf(figures.timeline, months);

  return (
    <Screen>
      <InnerHeader
        title="Forecast"
        subtitle={name}
        accent={accentOfSeries(id)}
      />
      <FigureScroll
        accent={accentOfSeries(id)}
        figure={
          figures &&
          total && (
            <ForecastTotal
              timeline={figures.timeline}
              months={months}
              unit={unit}
              onHorizon={setHorizon}
            />
          )
        }>
        {!figures && <Progress label={WORKING_OUT} />}
        {figures && !total && (
          <EmptyState
            icon="chart-line"
            title="No forecast yet"
            hint={`A member needs at least ${MIN_ACTUALS} months for one.`}
          />
        )}
        {figures && total && (
          <>
            <Notice
              message={joinSentences(
                wordGaps(figures.total, total.figures),
                wordGone(figures.total),
              )}
            />
            <GroupTable timeline={figures.timeline} figures={total.figures} />
            <Button
              variant="secondary"
              icon="pen"
              label="Adjust several months"
              onPress={() => openAdjust(batch)}
            />
            <SharedEvents
              group={group}
              from={figures.timeline.nextMonth}
              onPress={event => openEvent(batch, event)}
            />
            <AppText variant="caption" tone="muted" align="center">
              {joinSentences(
                'Each month adds up the members’ final values.',
                total.range
                  ? 'Its likely range allows for how their misses move together.'
                  : `A likely range needs members with ${MIN_RANGE_ACTUALS} months or more, and months that are not overridden.`,
              )}
            </AppText>
          </>
        )}
      </FigureScroll>
    </Screen>
  );
};
