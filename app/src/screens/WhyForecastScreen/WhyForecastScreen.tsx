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
import { useForecast } from '../../hooks/useForecast';
import { useSteps } from '../../hooks/useSteps';
import { requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { Corrections } from './Corrections';
import { SeasonBars } from './SeasonBars';
import { TechniqueChoice } from './TechniqueChoice';
import { whyTextsOf } from './wording';

const TREND_ICONS = ['arrow-trend-down', 'minus', 'arrow-trend-up'] as const;

export const WhyForecastScreen: React.FC<SeriesProps> = ({ doc }) => {
  const request = requestOf(doc);
  const explanation = useSteps(explainSteps, request);
  const rows = useForecast(doc).plan?.rows ?? [];
  const adjusted = rows.some(row => row.final !== row.generated);
  const texts = explanation && whyTextsOf(explanation, request, adjusted);
  return (
    <Screen>
      <SeriesHeader doc={doc} title="Why this forecast" />
      <ScrollArea>
        {explanation === undefined && <Progress label="Forecasting…" />}
        {explanation === null && (
          <NeedMoreMonths doc={doc} needed={MIN_ACTUALS} />
        )}
        {explanation && texts && (
          <>
            <Notice message={texts.flat} />
            <Wrap cards>
              <StatCard
                icon="layer-group"
                accent="violet"
                label="Level per month"
                value={texts.level}
              />
              <StatCard
                icon={TREND_ICONS[1 + texts.trendSign]}
                accent="green"
                label="Trend per year"
                value={texts.trend}
              />
            </Wrap>
            <Section title="Season">
              <Card>
                {texts.effects && <SeasonBars effects={texts.effects} />}
                {texts.season ? <AppText>{texts.season}</AppText> : null}
              </Card>
            </Section>
            <TechniqueChoice explanation={explanation} request={request} />
            <Corrections
              doc={doc}
              explanation={explanation}
              note={texts.corrections}
            />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
};
