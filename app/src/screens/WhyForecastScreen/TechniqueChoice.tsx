import React from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { Wrap } from '../../components/Wrap';
import { TECHNIQUE_NAMES } from '../../config/labels';
import type { Explanation, ForecastRequest } from '../../forecast';
import { choiceTextsOf } from './choiceWording';

interface TechniqueChoiceProps {
  explanation: Explanation;
  request: ForecastRequest;
}

export const TechniqueChoice: React.FC<TechniqueChoiceProps> = ({
  explanation,
  request,
}) => {
  const { reason, trial } = choiceTextsOf(explanation, request);
  return (
    <Section title={`Why ${TECHNIQUE_NAMES[explanation.fit.technique]}`}>
      <Card>
        <AppText>{reason}</AppText>
        {trial && (
          <>
            <Divider />
            <AppText variant="caption" tone="muted" align="right">
              {trial.heading}
            </AppText>
            {trial.rows.map(({ name, miss, chosen }) => (
              <Wrap key={name} spread>
                <AppText variant={chosen ? 'strong' : 'body'}>{name}</AppText>
                <AppText variant={chosen ? 'strong' : 'body'}>{miss}</AppText>
              </Wrap>
            ))}
          </>
        )}
      </Card>
    </Section>
  );
};
