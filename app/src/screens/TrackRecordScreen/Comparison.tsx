import { monthsBetween, monthsFrom } from '@monthcast/domain';
import React, { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { ChartMonth } from '../../charts/chartMonths';
import { AppText } from '../../components/AppText';
import { BlendOffer } from '../../components/BlendOffer';
import { Card } from '../../components/Card';
import { Chart } from '../../components/Chart';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TECHNIQUE_NAMES } from '../../config/labels';
import type { ReadyTrackRecord, ReplayedMonth } from '../../forecast';
import { useRights } from '../../hooks/useRights';
import { useSwitchTechnique } from '../../hooks/useSwitchTechnique';
import { requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { ContenderRow } from './ContenderRow';
import { contendersOf, type Contender } from './contenders';
import { MonthMisses } from './MonthMisses';
import { methodOf, verdictOf, whyAutoDiffers, whyUnscored } from './wording';

interface ComparisonProps extends SeriesProps {
  record: ReadyTrackRecord;
}

const toChartMonths = (
  tracked: (ReplayedMonth & { forecast?: number })[],
): ChartMonth[] => {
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
  const request = requestOf(doc);
  const { isOwner } = useRights(doc);
  const switchTechnique = useSwitchTechnique(doc);
  const inUse = TECHNIQUE_NAMES[technique];
  const [shownName, setShownName] = useState(inUse);
  const contenders = useMemo(
    () => contendersOf(record, request.values),
    [record, request.values],
  );
  const shown =
    contenders.find(({ name }) => name === shownName) ?? contenders[0];
  const shownMonths = shown.score?.months ?? record.months;
  const months = useMemo(() => toChartMonths(shownMonths), [shownMonths]);
  const aboutAuto = whyAutoDiffers(record);
  const switchTo = ({ name, settings }: Contender) =>
    isOwner && settings && name !== inUse
      ? () => switchTechnique(settings)
      : undefined;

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
      <Notice message={whyUnscored(record, request)} />
      <Section
        title="Closest first"
        aside={
          <AppText variant="caption" tone="muted">
            Average miss
          </AppText>
        }>
        <View role="radiogroup" aria-label="Technique shown">
          <ListCard>
            {contenders.map(contender => (
              <ContenderRow
                key={contender.name}
                contender={contender}
                unit={unit}
                inUse={contender.name === inUse}
                shown={contender === shown}
                onShow={() => setShownName(contender.name)}
                onUse={switchTo(contender)}
              />
            ))}
          </ListCard>
        </View>
        {aboutAuto ? (
          <AppText variant="caption" tone="muted">
            {aboutAuto}
          </AppText>
        ) : null}
      </Section>
      {shown.settings?.technique !== 'blend' && <BlendOffer doc={doc} />}
      {shown.score && (
        <Section
          title="Month by month"
          aside={
            <AppText variant="caption" tone="muted">
              {shown.name}
            </AppText>
          }>
          <MonthMisses months={shown.score.months} />
        </Section>
      )}
      <AppText variant="caption" tone="muted" align="center">
        {methodOf(record, request)}
      </AppText>
    </>
  );
};
