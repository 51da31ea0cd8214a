import { monthNumberOf } from '@monthcast/domain';
import React from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import type { Explanation } from '../../forecast';
import { valueAt } from '../../records/column';
import type { SeriesProps } from '../../types/navigation';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';

interface CorrectionsProps extends SeriesProps {
  explanation: Explanation;
  /** What the list of months leaves unsaid; may be empty. */
  note: string;
}

const OUTLIER = { label: 'Outlier', accent: 'red' } as const;
const TAGGED = { label: 'Tagged', accent: 'amber' } as const;

const YEARLY = { label: 'Yearly', accent: 'cyan' } as const;

export const Corrections: React.FC<CorrectionsProps> = ({
  doc,
  explanation,
  note,
}) => {
  const corrections = [
    ...explanation.outliers.map(outlier => ({ ...outlier, chip: OUTLIER })),
    ...explanation.baselines.map(baseline => ({
      ...baseline,
      chip: explanation.yearlyLifts.some(
        lift => lift.monthNumber === monthNumberOf(baseline.month),
      )
        ? YEARLY
        : TAGGED,
    })),
  ].sort((one, other) => other.month.localeCompare(one.month));
  const format = briefFormatOf(
    corrections.flatMap(({ month, corrected }) => [
      corrected,
      valueAt(doc.observations, month),
    ]),
  );

  return (
    <Section title="Corrected months">
      {note ? (
        <Card>
          <AppText>{note}</AppText>
        </Card>
      ) : null}
      {corrections.length > 0 && (
        <ListCard>
          {corrections.map(({ month, corrected, chip }) => {
            const actual = valueAt(doc.observations, month);
            return (
              <FactRow
                key={month}
                title={formatMonth(month)}
                chip={chip}
                value={`Fitted ${format(corrected)}`}
                caption={
                  actual === null ? 'No data' : `Actual ${format(actual)}`
                }
              />
            );
          })}
        </ListCard>
      )}
    </Section>
  );
};
