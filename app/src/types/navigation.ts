import type { Month } from '@monthcast/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountDoc } from './accountDoc';
import type { SeriesDoc } from './seriesDoc';

/** What every screen about one series is given. */
export interface SeriesProps {
  doc: SeriesDoc;
}

/** What every screen about one group is given. */
export interface GroupProps {
  group: AccountDoc['groups'][number];
}

interface GroupParams {
  groupId: string;
}

export type GroupRoute =
  'GroupDetail' | 'GroupYear' | 'GroupForecast' | 'GroupTrackRecord';

interface SeriesParams {
  seriesId: string;
}

export type SeriesRoute =
  | 'SeriesDetail'
  | 'DataEntry'
  | 'Events'
  | 'Forecast'
  | 'Year'
  | 'Tuning'
  | 'TrackRecord'
  | 'WhyForecast'
  | 'ShareSeries';

export type SeriesStackParams = Record<SeriesRoute, SeriesParams> &
  Record<GroupRoute, GroupParams> & {
    /** With a group, these three show only its series. */
    SeriesList: Partial<GroupParams> | undefined;
    CloseMonth: Partial<GroupParams> | undefined;
    Review: Partial<GroupParams> & { month: Month };
    ImportPreview: undefined;
    Changes: undefined;
  };

export type SyncStackParams = {
  Sync: undefined;
  JoinSeries: undefined;
  Changes: undefined;
};

export type TabParams = {
  SeriesTab: NavigatorScreenParams<SeriesStackParams> | undefined;
  SyncTab: NavigatorScreenParams<SyncStackParams> | undefined;
  AccountTab: undefined;
};

export type RootStackParams = {
  Tabs: undefined;
  SignIn: undefined;
};

/** A route that a screen's own stack lacks is passed up to the navigators above. */
export type AppParams = SeriesStackParams &
  SyncStackParams &
  TabParams &
  RootStackParams;
