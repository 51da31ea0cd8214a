import type { RouteProp } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import React, { useState } from 'react';
import { FigureScroll } from '../../components/FigureScroll/FigureScroll';
import { IconButton } from '../../components/IconButton/IconButton';
import { InnerHeader } from '../../components/InnerHeader/InnerHeader';
import { useReport } from '../../components/JobSheet';
import { Screen } from '../../components/Screen/Screen';
import { Select } from '../../components/Select/Select';
import { Wrap } from '../../components/Wrap/Wrap';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalendar } from '../../hooks/useCalendar';
import { useGroupFilter } from '../../hooks/useGroupFilter';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { wordClosed } from '../../series/review/wording';
import { selectReview, selectReviewMonths } from '../../store/selectors/review';
import type { SeriesStackParams } from '../../types/navigation';
import { formatMonth, formatMonthName } from '../../utils/formatDate';
import { Differences } from './Differences';
import { Findings } from './Findings';
import { Queue } from './Queue';
import { SubjectFigure } from './SubjectFigure';
import { useSubject } from './useSubject';

interface ReviewScreenProps {
  route: RouteProp<SeriesStackParams, 'Review'>;
}

export const ReviewScreen: React.FC<ReviewScreenProps> = ({
  route: {
    params: { month },
  },
}) => {
  const navigation = useAppNavigation();
  const { lastMonth } = useCalendar();
  const sendReport = useReport();
  const group = useGroupFilter();
  const subject = useSubject(group);
  const review = useScreenSelector(state =>
    selectReview(state, month, group?.id),
  );
  const savedMonths = useScreenSelector(state =>
    selectReviewMonths(state, lastMonth),
  );
  const [openedOn] = useState(month);
  const months = uniq([...savedMonths, openedOn, month])
    .sort()
    .reverse();

  return (
    <Screen>
      <InnerHeader
        title={`${formatMonthName(month)} review`}
        subtitle={compact([wordClosed(review.results), group?.name]).join(
          ' · ',
        )}
        accent="violet"
        aside={
          <Wrap>
            {months.length > 1 && (
              <Select
                label="Month"
                look="pill"
                options={months.map(value => ({
                  value,
                  label: formatMonth(value),
                }))}
                value={month}
                onChange={chosen => navigation.setParams({ month: chosen })}
              />
            )}
            <IconButton
              icon="file-pdf"
              label="PDF report"
              on="header"
              onPress={() => sendReport({ month, groupId: group?.id })}
            />
          </Wrap>
        }
      />
      <FigureScroll
        accent="violet"
        figure={subject && <SubjectFigure subject={subject} month={month} />}>
        <Findings subject={subject} results={review.results} month={month} />
        <Queue key={month} review={review} />
        <Differences review={review} />
      </FigureScroll>
    </Screen>
  );
};
