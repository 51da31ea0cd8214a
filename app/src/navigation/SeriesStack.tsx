import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { ChangesScreen } from '../screens/ChangesScreen';
import { CloseMonthScreen } from '../screens/CloseMonthScreen';
import { DataEntryScreen } from '../screens/DataEntryScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { ForecastScreen } from '../screens/ForecastScreen';
import { GroupDetailScreen } from '../screens/GroupDetailScreen';
import { GroupForecastScreen } from '../screens/GroupForecastScreen';
import { ImportPreviewScreen } from '../screens/ImportPreviewScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SeriesDetailScreen } from '../screens/SeriesDetailScreen';
import { SeriesListScreen } from '../screens/SeriesListScreen';
import { ShareSeriesScreen } from '../screens/ShareSeriesScreen';
import { TrackRecordScreen } from '../screens/TrackRecordScreen';
import { GroupTrackRecordScreen } from '../screens/TrackRecordScreen/GroupTrackRecordScreen';
import { TuningScreen } from '../screens/TuningScreen';
import { WhyForecastScreen } from '../screens/WhyForecastScreen';
import { GroupYearScreen, YearScreen } from '../screens/YearScreen';
import type { SeriesStackParams } from '../types/navigation';
import { groupRoute } from './groupRoute';
import { seriesRoute } from './seriesRoute';

const Stack = createNativeStackNavigator<SeriesStackParams>();

const SERIES_ROUTES = [
  ['SeriesDetail', seriesRoute(SeriesDetailScreen)],
  ['DataEntry', seriesRoute(DataEntryScreen)],
  ['Events', seriesRoute(EventsScreen)],
  ['Forecast', seriesRoute(ForecastScreen)],
  ['Year', seriesRoute(YearScreen)],
  ['Tuning', seriesRoute(TuningScreen)],
  ['TrackRecord', seriesRoute(TrackRecordScreen)],
  ['WhyForecast', seriesRoute(WhyForecastScreen)],
  ['ShareSeries', seriesRoute(ShareSeriesScreen)],
] as const;

const GROUP_ROUTES = [
  ['GroupDetail', groupRoute(GroupDetailScreen)],
  ['GroupYear', groupRoute(GroupYearScreen)],
  ['GroupForecast', groupRoute(GroupForecastScreen)],
  ['GroupTrackRecord', groupRoute(GroupTrackRecordScreen)],
] as const;

// Swiping back from anywhere would fight the chart and the sliders.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export const SeriesStack: React.FC = () => (
  <Stack.Navigator screenOptions={OPTIONS}>
    <Stack.Screen name="SeriesList" component={SeriesListScreen} />
    <Stack.Screen name="CloseMonth" component={CloseMonthScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="Changes" component={ChangesScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
    {SERIES_ROUTES.map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
    {GROUP_ROUTES.map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);
