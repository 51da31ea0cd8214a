import React from 'react';
import { IconDisc } from '../../components/IconDisc/IconDisc';
import { ListCard } from '../../components/ListCard/ListCard';
import { PatternRow } from '../../components/PatternRow/PatternRow';
import { Row } from '../../components/Row/Row';
import type { ReadyForecast } from '../../forecast/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDelayPassed } from '../../hooks/useDelayPassed';
import { hasPattern } from '../../series/pattern';
import type { SeriesProps, SeriesRoute } from '../../types/navigation';
import { Offers } from './Offers';
import { StatsCard } from './StatsCard';

interface AnalysisProps extends SeriesProps {
  forecast: ReadyForecast | null;
  tooFewMonths: boolean;
}

/** It comes while the screen is still sliding in. */
const AFTER_FIRST_PAINT_MS = 100;

/** What lies under the actions. It waits for the figure and the chart, since it fits models of its own. */
export const Analysis: React.FC<AnalysisProps> = ({
  doc,
  forecast: ready,
  tooFewMonths,
}) => {
  const navigation = useAppNavigation();
  const goTo = (route: SeriesRoute) =>
    navigation.navigate(route, { seriesId: doc.series.id });

  return (
    useDelayPassed(AFTER_FIRST_PAINT_MS) && (
      <>
        <StatsCard doc={doc} forecast={ready} tooFewMonths={tooFewMonths} />

        {hasPattern(doc) && <PatternRow doc={doc} />}
        {ready && (
          <>
            <Offers doc={doc} />
            <ListCard>
              <Row
                leading={<IconDisc icon="bullseye" accent="green" />}
                title="Track record"
                caption="How close past forecasts came"
                onPress={() => goTo('TrackRecord')}
              />
              <Row
                leading={<IconDisc icon="lightbulb" accent="amber" />}
                title="Why this forecast"
                caption="Level, trend, season and corrections"
                onPress={() => goTo('WhyForecast')}
              />
            </ListCard>
          </>
        )}
      </>
    )
  );
};
