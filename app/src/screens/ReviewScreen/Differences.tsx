import { compact } from 'es-toolkit';
import React from 'react';
import { ListCard } from '../../components/ListCard/ListCard';
import { Row } from '../../components/Row/Row';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { wasShown, wordExpected } from '../../series/review/expected';
import type { MonthReview } from '../../store/selectors/review';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatBrief, withSign, withUnit } from '../../utils/formatNumber';
import { largestBy } from '../../utils/sortedBy';

interface DifferencesProps {
  review: MonthReview;
}

const MOST_LISTED = 5;

/** The largest misses of what was really forecast or planned, odd or not. */
export const Differences: React.FC<DifferencesProps> = ({
  review: { results, weightOf },
}) => {
  const navigation = useAppNavigation();
  const largest = largestBy(
    results.filter(
      ({ expected, miss }) => miss !== 0 && expected && wasShown(expected),
    ),
    weightOf,
    MOST_LISTED,
  );

  // The first sets the decimals, so that a trifle adds none to the others.
  const format = briefFormatOf(largest.slice(0, 1).map(({ miss }) => miss));
  const listed = largest.filter(
    ({ miss }) => format(Math.abs(miss)) !== format(0),
  );

  return (
    results.length > 1 &&
    listed.length > 0 && (
      <Section title="Largest differences">
        <ListCard>
          {listed.map(({ doc: { series }, actual, expected, miss }) => (
            <Row
              key={series.id}
              title={series.name}
              caption={compact([
                withUnit(formatBrief(actual ?? 0), series.unit),
                expected && wordExpected(expected),
              ]).join(' · ')}
              figure={withSign(miss, format)}
              onPress={() =>
                navigation.navigate('SeriesDetail', { seriesId: series.id })
              }
            />
          ))}
        </ListCard>
      </Section>
    )
  );
};
