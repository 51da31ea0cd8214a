import type { Month } from '@monthcast/domain';
import React, { useMemo, useState, type PropsWithChildren } from 'react';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { YearChart } from '../../components/Chart/YearChart';
import { FigureScroll } from '../../components/FigureScroll/FigureScroll';
import { IconButton } from '../../components/IconButton/IconButton';
import { InnerHeader } from '../../components/InnerHeader/InnerHeader';
import { useReport } from '../../components/JobSheet';
import { Notice } from '../../components/Notice/Notice';
import { Progress } from '../../components/Progress/Progress';
import { Screen } from '../../components/Screen/Screen';
import { Select } from '../../components/Select/Select';
import { Wrap } from '../../components/Wrap/Wrap';
import { usePin } from '../../hooks/usePin';
import { useThisYear } from '../../hooks/useThisYear';
import type { Timeline } from '../../series/year/timeline';
import {
  leadingYearOf,
  yearIn,
  yearsOffered,
  type Year,
} from '../../series/year/year';
import { accentOfSeries } from '../../styles/theme';
import { formatYear } from '../../utils/formatDate';
import { TargetCard } from './TargetCard';
import { useTargetSheets, type SaveTargets } from './useTargetSheets';
import { YearFigure } from './YearFigure';
import { YearTable } from './YearTable';

interface YearViewProps extends PropsWithChildren {
  /** The series or the group. */
  subject: { id: string; name: string; unit: string };
  /** Undefined while it is being worked out. */
  timeline: Timeline | undefined;
  pendingLabel: string;
  caveatsOf: (year: Year) => string;
  /** Absent for whoever may not change the target. */
  onTargets?: SaveTargets;
}

/** A year of a series or a group. Its children go at the end. */
export const YearView: React.FC<YearViewProps> = ({
  subject: { id, name, unit },
  timeline,
  pendingLabel,
  caveatsOf,
  onTargets,
  children,
}) => {
  const thisYear = useThisYear();
  const pin = usePin(id);
  const sendReport = useReport();
  const { openYearTarget, openMonthTarget } = useTargetSheets(onTargets);
  const [chosen, setChosen] = useState<Month | null>(null);
  const shown = useMemo(() => {
    if (!timeline) {
      return null;
    }
    const offered = yearsOffered(timeline, thisYear);
    const first =
      chosen && offered.includes(chosen)
        ? chosen
        : leadingYearOf(timeline, thisYear);
    return { offered, year: yearIn(timeline, first) };
  }, [chosen, thisYear, timeline]);
  const year = shown?.year;
  const hasFigures = Boolean(year?.total ?? year?.target);

  return (
    <Screen>
      <InnerHeader
        title="Year"
        subtitle={name}
        accent={accentOfSeries(id)}
        aside={
          <Wrap>
            {shown && (
              <Select
                label="Year"
                look="pill"
                options={shown.offered.map(value => ({
                  value,
                  label: formatYear(value),
                }))}
                value={shown.year.first}
                onChange={setChosen}
              />
            )}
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
        accent={accentOfSeries(id)}
        figure={
          timeline &&
          year?.total && (
            <YearFigure
              timeline={timeline}
              year={year}
              total={year.total}
              unit={unit}
            />
          )
        }>
        {timeline && year ? (
          <>
            <Notice message={caveatsOf(year)} />
            {hasFigures && (
              <Card>
                <YearChart timeline={timeline} year={year} />
              </Card>
            )}
            <TargetCard
              timeline={timeline}
              year={year}
              onPress={onTargets && (() => openYearTarget(timeline, year))}
            />
            {hasFigures && (
              <YearTable
                timeline={timeline}
                year={year}
                onPressMonth={
                  onTargets && (month => openMonthTarget(timeline, month))
                }
              />
            )}
            {hasFigures && (
              <Button
                variant="secondary"
                icon="file-pdf"
                label={`PDF report of ${formatYear(year.first)}`}
                onPress={() => sendReport({ id, year: year.first })}
              />
            )}
            {children}
          </>
        ) : (
          <Progress label={pendingLabel} />
        )}
      </FigureScroll>
    </Screen>
  );
};
