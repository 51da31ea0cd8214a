import React from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import type { Explanation } from '../../forecast';
import { valueAt } from '../../records/column';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { formatBrief, roundEstimate } from '../../utils/formatNumber';

interface CorrectionsProps extends SeriesProps {
  explanation: Explanation;
}

const OUTLIER = { label: 'Outlier', accent: 'red' } as const;
const TAGGED = { label: 'Tagged', accent: 'amber' } as const;

export const Corrections: React.FC<CorrectionsProps> = ({
  doc,
  explanation,
}) => {
  const corrections = [
    ...explanation.outliers.map(outlier => ({ ...outlier, chip: OUTLIER })),
    ...explanation.baselines.map(baseline => ({ ...baseline, chip: TAGGED })),
  ].sort((one, other) => other.month.localeCompare(one.month));

  return (
    <Section title="Corrected months">
      {corrections.length === 0 ? (
        <Card>
          <AppText>
            {doc.series.outlierCorrection
              ? 'None: every month is used as you entered it.'
              : 'None: outlier correction is turned off in Tuning.'}
          </AppText>
        </Card>
      ) : (
        <ListCard>
          {corrections.map(({ month, corrected, chip }) => {
            const actual = valueAt(doc.observations, month);
            return (
              <FactRow
                key={month}
                title={formatMonth(month)}
                chip={chip}
                value={`Fitted ${formatBrief(roundEstimate(corrected))}`}
                caption={
                  actual === null ? 'No data' : `Actual ${formatBrief(actual)}`
                }
              />
            );
          })}
        </ListCard>
      )}
    </Section>
  );
};
