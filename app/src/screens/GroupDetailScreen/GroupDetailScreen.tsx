import React, { useMemo, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { useChangeMany } from '../../components/ChangeMany';
import { YearChart } from '../../components/Chart/YearChart';
import { FigureScroll } from '../../components/FigureScroll/FigureScroll';
import { GroupSheet } from '../../components/GroupSheet';
import { IconButton } from '../../components/IconButton/IconButton';
import { IconDisc } from '../../components/IconDisc/IconDisc';
import { InnerHeader } from '../../components/InnerHeader/InnerHeader';
import { useReport } from '../../components/JobSheet';
import { ListCard } from '../../components/ListCard/ListCard';
import { Progress } from '../../components/Progress/Progress';
import { RoundActions } from '../../components/RoundActions';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalendar } from '../../hooks/useCalendar';
import { useGroupBatch } from '../../hooks/useGroupBatch';
import { useGroupFigures } from '../../hooks/useGroupFigures';
import { useOverlay } from '../../hooks/useOverlay';
import { useThisYear } from '../../hooks/useThisYear';
import { wordLoss } from '../../series/group/loss';
import { leadingYearIn } from '../../series/year/year';
import { accentOfSeries } from '../../styles/theme';
import type { GroupProps } from '../../types/navigation';
import { GroupFigure } from './GroupFigure';
import { GroupNotices } from './GroupNotices';
import { Members } from './Members';
import { useStyles } from './styles';
import { useGroupMenu } from './useGroupMenu';

export const GroupDetailScreen: React.FC<GroupProps> = ({ group }) => {
  const { id: groupId, name, unit } = group;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const sendReport = useReport();
  const { thisMonth } = useCalendar();
  const thisYear = useThisYear();
  const figures = useGroupFigures(groupId);
  const openMenu = useGroupMenu(group);
  const { openAdjust, openEvent } = useChangeMany();
  const batch = useGroupBatch(group, figures);
  const shown = useMemo(
    () =>
      figures && {
        ...figures,
        year: leadingYearIn(figures.timeline, thisYear),
      },
    [figures, thisYear],
  );
  // The members stay while the total is worked out again, so that the list keeps its place.
  const [listed, setListed] = useState(shown);
  if (shown && shown !== listed) {
    setListed(shown);
  }
  const loss = useMemo(
    () =>
      figures?.timeline.signed &&
      wordLoss(figures.total, figures.timeline, thisMonth),
    [figures, thisMonth],
  );

  return (
    <Screen>
      <InnerHeader
        title={name}
        subtitle="Group"
        accent={accentOfSeries(groupId)}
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
        accent={accentOfSeries(groupId)}
        figure={<GroupFigure unit={unit} {...shown} />}>
        {!shown && (
          <Card style={styles.chartRoom}>
            <Progress label="Adding up its members…" />
          </Card>
        )}
        {shown?.year.total && (
          <Card>
            <YearChart timeline={shown.timeline} year={shown.year} plain />
            {loss ? <AppText variant="emphasis">{loss}</AppText> : null}
          </Card>
        )}
        <RoundActions
          actions={[
            {
              label: 'Year',
              icon: 'calendar-days',
              onPress: () => navigation.push('GroupYear', { groupId }),
            },
            {
              label: 'Forecast',
              icon: 'chart-line',
              onPress: () => navigation.push('GroupForecast', { groupId }),
            },
            {
              label: 'Adjust',
              icon: 'sliders',
              onPress: () => openAdjust(batch),
            },
            { label: 'Event', icon: 'tag', onPress: () => openEvent(batch) },
            {
              label: 'Members',
              icon: 'list',
              onPress: () => open(<GroupSheet group={group} />),
            },
            {
              label: 'Report',
              icon: 'file-pdf',
              onPress: () => sendReport({ id: groupId }),
            },
          ]}
        />
        {shown && (
          <GroupNotices group={group} total={shown.total} year={shown.year} />
        )}
        <ListCard>
          <Row
            leading={<IconDisc icon="bullseye" accent="green" />}
            title="Track record"
            caption="How close past forecasts came"
            onPress={() => navigation.push('GroupTrackRecord', { groupId })}
          />
        </ListCard>
        {listed && <Members group={group} {...listed} />}
      </FigureScroll>
    </Screen>
  );
};
