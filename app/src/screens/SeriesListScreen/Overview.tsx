import React, { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Section } from '../../components/Section';
import { SoFarCard } from '../../components/SoFarCard/SoFarCard';
import { SyncNotices } from '../../components/SyncNotices/SyncNotices';
import { useCalendar } from '../../hooks/useCalendar';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useThisYear } from '../../hooks/useThisYear';
import type { Group } from '../../series/group/tree';
import { selectGroups } from '../../store/selectors/groups';
import {
  selectHeadline,
  selectPinnedGroup,
} from '../../store/selectors/planning';
import { formatYear } from '../../utils/formatDate';
import { CloseMonthCard } from './CloseMonthCard';
import { ExampleCard } from './ExampleCard';
import { GroupHeadline } from './GroupHeadline';
import { GroupRows } from './GroupRows';
import { ImportOfferCard } from './ImportOfferCard';
import { ListHeader, type ListHeaderProps } from './ListHeader';
import { ReviewCard } from './ReviewCard';
import { SeriesHeadline } from './SeriesHeadline';
import { useStyles } from './styles';
import { UnreadableNotice } from './UnreadableNotice';

interface OverviewProps extends ListHeaderProps {
  /** The group that the list is limited to. */
  within: Group | undefined;
}

/** All that stands above the series: the year, what is to be done, and the groups. */
export const Overview: React.FC<OverviewProps> = memo(
  ({ within, ...headerProps }) => {
    const styles = useStyles();
    const { lastMonth } = useCalendar();
    const thisYear = useThisYear();
    const headline = useScreenSelector(selectHeadline);
    const pinnedGroup = useScreenSelector(selectPinnedGroup);
    const groups = useScreenSelector(selectGroups);

    return (
      <>
        <ListHeader {...headerProps}>
          {pinnedGroup ? (
            <GroupHeadline group={pinnedGroup} />
          ) : (
            headline && <SeriesHeadline doc={headline} />
          )}
        </ListHeader>
        <View style={styles.aboveRows}>
          <UnreadableNotice />
          <SyncNotices />
          <ImportOfferCard />
          <ExampleCard />
          <CloseMonthCard month={lastMonth} group={within} />
          <ReviewCard lastMonth={lastMonth} group={within} />
          {headline && !pinnedGroup && <SoFarCard doc={headline} />}
          {groups.length > 0 && (
            <Section
              title="Groups"
              aside={
                <AppText variant="caption" tone="muted">
                  {formatYear(thisYear)}
                </AppText>
              }>
              <GroupRows groups={groups} />
            </Section>
          )}
        </View>
      </>
    );
  },
);
