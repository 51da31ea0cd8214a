import type { Month } from '@monthcast/domain';
import React, { useMemo, useState } from 'react';
import { Card } from '../../components/Card';
import { YearChart } from '../../components/Chart';
import { FigureScroll } from '../../components/FigureScroll';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Select } from '../../components/Select';
import { SeriesHeader } from '../../components/SeriesHeader';
import { Wrap } from '../../components/Wrap';
import { useCalendar } from '../../hooks/useCalendar';
import { useForecast } from '../../hooks/useForecast';
import { usePin } from '../../hooks/usePin';
import { useRights } from '../../hooks/useRights';
import { useThisYear } from '../../hooks/useThisYear';
import { wordCaveats } from '../../series/year/wording';
import { leadingYearOf, yearIn, yearsOffered } from '../../series/year/year';
import type { SeriesProps } from '../../types/navigation';
import { formatYear } from '../../utils/formatDate';
import { TargetCard } from './TargetCard';
import { TotalRuleCard } from './TotalRuleCard';
import { useTargetSheets } from './useTargetSheets';
import { YearFigure } from './YearFigure';
import { YearTable } from './YearTable';

export const YearScreen: React.FC<SeriesProps> = ({ doc }) => {
  const { id, unit } = doc.series;
  const { isOwner } = useRights(doc);
  const { thisMonth } = useCalendar();
  const thisYear = useThisYear();
  const pin = usePin(id);
  const { timeline, pending, ready } = useForecast(doc);
  const { openYearTarget, openMonthTarget } = useTargetSheets(doc, timeline);

  const offered = yearsOffered(timeline, thisYear);
  const [chosen, setChosen] = useState<Month | null>(null);
  const first =
    chosen && offered.includes(chosen)
      ? chosen
      : leadingYearOf(timeline, thisYear);
  const year = useMemo(() => yearIn(timeline, first), [first, timeline]);
  const hasFigures = year.total !== null || year.target !== null;

  return (
    <Screen>
      <SeriesHeader
        doc={doc}
        title="Year"
        aside={
          <Wrap>
            <Select
              label="Year"
              look="pill"
              options={offered.map(value => ({
                value,
                label: formatYear(value),
              }))}
              value={first}
              onChange={setChosen}
            />
            <IconButton
              icon={pin.pinned ? 'thumbtack-slash' : 'thumbtack'}
              label={pin.label}
              on="header"
              onPress={pin.toggle}
            />
          </Wrap>
        }
      />
      <FigureScroll
        seriesId={id}
        figure={
          !pending &&
          year.total && (
            <YearFigure
              timeline={timeline}
              year={year}
              total={year.total}
              unit={unit}
            />
          )
        }>
        {pending ? (
          <Progress label="Forecasting…" />
        ) : (
          <>
            <Notice message={wordCaveats(year, thisMonth, ready !== null)} />
            {hasFigures && (
              <Card>
                <YearChart timeline={timeline} year={year} />
              </Card>
            )}
            <TargetCard
              timeline={timeline}
              year={year}
              onPress={isOwner ? () => openYearTarget(year) : undefined}
            />
            {hasFigures && (
              <YearTable
                timeline={timeline}
                year={year}
                onPressMonth={isOwner ? openMonthTarget : undefined}
              />
            )}
            <TotalRuleCard doc={doc} />
          </>
        )}
      </FigureScroll>
    </Screen>
  );
};
