import { KIND_RULES } from '@monthcast/domain';
import { partition } from 'es-toolkit';
import React from 'react';
import { Card } from '../../components/Card/Card';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import type { Choices } from '../../series/import/plan';
import { countPlanChanges, type PlanChange } from '../../series/import/plans';
import type { Preview } from '../../series/import/remember';
import { formatMonth } from '../../utils/formatDate';
import { formatExact } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

interface PlansCardProps {
  preview: Preview;
  onChange: (choices: Choices) => void;
}

const MOST_SPELT_OUT = 3;

const wordPlan = (
  name: string,
  { kind, month, before, value }: PlanChange,
): string =>
  `${name}, ${formatMonth(month)}: ${KIND_RULES[kind].noun} ${before === null ? 'of' : `from ${formatExact(before)} to`} ${formatExact(value)}.`;

/** The overrides and targets that differ in one of the app's own exports. */
export const PlansCard: React.FC<PlansCardProps> = ({
  preview: { rows, choices },
  onChange,
}) => {
  const named = rows
    .filter(({ ticked }) => ticked)
    .flatMap(({ incoming: { name }, offeredPlans }) =>
      offeredPlans.map(change => ({ name, change })),
    );
  const first = partition(named, ({ change }) => change.before !== null)
    .flat()
    .slice(0, MOST_SPELT_OUT);

  return (
    named.length > 0 && (
      <Card>
        <SwitchRow
          label={`Take ${countPlanChanges(named.map(({ change }) => change))}`}
          caption={joinSentences(
            ...first.map(({ name, change }) => wordPlan(name, change)),
            named.length > first.length && 'Each series’ arrow lists the rest.',
          )}
          value={choices.takesPlans}
          onChange={takesPlans => onChange({ ...choices, takesPlans })}
        />
      </Card>
    )
  );
};
