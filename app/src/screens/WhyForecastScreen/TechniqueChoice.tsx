import React from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { Wrap } from '../../components/Wrap';
import { TECHNIQUE_NAMES } from '../../config/labels';
import type { Explanation } from '../../forecast';
import { formatRounded } from '../../utils/formatNumber';
import { FAMILY_NAMES, whyChosen } from './choiceWording';

interface TechniqueChoiceProps {
  explanation: Explanation;
}

const FAMILIES = ['sma', 'holt', 'seasonal'] as const;

export const TechniqueChoice: React.FC<TechniqueChoiceProps> = ({
  explanation,
}) => {
  const { auto, fit } = explanation;
  return (
    <Section title={`Why ${TECHNIQUE_NAMES[fit.technique]}`}>
      <Card>
        <AppText>{whyChosen(explanation)}</AppText>
        {auto && (
          <>
            <Divider />
            <AppText variant="caption" tone="muted" align="right">
              Average miss
            </AppText>
            {FAMILIES.map(family => {
              const mae = auto.heldOutMae[family];
              const variant = family === auto.family ? 'strong' : 'body';
              return (
                <Wrap key={family} spread>
                  <AppText variant={variant}>{FAMILY_NAMES[family]}</AppText>
                  <AppText variant={variant}>
                    {mae === null ? 'Not tried' : formatRounded(mae)}
                  </AppText>
                </Wrap>
              );
            })}
          </>
        )}
      </Card>
    </Section>
  );
};
