import { TECHNIQUES, monthsBetween, monthsFrom } from '@monthcast/domain';
import React, { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BlendOffer } from '../../components/BlendOffer';
import { Card } from '../../components/Card';
import { Chart, type ChartMonth } from '../../components/Chart';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { TECHNIQUE_NAMES } from '../../config/labels';
import type { TrackMonth, TrackRecord } from '../../forecast';
import type { SeriesProps } from '../../types/navigation';
import { ContenderRow } from './ContenderRow';
import { MonthMisses } from './MonthMisses';
import { methodOf, verdictOf } from './wording';

interface ComparisonProps extends SeriesProps {
  record: TrackRecord;
}

/** Closest first. */
const contendersOf = ({ techniques, lastYear }: TrackRecord) =>
  [
    ...TECHNIQUES.map(technique => ({
      name: TECHNIQUE_NAMES[technique],
      score: techniques[technique],
    })),
    ...(lastYear ? [{ name: 'Same month last year', score: lastYear }] : []),
  ].sort((one, other) => one.score.miss - other.score.miss);

const toChartMonths = (tracked: TrackMonth[]): ChartMonth[] => {
  const first = tracked[0].month;
  const count = monthsBetween(first, tracked[tracked.length - 1].month) + 1;
  return monthsFrom(first, count).map(month => {
    const found = tracked.find(one => one.month === month);
    return {
      month,
      actual: found?.actual ?? null,
      forecast: found?.forecast ?? null,
      outlier: found?.setAside === 'outlier',
      event: found?.setAside === 'event',
    };
  });
};

export const Comparison: React.FC<ComparisonProps> = ({ doc, record }) => {
  const { technique, unit } = doc.series;
  const inUse = TECHNIQUE_NAMES[technique];
  const [shownName, setShownName] = useState(inUse);
  const contenders = contendersOf(record);
  const shown =
    contenders.find(({ name }) => name === shownName) ?? contenders[0];
  const months = useMemo(
    () => toChartMonths(shown.score.months),
    [shown.score],
  );

  return (
    <>
      <Card>
        <View>
          <AppText variant="caption" tone="muted">
            {shown.name}
          </AppText>
          <AppText variant="label">{verdictOf(shown.score, unit)}</AppText>
        </View>
        <Chart months={months} height={140} />
      </Card>
      <Section
        title="Closest first"
        aside={
          <AppText variant="caption" tone="muted">
            Typical miss
          </AppText>
        }>
        <View role="radiogroup" aria-label="Technique shown">
          <ListCard>
            {contenders.map(({ name, score }) => (
              <ContenderRow
                key={name}
                name={name}
                score={score}
                unit={unit}
                inUse={name === inUse}
                shown={name === shown.name}
                onPress={() => setShownName(name)}
              />
            ))}
          </ListCard>
        </View>
      </Section>
      <BlendOffer doc={doc} />
      <Section
        title="Month by month"
        aside={
          <AppText variant="caption" tone="muted">
            {shown.name}
          </AppText>
        }>
        <MonthMisses months={shown.score.months} />
      </Section>
      <AppText variant="caption" tone="muted" align="center">
        {methodOf(record)}
      </AppText>
    </>
  );
};
