import React from 'react';
import { Button } from '../../components/Button';
import { DiscontinuedNotice } from '../../components/DiscontinuedNotice';
import { EmptyState } from '../../components/EmptyState';
import { FigureScroll } from '../../components/FigureScroll';
import { IconButton } from '../../components/IconButton';
import { InnerHeader } from '../../components/InnerHeader';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { RoundActions } from '../../components/RoundActions';
import { Screen } from '../../components/Screen';
import { SoFarCard } from '../../components/SoFarCard';
import { SyncStoppedNotice } from '../../components/SyncStoppedNotice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForecast } from '../../hooks/useForecast';
import { lastActualOf } from '../../records/column';
import { accentOfSeries } from '../../styles';
import type { SeriesProps, SeriesRoute } from '../../types/navigation';
import { Analysis } from './Analysis';
import { ChartCard } from './ChartCard';
import { NextFigure } from './NextFigure';
import { useChartSpan } from './useChartSpan';
import { useSeriesMenu } from './useSeriesMenu';

const ACTIONS = [
  { route: 'DataEntry', label: 'Data Entry', icon: 'pen' },
  { route: 'Year', label: 'Year', icon: 'calendar-days' },
  { route: 'Events', label: 'Events', icon: 'tag' },
  { route: 'Forecast', label: 'Forecast', icon: 'chart-line' },
  { route: 'Tuning', label: 'Tuning', icon: 'sliders' },
  { route: 'ShareSeries', label: 'Share', icon: 'share-nodes' },
] as const;

export const SeriesDetailScreen: React.FC<SeriesProps> = ({ doc }) => {
  const { id, name } = doc.series;
  const navigation = useAppNavigation();
  const { ready, tooFewMonths, pending, plan, timeline } = useForecast(doc);
  const span = useChartSpan(doc, ready, plan);
  const openMenu = useSeriesMenu(doc, span.months);
  const last = lastActualOf(doc.observations);
  const goTo = (route: SeriesRoute) =>
    navigation.navigate(route, { seriesId: id });

  return (
    <Screen>
      <InnerHeader
        title={name}
        accent={accentOfSeries(id)}
        aside={
          <IconButton
            icon="ellipsis"
            label="More actions"
            on="header"
            onPress={openMenu}
          />
        }
      />
      <FigureScroll
        accent={accentOfSeries(id)}
        figure={
          (last || timeline.figureAt(timeline.nextMonth)) && (
            <NextFigure doc={doc} timeline={timeline} pending={pending} />
          )
        }>
        <ReadOnlyNotice doc={doc} />
        <SyncStoppedNotice doc={doc} />
        <DiscontinuedNotice doc={doc} />
        {last ? (
          <ChartCard doc={doc} span={span} />
        ) : (
          <EmptyState
            icon="chart-line"
            title="No values yet"
            hint="Three months give a first forecast. With two years it finds your season.">
            <Button label="Enter values" onPress={() => goTo('DataEntry')} />
          </EmptyState>
        )}
        <RoundActions
          actions={ACTIONS.map(({ route, ...action }) => ({
            ...action,
            onPress: () => goTo(route),
          }))}
        />
        <SoFarCard doc={doc} />
        {last && (
          <Analysis doc={doc} forecast={ready} tooFewMonths={tooFewMonths} />
        )}
      </FigureScroll>
    </Screen>
  );
};
