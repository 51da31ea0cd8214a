import React from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NeedMoreMonths } from '../../components/NeedMoreMonths';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Section } from '../../components/Section';
import { SeriesHeader } from '../../components/SeriesHeader';
import { StatCard } from '../../components/StatCard';
import { Wrap } from '../../components/Wrap';
import { explainSteps, MIN_ACTUALS } from '../../forecast';
import { useSteps } from '../../hooks/useSteps';
import { requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { formatRounded, withSign } from '../../utils/formatNumber';
import { Corrections } from './Corrections';
import { SeasonBars } from './SeasonBars';
import { TechniqueChoice } from './TechniqueChoice';
import { whyFlat, whyNoSeason } from './wording';

export const WhyForecastScreen: React.FC<SeriesProps> = ({ doc }) => {
  const explanation = useSteps(explainSteps, requestOf(doc));
  return (
    <Screen>
      <SeriesHeader doc={doc} title="Why this forecast" />
      <ScrollArea>
        {explanation === undefined && <Progress label="Forecasting…" />}
        {explanation === null && (
          <NeedMoreMonths doc={doc} needed={MIN_ACTUALS} />
        )}
        {explanation && (
          <>
            <Notice message={whyFlat(explanation)} />
            <Wrap cards>
              <StatCard
                icon="layer-group"
                accent="violet"
                label="Level per month"
                value={formatRounded(explanation.level)}
              />
              <StatCard
                icon={
                  explanation.trendPerYear < 0
                    ? 'arrow-trend-down'
                    : 'arrow-trend-up'
                }
                accent="green"
                label="Trend per year"
                value={withSign(explanation.trendPerYear, formatRounded)}
              />
            </Wrap>
            <Section title="Season">
              <Card>
                {explanation.seasonalEffects ? (
                  <SeasonBars effects={explanation.seasonalEffects} />
                ) : (
                  <AppText>{whyNoSeason(explanation)}</AppText>
                )}
              </Card>
            </Section>
            <TechniqueChoice explanation={explanation} />
            <Corrections doc={doc} explanation={explanation} />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
};
