import React, { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FactRow } from '../../components/FactRow';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Select } from '../../components/Select';
import { Sheet } from '../../components/Sheet';
import { useLayer } from '../../hooks/useLayer';
import { differencesOf, type PlannedImport } from '../../series/importPlan';
import type { Choice, FoundSeries } from '../../tables';
import { formatMonth } from '../../utils/formatDate';
import { countOf, formatExact } from '../../utils/formatNumber';
import { useStyles } from './styles';
import { METHOD_NAMES } from './wording';

interface MonthsSheetProps {
  found: FoundSeries;
  initial: Choice;
  planOf: (choice: Choice) => PlannedImport | null;
  onChoose: (choice: Choice) => void;
}

const MOST_ROWS = 60;

/** What one series would add or change, month by month, and how it is totted up. */
export const MonthsSheet: React.FC<MonthsSheetProps> = ({
  found,
  initial,
  planOf,
  onChoose,
}) => {
  const styles = useStyles();
  const { close } = useLayer();
  const [choice, setChoice] = useState(initial);
  const plan = planOf(choice);
  // What overwrites a value comes first, then the newest months.
  const differences = (
    plan ? differencesOf(plan.incoming, plan.target?.observations) : []
  )
    .reverse()
    .sort(
      (one, other) =>
        Number(one.before === null) - Number(other.before === null),
    );

  const include = () => {
    onChoose(choice);
    close();
  };

  return (
    <Sheet
      title={found.name}
      footer={<Button label="Include" disabled={!plan} onPress={include} />}>
      {found.choices.length > 1 && (
        <Field label="Each month takes">
          <Select
            label="Each month takes"
            options={found.choices.map(({ method }, value) => ({
              value,
              label: METHOD_NAMES[method],
            }))}
            value={found.choices.indexOf(choice)}
            onChange={at => setChoice(found.choices[at])}
          />
        </Field>
      )}
      {choice.leftOut.length > 0 && (
        <Notice
          kind="warning"
          message={`${countOf(choice.leftOut.length, 'month')} can’t be stored and will stay empty, from ${formatMonth(choice.leftOut[0])}.`}
        />
      )}
      {differences.length === 0 ? (
        <AppText tone="muted">There is nothing to add or change.</AppText>
      ) : (
        <View style={styles.months}>
          {differences.slice(0, MOST_ROWS).map(({ month, value, before }) => (
            <FactRow
              key={month}
              title={formatMonth(month)}
              chip={
                before === null ? null : { label: 'Changes', accent: 'amber' }
              }
              value={formatExact(value)}
              caption={before === null ? 'New' : `Was ${formatExact(before)}`}
            />
          ))}
        </View>
      )}
      {differences.length > MOST_ROWS && (
        <AppText tone="muted">
          And {countOf(differences.length - MOST_ROWS, 'more month')}.
        </AppText>
      )}
    </Sheet>
  );
};
